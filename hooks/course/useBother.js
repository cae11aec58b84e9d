import { isBotherDue } from '@evenkeel/core/course/bother';
import { useAccount } from '@/hooks/account/useAccount';
import { useRecords } from '@/hooks/diary/useRecords';
import { useToday } from '@/hooks/useClock';
import { showFailure } from '@/lib/toast';

/** Her weekly ratings, oldest first, or undefined while they load. Today's can still be changed. */
export function useBother() {
	const { diary } = useAccount();
	const today = useToday();
	const records = useRecords('botherRatings');
	if (!records) return undefined;
	const ratings = [...records].sort((a, b) => (a.ratedOn < b.ratedOn ? -1 : 1));
	return {
		ratings,
		isDue: isBotherDue(ratings, today),
		todays: ratings.find(({ ratedOn }) => ratedOn === today)?.rating,
		rate: (rating) => diary.save('botherRatings', [{ id: today, ratedOn: today, rating }]).catch(showFailure),
	};
}
