import { periodsAnswer } from '@evenkeel/core/bleeding/datedFacts';
import { STAGES } from '@evenkeel/core/diary/vocabulary';
import { ChipChoice } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { RadioList } from '@/components/ui/list';
import { optionsOf } from '@/lib/options';

const STAGE_DETAILS = {
	perimenopause: 'Periods are changing, or symptoms have begun',
	menopause: 'About a year since the last period',
	post_menopause: 'More than a year since the last period',
	surgical: 'Brought on by an operation or medicine',
	not_sure: 'That is fine, and you can change it later',
};

const STAGE_OPTIONS = optionsOf(STAGES).map((option) => ({ ...option, detail: STAGE_DETAILS[option.value] }));

const PERIOD_QUESTION = 'Do you still have periods?';
const PERIOD_OPTIONS = [
	{ value: true, label: 'Yes, or sometimes' },
	{ value: false, label: 'No' },
];

export default function StageFields({ stage, hasPeriods, onChange }) {
	return (
		<>
			<RadioList
				label="Stage"
				options={STAGE_OPTIONS}
				value={stage}
				onChange={(value) => onChange({ stage: value })}
			/>
			<Field label={PERIOD_QUESTION}>
				<ChipChoice
					label={PERIOD_QUESTION}
					options={PERIOD_OPTIONS}
					value={periodsAnswer({ stage, hasPeriods })}
					onChange={(value) => onChange({ hasPeriods: value })}
				/>
			</Field>
		</>
	);
}
