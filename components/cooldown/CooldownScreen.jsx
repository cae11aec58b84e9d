import { guideWithId } from '@evenkeel/core/guides/catalogue';
import { useLocalSearchParams } from 'expo-router';
import GuideButton from '@/components/guides/GuideButton';
import GuideFrame from '@/components/guides/GuideFrame';
import Player from '@/components/guides/Player';
import { Button } from '@/components/ui/button';
import { View } from '@/components/ui/elements';
import { Text } from '@/components/ui/text';
import { useCooldown } from '@/hooks/cooldown/useCooldown';
import { useRecentHotFlash } from '@/hooks/cooldown/useRecentHotFlash';
import { useCalmingPhrase } from '@/hooks/course/useCalmingPhrase';
import { useTimeZone } from '@/hooks/useClock';
import { timeOfDay } from '@/lib/format';

function WaysToStart({ hotFlash, isRehearsal, begin, logAndBegin }) {
	if (isRehearsal) return <GuideButton onPress={() => begin(null)}>Just practise</GuideButton>;
	// After a cooldown that she left early, this may be the same flash or a new one.
	const mayBeNew = !hotFlash || hotFlash.cooldownCycles !== undefined;
	return (
		<>
			{hotFlash && <GuideButton onPress={() => begin(hotFlash)}>Start breathing</GuideButton>}
			{mayBeNew && (
				<GuideButton isQuiet={Boolean(hotFlash)} onPress={logAndBegin}>
					Log a hot flash and start
				</GuideButton>
			)}
			{!hotFlash && (
				<GuideButton isQuiet onPress={() => begin(null)}>
					Just practise
				</GuideButton>
			)}
		</>
	);
}

function UndoLog({ onUndo }) {
	return (
		<View className="flex-row flex-wrap items-center justify-center">
			<Text variant="muted" className="max-w-full text-center">
				Hot flash logged
			</Text>
			<Button variant="ghost" size="small" onPress={onUndo}>
				Undo
			</Button>
		</View>
	);
}

export default function CooldownScreen() {
	const { player, isPractice, undoLog, ...starts } = useCooldown();
	const isRehearsal = useLocalSearchParams().from === 'lesson';
	const recent = useRecentHotFlash();
	const hotFlash = isRehearsal ? null : recent;
	const phrase = useCalmingPhrase();
	const timeZone = useTimeZone();
	const isLoading = hotFlash === undefined && player.state.stage === 'intro';

	return (
		<GuideFrame title="Cooldown" exitLabel="Exit cooldown">
			{!isLoading && (
				<Player
					{...player}
					guide={guideWithId('cooldown')}
					occasion={hotFlash && `For your hot flash at ${timeOfDay(hotFlash.at, timeZone)}.`}
					waysToStart={<WaysToStart hotFlash={hotFlash} isRehearsal={isRehearsal} {...starts} />}
					phrase={phrase}
					aside={undoLog && <UndoLog onUndo={undoLog} />}
					outcome={
						isPractice ? 'That was practice, so nothing was logged.' : 'This is saved with your hot flash.'
					}
				/>
			)}
		</GuideFrame>
	);
}
