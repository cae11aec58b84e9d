import { addDays, localTime } from '@evenkeel/core/dates';
import { router } from 'expo-router';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconDisc } from '@/components/ui/icon-disc';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useCheckIn } from '@/hooks/diary/useDay';
import { useClockValue } from '@/hooks/useClock';

const open = (date, query = '') => router.navigate(`/check-in/${date}${query}`);

/** A quicker way than starting afresh. After midnight, the day that she means may be the one just gone. */
function Shortcut({ today, hasYesterday }) {
	const isSmallHours = useClockValue(({ now, timeZone }) => localTime(now, timeZone) < '05:00');
	if (!hasYesterday && !isSmallHours) return null;
	return hasYesterday ? (
		<Button
			variant="ghost"
			size="small"
			icon="repeat"
			className="-my-2"
			onPress={() => open(today, '?repeat=1')}
		>
			Same as yesterday
		</Button>
	) : (
		<Button
			variant="ghost"
			size="small"
			icon="moon"
			className="-my-2"
			onPress={() => open(addDays(today, -1))}
		>
			Add yesterday instead
		</Button>
	);
}

export default function CheckInPrompt({ today }) {
	const checkIn = useCheckIn(today);
	const yesterday = useCheckIn(addDays(today, -1));
	if (checkIn === undefined || yesterday === undefined) return <Skeleton cards={1} />;

	if (checkIn) {
		return (
			<Card className="flex-row flex-wrap items-center justify-end gap-y-0 py-3 pr-1">
				<IconDisc name="check" tone="treatment" size={38} />
				<Text variant="strong" className="min-w-36 flex-1">
					Check-in done
				</Text>
				<Button variant="ghost" aria-label="Edit today's check-in" onPress={() => open(today)}>
					Edit
				</Button>
			</Card>
		);
	}
	return (
		<Card>
			<Text variant="title" className="text-xl">
				How are you today?
			</Text>
			<Button onPress={() => open(today)}>Check in</Button>
			<Shortcut today={today} hasYesterday={Boolean(yesterday)} />
		</Card>
	);
}
