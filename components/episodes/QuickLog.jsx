import { EPISODE_TYPES } from '@evenkeel/core/diary/vocabulary';
import { router } from 'expo-router';
import AnxietyOffer from '@/components/guides/AnxietyOffer';
import { View } from '@/components/ui/elements';
import { Icon } from '@/components/ui/icon';
import { IconDisc } from '@/components/ui/icon-disc';
import { KeepClear } from '@/components/ui/keep-clear';
import { Pressable } from '@/components/ui/pressable';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useRecentHotFlash } from '@/hooks/cooldown/useRecentHotFlash';
import { useEpisodesOn } from '@/hooks/diary/useDay';
import { useQuickLog } from '@/hooks/episodes/useQuickLog';
import { useRecentAnxiety } from '@/hooks/guides/useRecentAnxiety';
import { cn } from '@/lib/cn';
import { subjectOf } from '@/lib/subjects';
import { useHasLargeText } from '@/lib/theme';

function QuickTile({ icon, tone, endIcon, title, detail, isFilled, className, ...props }) {
	const hasLargeText = useHasLargeText();
	const words = isFilled && 'text-primary-foreground';
	return (
		<Pressable
			role="button"
			className={cn(
				'shrink grow rounded-xl py-3 pl-3 pr-2 active:opacity-70',
				isFilled ? 'bg-primary' : 'bg-card',
				hasLargeText && 'px-4',
				className,
			)}
			{...props}
		>
			<View className="mb-1.5 flex-row items-center justify-between pr-1">
				<IconDisc name={icon} tone={tone} size={38} />
				<Icon name={endIcon} color={isFilled ? 'primary-foreground' : 'primary'} />
			</View>
			<Text variant="strong" className={words}>
				{title}
			</Text>
			{detail ? (
				<Text variant="caption" className={words}>
					{detail}
				</Text>
			) : null}
		</Pressable>
	);
}

function EpisodeTile({ type, count }) {
	const log = useQuickLog();
	const name = EPISODE_TYPES[type];
	const tally = `${count} logged today`;
	return (
		<QuickTile
			aria-label={`Log ${name.toLowerCase()}, ${tally}`}
			title={name}
			detail={tally}
			endIcon="plus"
			onPress={() => log(type)}
			{...subjectOf(type)}
		/>
	);
}

export default function QuickLog({ today }) {
	const episodes = useEpisodesOn(today) ?? [];
	const isOffered = Boolean(useRecentHotFlash());
	const anxiety = useRecentAnxiety();
	const hasLargeText = useHasLargeText();
	return (
		<Section title={isOffered ? 'Need a minute?' : 'Happening now?'}>
			<KeepClear className={cn('gap-2', hasLargeText ? 'flex-col' : 'flex-row')}>
				{Object.keys(EPISODE_TYPES).map((type) => (
					<EpisodeTile
						key={type}
						type={type}
						count={episodes.filter((episode) => episode.type === type).length}
					/>
				))}
				<QuickTile
					title="Start cooldown"
					icon="wind"
					endIcon="play"
					isFilled={isOffered}
					className={hasLargeText ? 'w-full' : 'w-[100px] shrink-0'}
					onPress={() => router.navigate('/cooldown')}
				/>
			</KeepClear>
			{anxiety && <AnxietyOffer episode={anxiety} />}
		</Section>
	);
}
