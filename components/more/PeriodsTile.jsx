import { nameOfBleed } from '@evenkeel/core/bleeding/bleeds';
import { havePeriodsEnded } from '@evenkeel/core/bleeding/datedFacts';
import { capitalised } from '@evenkeel/core/words';
import { router } from 'expo-router';
import { lastBegan } from '@/components/bleeding/lastBegan';
import { HubTile } from '@/components/ui/tile';
import { useBleedingHistoryAhead } from '@/hooks/bleeding/useBleedingHistory';
import { useBleedingWords } from '@/hooks/bleeding/useBleedingWords';
import { useBleedWithin } from '@/hooks/bleeding/useLastBleed';
import { useUser } from '@/hooks/diary/useUser';

/** Once her periods have ended it stays out of her way, unless she has bled lately. */
export default function PeriodsTile() {
	const { title } = useBleedingWords();
	const { bleed, diary } = useBleedWithin() ?? {};
	useBleedingHistoryAhead(Boolean(bleed));
	if (havePeriodsEnded(useUser()) && !bleed) return null;
	return (
		<HubTile
			title={title}
			status={bleed && capitalised(lastBegan(bleed, diary.today).when)}
			detail={bleed ? `Your last ${nameOfBleed(bleed).toLowerCase()}` : 'How they change'}
			tone="period"
			art="moon"
			onPress={() => router.navigate('/periods')}
		/>
	);
}
