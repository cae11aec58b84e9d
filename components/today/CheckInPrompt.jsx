import { speaksForDay } from '@evenkeel/core/diary/checkIns';
import { useHasLargeText } from '@/lib/theme';
import { addDays } from '@evenkeel/core/dates';
import { router } from 'expo-router';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { IconDisc } from '@/components/ui/icon-disc';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useDraft } from '@/hooks/checkIn/useDrafts';
import { useCheckIn } from '@/hooks/diary/useDay';

const open = (date, query = '') => router.navigate(`/check-in/${date}${query}`);

/** A quicker way than starting afresh. After midnight or a night shift, she may mean the day just gone. */
function Shortcut({ today, hasYesterday }) {
	const hasLargeText = useHasLargeText();
	const icon = hasYesterday ? 'repeat' : 'corner-up-left';
	return (
		<Button
			variant="ghost"
			size="small"
			icon={hasLargeText ? undefined : icon}
			className="-my-2 px-0"
			onPress={() => (hasYesterday ? open(today, '?repeat=1') : open(addDays(today, -1)))}
		>
			{hasYesterday ? 'Same as yesterday' : 'Add yesterday instead'}
		</Button>
	);
}

export default function CheckInPrompt({ today }) {
	const checkIn = useCheckIn(today);
	const yesterday = useCheckIn(addDays(today, -1));
	const draft = useDraft(today);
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
			{draft && (
				<Text variant="muted" className="-mt-2">
					You made a start. Carry on where you left off.
				</Text>
			)}
			<Button onPress={() => open(today)}>Check in</Button>
			<Shortcut today={today} hasYesterday={speaksForDay(yesterday)} />
		</Card>
	);
}
