import { CHAT_LIMITS } from '@evenkeel/core/assistant/allowance';
import { View } from '@/components/ui/elements';
import { Live } from '@/components/ui/live';
import { Text } from '@/components/ui/text';
import { useTimeZone } from '@/hooks/useClock';
import { failureMessage } from '@/lib/failureMessage';
import { timeOfDay } from '@/lib/format';

const NEARLY_FULL = CHAT_LIMITS.messageLength - 200;
const TOO_LONG = 'That is too long to send. Shorten it, and keep what is happening now.';
const OFFLINE = 'You are offline. Connect to send.';

export default function AskStatus({ asking: { draft, isOnline, isTooLong, error, allowance } }) {
	const timeZone = useTimeZone();
	const { limit, remaining, resetsAt } = allowance;
	return (
		<Live message={isOnline ? null : OFFLINE} className="gap-1">
			{!isOnline && (
				<Text variant="label" className="text-notice-foreground">
					{OFFLINE}
				</Text>
			)}
			{isOnline && error && <Text variant="error">{failureMessage(error)}</Text>}
			{isTooLong && <Text variant="error">{TOO_LONG}</Text>}
			<View className="flex-row flex-wrap justify-between gap-x-3">
				<Text variant="caption" className="max-w-full">
					{remaining} of {limit} messages left today
					{remaining === 0 && `. Resets at ${timeOfDay(resetsAt, timeZone)}.`}
				</Text>
				{draft.length >= NEARLY_FULL && (
					<Text variant="caption">
						{draft.length} of {CHAT_LIMITS.messageLength} characters
					</Text>
				)}
			</View>
		</Live>
	);
}
