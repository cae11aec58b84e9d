import { DateField } from '@/components/ui/date-field';
import { useProfileChange, useUser } from '@/hooks/diary/useUser';

export default function HysterectomyDateField() {
	const { hysterectomyDate } = useUser();
	const changeProfile = useProfileChange();
	return (
		<DateField
			label="When was your hysterectomy?"
			hint="A close guess is fine. Periods from before it stay periods."
			value={hysterectomyDate}
			clearLabel="Clear the date of your hysterectomy"
			onChange={(date) => changeProfile({ hysterectomyDate: date })}
		/>
	);
}
