import { DAYS_TO_REORDER } from '@evenkeel/core/treatments/supply';
import { useController } from 'react-hook-form';
import { supplyInWords } from '@/components/doses/supplyWords';
import { FormSheet } from '@/components/ui/form-sheet';
import { Notice } from '@/components/ui/notice';
import { NumberInput } from '@/components/ui/number-input';
import { Sheet } from '@/components/ui/sheet';
import { Skeleton } from '@/components/ui/skeleton';
import { useSupplies } from '@/hooks/doses/useSupplies';
import { useSupplyForm } from '@/hooks/doses/useSupplyForm';
import { useToday } from '@/hooks/useClock';
import { useOnceLoaded } from '@/hooks/useOnceLoaded';

function Amount({ control, name, ...props }) {
	const { field, fieldState } = useController({ control, name });
	const error = fieldState.error?.message;
	return (
		<NumberInput inputMode="decimal" value={field.value} onChange={field.onChange} error={error} {...props} />
	);
}

function SupplyForm({ treatment, supply, today }) {
	const sheet = useSupplyForm(treatment, supply?.left);
	const { control } = sheet.form;
	return (
		<FormSheet
			home="/more/treatments"
			title="Supply"
			subtitle={treatment.name}
			savedMessage="Supply saved"
			sheet={sheet}
		>
			<Notice
				tone="treatment"
				icon="package"
				title={supply && supplyInWords(supply, today)}
				message={`Evenkeel counts down as you tick doses, and tells you ${DAYS_TO_REORDER} days before you run out.`}
			/>
			<Amount
				control={control}
				name="count"
				label="How many do you have now?"
				hint={`Count everything, new boxes too.${supply ? ' Leave this empty to stop counting.' : ''}`}
			/>
			<Amount
				control={control}
				name="perDose"
				label="How many of those are one dose?"
				hint="For a gel or a spray, count in pumps or sachets."
			/>
		</FormSheet>
	);
}

export default function SupplySheet({ treatment }) {
	const today = useToday();
	const supplies = useOnceLoaded(useSupplies(today));
	if (!supplies)
		return (
			<Sheet title="Supply">
				<Skeleton cards={2} />
			</Sheet>
		);
	const supply = supplies.find((each) => each.treatment.id === treatment.id);
	return <SupplyForm treatment={treatment} supply={supply} today={today} />;
}
