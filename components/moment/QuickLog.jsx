import { EPISODE_TYPES } from '@evenkeel/core/diary/vocabulary';
import { Pressable, View } from 'react-native';
import CooldownButton from '@/components/moment/CooldownButton';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { EPISODE_ICONS } from '@/constants/episodes';
import { useEpisodesOn } from '@/hooks/diary/useDay';
import { useQuickLog } from '@/hooks/moment/useQuickLog';

export default function QuickLog({ today }) {
	const episodes = useEpisodesOn(today) ?? [];
	const log = useQuickLog();
	return (
		<Card>
			<Text variant="title">Happening now?</Text>
			<View className="flex-row flex-wrap gap-3">
				{Object.entries(EPISODE_TYPES).map(([type, name]) => {
					const tally = `${episodes.filter((episode) => episode.type === type).length} logged today`;
					return (
						<Pressable
							key={type}
							role="button"
							aria-label={`Log ${name.toLowerCase()}, ${tally}`}
							onPress={() => log(type)}
							className="min-w-[40%] grow items-center gap-0.5 rounded-lg bg-accent p-3 active:opacity-70"
						>
							<Icon name={EPISODE_ICONS[type]} size={24} />
							<Text variant="strong">{name}</Text>
							<Text variant="caption">{tally}</Text>
						</Pressable>
					);
				})}
			</View>
			<CooldownButton />
		</Card>
	);
}
