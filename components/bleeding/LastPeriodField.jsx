import { DateField } from '@/components/ui/date-field';

export default function LastPeriodField(props) {
	return (
		<DateField
			label="First day of your last period"
			hint="Optional, and a close guess is fine."
			clearLabel="Clear the date of your last period"
			{...props}
		/>
	);
}
