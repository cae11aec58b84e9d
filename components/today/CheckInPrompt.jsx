import { addDays } from '@evenkeel/core/dates';
import { router } from 'expo-router';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useCheckIn } from '@/hooks/diary/useDay';

export default function CheckInPrompt({ today }) {
	const checkIn = useCheckIn(today);
	const yesterday = useCheckIn(addDays(today, -1));
	if (checkIn === undefined || yesterday === undefined) return <Skeleton cards={1} />;

	if (checkIn) {
		return (
			<Card className="flex-row items-center py-2 pr-1">
				<Icon name="check-circle" size={24} />
				<Text variant="strong" className="flex-1">
					Check-in done
				</Text>
				<Button
					variant="ghost"
					aria-label="Edit today's check-in"
					onPress={() => router.navigate(`/check-in/${today}`)}
				>
					Edit
				</Button>
			</Card>
		);
	}
	return (
		<Card>
			<Text variant="title">How are you today?</Text>
			<Button onPress={() => router.navigate(`/check-in/${today}`)}>Check in</Button>
			{yesterday && (
				<Button
					variant="secondary"
					icon="repeat"
					onPress={() => router.navigate(`/check-in/${today}?repeat=1`)}
				>
					Same as yesterday
				</Button>
			)}
		</Card>
	);
}
