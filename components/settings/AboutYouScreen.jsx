import GoalField from '@/components/profile/GoalField';
import { bleedingConcerns } from '@evenkeel/core/bleeding/concerns';
import { lastPeriodChange, saysPeriodsEnded } from '@evenkeel/core/bleeding/datedFacts';
import { router } from 'expo-router';
import ConcernCard from '@/components/bleeding/ConcernCard';
import LastPeriodField from '@/components/bleeding/LastPeriodField';
import BirthYearField from '@/components/profile/BirthYearField';
import StageFields from '@/components/profile/StageFields';
import MedicalContextField from '@/components/settings/MedicalContextField';
import { ActionRow, List } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useBleedingDiary } from '@/hooks/bleeding/useBleedingDiary';
import { useProfileChange, useUser } from '@/hooks/diary/useUser';
import { useToday } from '@/hooks/useClock';

function EndOfPeriods({ user, onChange }) {
	const today = useToday();
	const diary = useBleedingDiary();
	const concerns = (diary ? bleedingConcerns(diary) : []).filter(
		({ kind, date }) => kind === 'after_menopause' && date === user.lastPeriodDate,
	);
	return (
		<>
			<LastPeriodField
				hint="A close guess is fine. Periods up to then stay periods, and later bleeding is not called one."
				value={user.lastPeriodDate}
				onChange={(date) => onChange(lastPeriodChange(user, date, today))}
			/>
			{concerns.length > 0 && <ConcernCard concerns={concerns} />}
		</>
	);
}

export default function AboutYouScreen() {
	const user = useUser();
	const changeProfile = useProfileChange();
	return (
		<Screen className="gap-5">
			<Text variant="muted">Choose what fits you now. Changes are saved as you go.</Text>
			<StageFields {...user} onChange={changeProfile} />
			{saysPeriodsEnded(user) ? (
				<EndOfPeriods user={user} onChange={changeProfile} />
			) : (
				<List>
					<ActionRow
						icon="droplet"
						tone="period"
						title="Past periods"
						detail="Add any that you did not log"
						onPress={() => router.navigate('/periods')}
					/>
				</List>
			)}
			<BirthYearField />
			<MedicalContextField />
			<GoalField />
		</Screen>
	);
}
