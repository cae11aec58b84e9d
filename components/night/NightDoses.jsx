import { localTime } from '@evenkeel/core/dates';
import DoseList from '@/components/doses/DoseList';
import { Section } from '@/components/ui/section';
import { useDueDoses } from '@/hooks/doses/useDoses';
import { useClockValue } from '@/hooks/useClock';

/** The doses that she has yet to tick. After midnight, those of the day ahead can wait for it. */
export default function NightDoses({ today }) {
	const time = useClockValue(({ now, timeZone }) => localTime(now, timeZone));
	const isDue = (dose) => dose.date < today || dose.time <= time || time >= '18:00';
	const doses = useDueDoses(today)?.doses?.filter((dose) => !dose.record && isDue(dose));
	if (!doses?.length) return null;
	return (
		<Section title="Still due">
			<DoseList doses={doses} date={today} />
		</Section>
	);
}
