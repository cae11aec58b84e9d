import { EPISODE_TYPES } from '@evenkeel/core/diary/vocabulary';
import { router } from 'expo-router';
import { View } from 'react-native';
import { Field } from '@/components/ui/field';
import { Icon } from '@/components/ui/icon';
import { IconDisc } from '@/components/ui/icon-disc';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { EPISODE_ICONS } from '@/constants/episodes';
import { useRecentHotFlash } from '@/hooks/cooldown/useRecentHotFlash';
import { useEpisodesOn } from '@/hooks/diary/useDay';
import { useQuickLog } from '@/hooks/episodes/useQuickLog';
import { cn } from '@/lib/cn';

function LogButton({ type, count }) {
	const log = useQuickLog();
	const tally = `${count} logged today`;
	return (
		<Pressable
			role="button"
			aria-label={`Log ${EPISODE_TYPES[type].toLowerCase()}, ${tally}`}
			onPress={() => log(type)}
			className="min-w-[40%] grow rounded-xl bg-card px-4 py-3 active:opacity-70"
		>
			<View className="mb-2 flex-row items-center justify-between">
				<IconDisc name={EPISODE_ICONS[type]} size={36} />
				<Icon name="plus" size={22} />
			</View>
			<Text variant="strong">{EPISODE_TYPES[type]}</Text>
			<Text variant="caption">{tally}</Text>
		</Pressable>
	);
}

/** Quiet until she logs a hot flash, which brings it forward. */
function CooldownButton({ isOffered }) {
	return (
		<Pressable
			role="button"
			aria-label="Start cooldown"
			onPress={() => router.navigate('/cooldown')}
			className={cn(
				'flex-row items-center gap-3 rounded-xl px-4 py-2.5 active:opacity-70',
				isOffered ? 'bg-primary' : 'bg-card',
			)}
		>
			<IconDisc name="wind" size={36} />
			<Text variant="strong" className={cn('flex-1', isOffered && 'text-primary-foreground')}>
				Start cooldown
			</Text>
			<Icon name="chevron-right" color={isOffered ? 'primary-foreground' : 'muted-foreground'} />
		</Pressable>
	);
}

export default function QuickLog({ today }) {
	const episodes = useEpisodesOn(today) ?? [];
	const hotFlash = useRecentHotFlash();
	const isOffered = Boolean(hotFlash) && !hotFlash.cooldownCompleted;
	// The cooldown comes first, so that its offer is in view and clear of the toast.
	return (
		<Field label={isOffered ? 'Need a minute?' : 'Happening now?'}>
			<CooldownButton isOffered={isOffered} />
			<View className="flex-row flex-wrap gap-2">
				{Object.keys(EPISODE_TYPES).map((type) => (
					<LogButton
						key={type}
						type={type}
						count={episodes.filter((episode) => episode.type === type).length}
					/>
				))}
			</View>
		</Field>
	);
}
