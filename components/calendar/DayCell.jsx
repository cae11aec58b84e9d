import { DAY_TINTS } from '@/components/calendar/DayMark';
import { View } from '@/components/ui/elements';

const SURFACES = {
	unrecorded: 'border border-dashed border-input',
	plain: 'border border-transparent',
};

/** A day's box: tinted by its `level` from 0 to 3, or else `unrecorded` or `plain`. Today's has a ring. */
export default function DayCell({ level, isToday, className, children }) {
	const surface = isToday
		? `border-2 border-primary ${DAY_TINTS[level] ?? 'bg-accent'}`
		: (SURFACES[level] ?? `${SURFACES.plain} ${DAY_TINTS[level]}`);
	return <View className={`items-center justify-center ${surface} ${className}`}>{children}</View>;
}
