import { View } from 'react-native';
import Reply from '@/components/assistant/Reply';
import Starters from '@/components/assistant/Starters';
import { Button } from '@/components/ui/button';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useConversation } from '@/hooks/assistant/useConversation';

function Question({ text, usedHistory }) {
	return (
		<View className="max-w-[85%] items-end gap-1 self-end">
			<View className="max-w-full rounded-xl bg-primary px-4 py-2.5">
				<Text selectable className="text-primary-foreground">
					{text}
				</Text>
			</View>
			{usedHistory && <Text variant="caption">Sent with your history</Text>}
		</View>
	);
}

function Message({ message, isLatest }) {
	return message.role === 'user' ? (
		<Question text={message.text} usedHistory={message.usedHistory} />
	) : (
		<Reply reply={message} isLatest={isLatest} />
	);
}

/** `onNewest` gets the layout of the newest exchange, so that a long answer can be read from its start. */
export default function Conversation({ asking, onNewest }) {
	const { messages, hasEarlier, showEarlier } = useConversation();
	if (!messages) return <Skeleton cards={2} />;

	const hasArrived = messages.some(({ id }) => id === asking.unanswered?.id);
	const { unanswered, safety } = hasArrived ? {} : asking;
	const isWaiting = Boolean(unanswered || safety);
	if (messages.length === 0 && !isWaiting) return <Starters asking={asking} />;

	const newest = isWaiting ? [] : messages.slice(-2);
	return (
		<>
			{hasEarlier && (
				<Button variant="ghost" onPress={showEarlier}>
					Show earlier messages
				</Button>
			)}
			{messages.slice(0, messages.length - newest.length).map((message) => (
				<Message key={message.id} message={message} />
			))}
			<View
				key={newest.at(-1)?.id ?? 'waiting'}
				onLayout={({ nativeEvent }) => onNewest(newest.at(-1)?.id ?? unanswered?.id, nativeEvent.layout)}
				className="gap-4"
			>
				{newest.map((message) => (
					<Message key={message.id} message={message} isLatest />
				))}
				{unanswered && <Question text={unanswered.message} usedHistory={Boolean(unanswered.summary)} />}
				{safety ? <Reply reply={safety} /> : unanswered && <Skeleton cards={1} />}
			</View>
		</>
	);
}
