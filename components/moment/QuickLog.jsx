import { EPISODE_TYPES } from '@evenkeel/core/diary/vocabulary';
import { router } from 'expo-router';
import { Pressable, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { EPISODE_ICONS } from '@/constants/episodes';
import { useEpisodesOn } from '@/hooks/diary/useDay';
import { useQuickLog } from '@/hooks/moment/useQuickLog';
import { useRecentHotFlash } from '@/hooks/moment/useRecentHotFlash';

// Above the buttons, so that when a hot flash brings it forward it is in view, and clear of the toast.
function CooldownOffer() {
	const isOffered = Boolean(useRecentHotFlash());
	return (
		<View className="flex-row flex-wrap items-center justify-between gap-2">
			<Text variant="title">{isOffered ? 'Need a minute?' : 'Happening now?'}</Text>
			<Button
				variant={isOffered ? 'primary' : 'secondary'}
				icon="wind"
				aria-label="Start cooldown"
				className="max-w-full px-3"
				onPress={() => router.navigate('/cooldown')}
			>
				Cooldown
			</Button>
		</View>
	);
}

export default function QuickLog({ today }) {
	const episodes = useEpisodesOn(today) ?? [];
	const log = useQuickLog();
	return (
		<Card>
			<CooldownOffer />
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
		</Card>
	);
}
