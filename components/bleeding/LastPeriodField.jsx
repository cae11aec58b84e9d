import { DateField } from '@/components/ui/date-field';

export default function LastPeriodField({ value, onChange, label = 'First day of your last period' }) {
	return (
		<DateField
			label={label}
			hint="Optional, and a close guess is fine."
			value={value}
			clearLabel="Clear the date of your last period"
			onChange={(lastPeriodDate) => onChange({ lastPeriodDate })}
		/>
	);
}
