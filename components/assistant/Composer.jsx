import { CHAT_LIMITS } from '@evenkeel/core/assistant/allowance';
import { router } from 'expo-router';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/icon-button';
import { Input } from '@/components/ui/input';
import { SwitchRow } from '@/components/ui/list';
import { Text } from '@/components/ui/text';
import { useTimeZone } from '@/hooks/useClock';
import { cn } from '@/lib/cn';
import { failureMessage } from '@/lib/failureMessage';
import { timeOfDay } from '@/lib/format';

const NEARLY_FULL = CHAT_LIMITS.messageLength - 200;
const ABOUT_ONE_LINE = 32;

function Status({ asking: { draft, isOnline, error, allowance } }) {
	const timeZone = useTimeZone();
	const { limit, remaining, resetsAt } = allowance;
	return (
		<View aria-live="polite" className="gap-1">
			{!isOnline && (
				<Text variant="label" className="text-notice-foreground">
					You are offline, so sending is paused. The library still works.
				</Text>
			)}
			{isOnline && error && <Text variant="error">{failureMessage(error)}</Text>}
			<View className="flex-row flex-wrap justify-between gap-x-3">
				<Text variant="caption">
					{remaining} of {limit} messages left today
					{remaining === 0 && `. Resets at ${timeOfDay(resetsAt, timeZone)}.`}
				</Text>
				{draft.length >= NEARLY_FULL && (
					<Text variant="caption">
						{draft.length} of {CHAT_LIMITS.messageLength} characters
					</Text>
				)}
			</View>
		</View>
	);
}

export default function Composer({ asking }) {
	const { draft, setDraft, usesHistory, setUsesHistory, allowance, canAsk, sendDraft } = asking;
	const isSpent = allowance.remaining === 0;
	const canSend = canAsk && draft.trim() !== '';
	return (
		<>
			<View className="-my-2.5 -ml-4 flex-row items-center">
				<View className="flex-1">
					<SwitchRow title="Use my history" checked={usesHistory} onChange={setUsesHistory} />
				</View>
				<IconButton
					icon="eye"
					label="See what is shared"
					size={22}
					onPress={() => router.navigate('/shared-history')}
				/>
			</View>
			<View className="flex-row items-end gap-2">
				<View className="flex-1">
					<Input
						aria-label="Your question"
						aria-disabled={isSpent}
						placeholder={isSpent ? 'No messages left today' : 'Ask about menopause'}
						multiline
						rows={draft.length > ABOUT_ONE_LINE || draft.includes('\n') ? 3 : 1}
						readOnly={isSpent}
						maxLength={CHAT_LIMITS.messageLength}
						value={draft}
						onChangeText={setDraft}
						className={cn('max-h-32 min-h-[48px]', isSpent && 'border-border bg-background')}
					/>
				</View>
				<IconButton
					icon="arrow-up"
					label="Send"
					color="primary-foreground"
					disabled={!canSend}
					onPress={sendDraft}
					className={cn('mb-0.5', canSend ? 'bg-primary' : 'bg-border')}
				/>
			</View>
			<Status asking={asking} />
		</>
	);
}
