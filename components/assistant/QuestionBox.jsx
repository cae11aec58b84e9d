import { CHAT_LIMITS } from '@evenkeel/core/assistant/allowance';
import { View } from '@/components/ui/elements';
import { IconButton } from '@/components/ui/icon-button';
import { Input } from '@/components/ui/input';
import { cn } from '@/lib/cn';

// The box holds more than can be sent, so that a paste keeps its end, where her question usually is.
const LONGEST_DRAFT = 10 * CHAT_LIMITS.messageLength;

function placeholderFor({ isSpent, isOnline, isCramped }) {
	if (isSpent) return isCramped ? 'None left' : 'No messages left today';
	if (!isCramped) return 'Ask about menopause';
	return isOnline ? 'Ask here' : 'Offline';
}

/** It grows with her question: by itself on a phone, and through `field-sizing` in a browser. A safety reply needs the room more. */
export default function QuestionBox({ asking, isCramped }) {
	const { draft, setDraft, isOnline, allowance, canAsk, isTooLong, sendDraft, safety } = asking;
	const isSpent = allowance.remaining === 0;
	const canSend = canAsk && draft.trim() !== '' && !isTooLong;
	return (
		<View className="flex-row items-end gap-2">
			<View className="flex-1">
				<Input
					aria-label="Your question"
					aria-disabled={isSpent}
					placeholder={placeholderFor({ isSpent, isOnline, isCramped })}
					multiline
					readOnly={isSpent}
					maxLength={LONGEST_DRAFT}
					value={draft}
					onChangeText={setDraft}
					className={cn(
						'min-h-[48px] web:[field-sizing:content]',
						safety ? 'max-h-[72px]' : 'max-h-32',
						isSpent && 'border-border bg-background',
					)}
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
	);
}
