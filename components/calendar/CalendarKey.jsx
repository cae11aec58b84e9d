import { levelWords } from '@evenkeel/core/diary/calendarMarks';
import DayCell from '@/components/calendar/DayCell';
import DayMark from '@/components/calendar/DayMark';
import { View } from '@/components/ui/elements';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { NOT_RECORDED } from '@/constants/wording';

const WHOLE_DAY = ['No symptoms', 'Lighter', null, 'Harder'];

function Meaning({ label, children }) {
	return (
		<View className="max-w-full flex-row items-center gap-1.5">
			{children}
			<Text variant="caption" className="shrink">
				{label}
			</Text>
		</View>
	);
}

function Swatch({ label, level = 'unrecorded', ...mark }) {
	return (
		<Meaning label={label}>
			<DayCell level={level} className="h-5 min-w-5 rounded-[6px] px-1">
				<DayMark {...mark} />
			</DayCell>
		</Meaning>
	);
}

/** What the marks mean. The rarer ones are explained only in a month that has them. */
export default function CalendarKey({ subject, marks }) {
	return (
		<View
			aria-hidden
			className="mx-2 mt-2 flex-row flex-wrap justify-center gap-x-3 gap-y-1.5 border-t border-muted py-2.5"
		>
			{(subject ? levelWords(subject) : WHOLE_DAY).map(
				(label, level) =>
					label && <Swatch key={level} label={label} level={level} isCheckedIn dots={level} />,
			)}
			<Swatch label={NOT_RECORDED} />
			{!subject && marks.some(({ isCheckedIn, episodeCount }) => !isCheckedIn && episodeCount > 0) && (
				<Swatch label="Episodes only" episodeCount={1} />
			)}
			{marks.some(({ hasPeriod }) => hasPeriod) && (
				<Meaning label="Bleeding">
					<Icon name="droplet" size={14} color="period" />
				</Meaning>
			)}
			{marks.some(({ hasTreatmentEvent }) => hasTreatmentEvent) && (
				<Meaning label="Treatment change">
					<Icon name="flag" size={14} color="treatment" />
				</Meaning>
			)}
		</View>
	);
}
