import { PURPOSES } from '@evenkeel/core/appointments/appointments';
import { REPORT_LIMITS, REPORT_RANGES, tooFewCheckIns } from '@evenkeel/core/reports/rules';
import { counted } from '@evenkeel/core/words';
import { router } from 'expo-router';
import { useController, useFormState } from 'react-hook-form';
import PurchaseSheet from '@/components/purchases/PurchaseSheet';
import PageOutline from '@/components/reports/PageOutline';
import QuestionFields from '@/components/reports/QuestionFields';
import RowsField from '@/components/reports/RowsField';
import TreatmentsField from '@/components/reports/TreatmentsField';
import MedicalContextField from '@/components/settings/MedicalContextField';
import { Button } from '@/components/ui/button';
import { ChipChoice } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { FormInput } from '@/components/ui/input';
import { Segments } from '@/components/ui/segments';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useHasPlus, useUser } from '@/hooks/diary/useUser';
import { useReportContent } from '@/hooks/reports/useReportContent';
import { useReportForm } from '@/hooks/reports/useReportForm';
import { useIsOnline } from '@/hooks/useIsOnline';
import { failureMessage } from '@/lib/failureMessage';
import { optionsOf } from '@/lib/options';

const RANGE_OPTIONS = REPORT_RANGES.map((value) => ({ value, label: `${value} days` }));

const openPreview = ({ id, isEarlier }) =>
	router.replace({ pathname: '/report/[id]', params: { id, ...(isEarlier && { earlier: 'yes' }) } });

function paymentWords({ hasPlus, isPaidFor, reportCredits }) {
	if (hasPlus) return 'Included with Plus';
	if (isPaidFor) return 'Already paid for';
	return reportCredits > 0 ? `${counted(reportCredits, 'credit')} available` : null;
}

function hindranceWords({ isOnline, errors, error }) {
	if (!isOnline) return 'Connect to make a report. What you write here is kept.';
	if (Object.keys(errors).length > 0) return 'Please check what is marked above.';
	return error && failureMessage(error);
}

export default function ReportForm({ start }) {
	const { form, submit, isMaking, error, isPaidFor } = useReportForm(start, openPreview);
	const { field: days } = useController({ control: form.control, name: 'days' });
	const { reportCredits } = useUser();
	const hasPlus = useHasPlus();
	const isOnline = useIsOnline();
	const { errors } = useFormState({ control: form.control });
	const { field: purpose } = useController({ control: form.control, name: 'purpose' });
	const { content, choices, outline } = useReportContent(start.diary, form.control);
	const payment = paymentWords({ hasPlus, isPaidFor, reportCredits });
	if (!payment && !isMaking)
		return (
			<PurchaseSheet>
				<PageOutline outline={outline} />
			</PurchaseSheet>
		);

	const checkInCount = start.checkInCounts[days.value];
	const shortfall = tooFewCheckIns(checkInCount, days.value);
	const canMake = isOnline && !shortfall;
	const hindrance = hindranceWords({ isOnline, errors, error });
	const footer = (
		<>
			{hindrance && <Text variant="error">{hindrance}</Text>}
			<Button busy={isMaking} disabled={!canMake} onPress={submit}>
				Make report
			</Button>
		</>
	);

	return (
		<Sheet
			title="New report"
			subtitle={payment}
			onSave={submit}
			saveLabel="Make and preview"
			canSave={canMake && !isMaking}
			footer={footer}
		>
			<Field label="What it is for">
				<ChipChoice
					label="What it is for"
					options={optionsOf(PURPOSES)}
					value={purpose.value ?? content.purpose}
					onChange={purpose.onChange}
				/>
			</Field>
			<Field label="Covers the last" hint={`You logged ${checkInCount} of these days.`} error={shortfall}>
				<Segments label="Range" options={RANGE_OPTIONS} value={days.value} onChange={days.onChange} />
			</Field>
			<FormInput
				control={form.control}
				name="concern"
				label="Your main concern"
				placeholder="What do you most want help with?"
				hint={`Optional, up to ${REPORT_LIMITS.concernLength} characters. Your notes and chats never appear.`}
				multiline
			/>
			<QuestionFields control={form.control} suggested={content.suggestedQuestions} />
			<RowsField
				control={form.control}
				choices={choices}
				concernIds={content.trends.filter(({ isConcern }) => isConcern).map(({ id }) => id)}
			/>
			<TreatmentsField treatments={content.treatments} />
			<MedicalContextField />
			<PageOutline outline={outline} />
		</Sheet>
	);
}
