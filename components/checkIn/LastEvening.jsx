import { localTime } from '@evenkeel/core/dates';
import { FLAGS } from '@evenkeel/core/diary/vocabulary';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Chip, ChipRow } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { readClock } from '@/services/clock';

const EVENING_FLAGS = ['lateEvening', 'alcohol'];

function isBeforeEveningOf(date) {
	const { now, timeZone, today } = readClock();
	return date === today && localTime(now, timeZone) < '17:00';
}

/** Someone who checks in before the evening could not know yesterday how its evening would go. */
export default function LastEvening({ form, date, dayBefore }) {
	const [isOffered] = useState(() => isBeforeEveningOf(date));
	const corrections = useWatch({ control: form.control, name: 'lastEvening' });
	if (!isOffered) return null;

	return (
		<Field label="Yesterday evening" hint="This updates yesterday's check-in.">
			<ChipRow label="Yesterday evening">
				{EVENING_FLAGS.map((flag) => {
					const selected = Boolean(corrections[flag] ?? dayBefore[flag]);
					return (
						<Chip
							key={flag}
							label={FLAGS[flag]}
							selected={selected}
							onPress={() => form.setValue('lastEvening', { ...corrections, [flag]: !selected })}
						/>
					);
				})}
			</ChipRow>
		</Field>
	);
}
