import { CHAT_LIMITS } from '@evenkeel/core/assistant/allowance';
import { router } from 'expo-router';
import { ActionRow, List } from '@/components/ui/list';

/** Where to turn when she cannot send. */
export default function OtherWays({ allowance: { remaining, isPlus } }) {
	return (
		<List>
			<ActionRow
				icon="book-open"
				title="Search the library"
				detail="Always free, and works offline"
				onPress={() => router.navigate('/more/library')}
			/>
			{remaining === 0 && !isPlus && (
				<ActionRow
					icon="star"
					title="See Plus"
					detail={`${CHAT_LIMITS.plusMessages} messages a day`}
					onPress={() => router.navigate('/more/plan')}
				/>
			)}
		</List>
	);
}
