import { localTime } from '@evenkeel/core/dates';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Chip, ChipRow } from '@/components/ui/chip';
import { Section } from '@/components/ui/section';
import { useFlags } from '@/hooks/diary/useFlags';
import { readClock } from '@/services/clock';

const EVENING_FLAGS = ['lateEvening', 'alcohol'];

function isBeforeEveningOf(date) {
	const { now, timeZone, today } = readClock();
	return date === today && localTime(now, timeZone) < '17:00';
}

/** Someone who checks in before the evening could not know yesterday how its evening would go. */
export default function LastEvening({ form, date, dayBefore }) {
	const corrections = useWatch({ control: form.control, name: 'lastEvening' });
	const [isOffered] = useState(() => isBeforeEveningOf(date) || Object.keys(corrections).length > 0);
	const flags = useFlags().filter(
		({ id, active }) => EVENING_FLAGS.includes(id) && (active || id in corrections),
	);
	if (!isOffered || flags.length === 0) return null;

	// A second tap takes the correction back, and leaves yesterday untouched.
	function toggle(id) {
		const others = Object.fromEntries(Object.entries(corrections).filter(([other]) => other !== id));
		form.setValue('lastEvening', id in corrections ? others : { ...others, [id]: !dayBefore[id] });
	}

	return (
		<Section title="Yesterday evening" hint="This updates yesterday's check-in.">
			<ChipRow label="Yesterday evening">
				{flags.map(({ id, name }) => (
					<Chip
						key={id}
						label={name}
						selected={Boolean(corrections[id] ?? dayBefore[id])}
						onPress={() => toggle(id)}
					/>
				))}
			</ChipRow>
		</Section>
	);
}
