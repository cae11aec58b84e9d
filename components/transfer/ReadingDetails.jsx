import { flagsOf } from '@evenkeel/core/diary/flags';
import { EPISODE_TYPES, MOOD_TAGS } from '@evenkeel/core/diary/vocabulary';
import { LIMITS } from '@evenkeel/core/limits';
import { UNITS_IN_AN_HOUR } from '@evenkeel/core/transfer/sheets/cells';
import { capitalised } from '@evenkeel/core/words';
import { RATING_WORDS } from '@/components/transfer/readingInWords';
import { ChipChoice } from '@/components/ui/chip';
import { View } from '@/components/ui/elements';
import { Field } from '@/components/ui/field';
import { Input } from '@/components/ui/input';
import { NumberInput } from '@/components/ui/number-input';
import { useRecords } from '@/hooks/diary/useRecords';

const UNITS = Object.fromEntries(Object.keys(UNITS_IN_AN_HOUR).map((unit) => [unit, capitalised(unit)]));

const NAMED = {
	symptom: { entity: 'symptomDefs', longest: LIMITS.symptomNameLength },
	trigger: { entity: 'triggerDefs', longest: LIMITS.triggerNameLength },
	dose: { entity: 'treatments', longest: LIMITS.treatmentNameLength },
};

function Choice({ label, words, value, onChange }) {
	const options = Object.entries(words).map(([key, word]) => ({ value: key, label: word }));
	return (
		<Field label={label}>
			<ChipChoice label={label} options={options} value={String(value)} onChange={onChange} />
		</Field>
	);
}

function Name({ as, name, error, onChange }) {
	const records = useRecords(NAMED[as].entity) ?? [];
	const hers =
		as === 'trigger' ? flagsOf({ triggerDefs: records }).filter(({ id }) => id !== 'period') : records;
	const names = hers.filter(({ active }) => active !== false).map((each) => [each.name, each.name]);
	return (
		<>
			<Input
				label="Its name"
				value={name}
				error={error}
				maxLength={NAMED[as].longest}
				onChangeText={onChange}
			/>
			{names.length > 0 && (
				<Choice label="Or one of yours" words={Object.fromEntries(names)} value={name} onChange={onChange} />
			)}
		</>
	);
}

function Scale({ as, scale: [first, last], error, onChange }) {
	const [low, high] = RATING_WORDS[as] ? ['worst', 'best'] : ['none', 'worst'];
	return (
		<Field hint="Your scale can run either way." error={error}>
			<View className="flex-row flex-wrap gap-3">
				<View className="grow basis-32">
					<NumberInput
						label={`Your number for ${low}`}
						value={first}
						onChange={(number) => onChange([number, last])}
					/>
				</View>
				<View className="grow basis-32">
					<NumberInput
						label={`Your number for ${high}`}
						value={last}
						onChange={(number) => onChange([first, number])}
					/>
				</View>
			</View>
		</Field>
	);
}

/** The fields for whatever a reading needs besides its kind. */
export default function ReadingDetails({ reading, fault, onChange }) {
	const { as, name, scale, unit, type, tag, rating } = reading;
	const set = (field) => (value) => onChange({ [field]: value });
	return (
		<>
			{scale && <Scale as={as} scale={scale} error={fault?.scale} onChange={set('scale')} />}
			{NAMED[as] && <Name as={as} name={name} error={fault?.name} onChange={set('name')} />}
			{unit && <Choice label="Counted in" words={UNITS} value={unit} onChange={set('unit')} />}
			{type && <Choice label="Which kind" words={EPISODE_TYPES} value={type} onChange={set('type')} />}
			{tag && <Choice label="Which feeling" words={MOOD_TAGS} value={tag} onChange={set('tag')} />}
			{rating ? (
				<Choice
					label="How good"
					words={RATING_WORDS[as]}
					value={rating}
					onChange={(key) => onChange({ rating: Number(key) })}
				/>
			) : null}
		</>
	);
}
