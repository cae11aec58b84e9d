import { MODERATE } from '@evenkeel/core/diary/days';
import { SEVERITIES } from '@evenkeel/core/diary/vocabulary';
import { Dots } from '@/components/ui/dots';
import { View } from '@/components/ui/elements';
import { IconDisc } from '@/components/ui/icon-disc';
import { Pressable } from '@/components/ui/pressable';
import { Segments } from '@/components/ui/segments';
import { Text } from '@/components/ui/text';
import { NOT_RECORDED } from '@/constants/wording';
import { optionsOf } from '@/lib/options';
import { subjectOf } from '@/lib/subjects';
import { useIsNarrow, useTone } from '@/lib/theme';
import { inHerEnglish } from '@/services/english';

const severitiesOf = (name) =>
	optionsOf(SEVERITIES).map((option) => ({ ...option, spokenLabel: `${name}: ${option.label}` }));

/** A tap on the name alone picks the symptom as moderate, or takes it back. */
function Name({ name, severity, onChange, className, children }) {
	return (
		<Pressable
			role="checkbox"
			aria-label={name}
			aria-checked={severity > 0}
			onPress={() => onChange(severity ? null : MODERATE)}
			className={className}
		>
			{children}
		</Pressable>
	);
}

/** One of her usual symptoms. A `severity` of 0 is a "no", and null is not recorded. */
export function SymptomCard({ symptom: { id, name, tapped }, severity, hasIcon, onChange }) {
	const { icon, tone } = subjectOf(id);
	const { ink } = useTone(tone);
	return (
		<View className="rounded-xl bg-card px-2 pb-2">
			<Name
				name={name}
				severity={severity}
				onChange={onChange}
				className="min-h-11 flex-row flex-wrap items-center gap-x-2 px-1 py-1.5 active:opacity-60"
			>
				{hasIcon && <IconDisc name={icon} tone={tone} size={30} />}
				<Text variant="strong" className={hasIcon ? 'flex-1' : 'max-w-full grow'}>
					{name}
				</Text>
				{severity > 0 && <Dots count={severity} color={ink} />}
				{severity === null && !tapped && <Text variant="caption">{NOT_RECORDED}</Text>}
			</Name>
			<Segments
				label={`How strong: ${name}`}
				tone={tone}
				options={severitiesOf(name)}
				value={severity}
				onChange={(chosen) => onChange(chosen === severity ? null : chosen)}
			/>
			{tapped && (
				<Text variant="caption" className="px-1 pt-1.5">
					{`You logged ${tapped.count}. That counts as ${SEVERITIES[tapped.severity].toLowerCase()} unless you choose.`}
				</Text>
			)}
		</View>
	);
}

/** The same on one line, for the rest of a long list. */
export function SymptomLine({ symptom: { id, name }, severity, onChange }) {
	const { icon, tone } = subjectOf(id);
	const isNarrow = useIsNarrow();
	const { ink, tint } = useTone(tone);
	const quiet = useTone('other');
	return (
		<View className="flex-row items-center gap-2 py-1 pl-3 pr-2">
			{!isNarrow && <IconDisc name={icon} tone={tone} size={30} />}
			<Name
				name={name}
				severity={severity}
				onChange={onChange}
				className="min-h-11 flex-1 justify-center active:opacity-60"
			>
				<Text variant="strong">{name}</Text>
				{severity !== 0 && (
					<Text variant="caption" tone={severity ? tone : 'other'}>
						{SEVERITIES[severity] ?? NOT_RECORDED}
					</Text>
				)}
			</Name>
			<View role="radiogroup" aria-label={inHerEnglish(`How strong: ${name}`)} className="flex-row gap-1">
				{severitiesOf(name).map(({ value, spokenLabel }) => (
					<Pressable
						key={value}
						role="radio"
						aria-label={spokenLabel}
						aria-checked={value === severity}
						onPress={() => onChange(value === severity ? null : value)}
						className="h-11 w-11 items-center justify-center rounded-md active:opacity-70"
						style={{ backgroundColor: value === severity ? ink : quiet.tint }}
					>
						<Dots count={value} color={value === severity ? tint : quiet.ink} />
					</Pressable>
				))}
			</View>
		</View>
	);
}
