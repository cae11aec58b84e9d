import { isUrgent } from '@evenkeel/core/assistant/allowance';
import { asTyped } from '@evenkeel/core/english';
import SaveQuestion from '@/components/appointments/SaveQuestion';
import OtherWays from '@/components/assistant/OtherWays';
import QuestionList from '@/components/assistant/QuestionList';
import Reply from '@/components/assistant/Reply';
import WordingOffer from '@/components/assistant/WordingOffer';
import { Button } from '@/components/ui/button';
import { MeasuredView, View } from '@/components/ui/elements';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { Banner } from '@/components/ui/tile';
import { useConversation } from '@/hooks/assistant/useConversation';
import { useToday } from '@/hooks/useClock';
import { longDay } from '@/lib/format';

const STARTERS = ['What helps with night sweats?', 'Is HRT safe?', 'Is brain fog normal?'];

function Starters({ asking }) {
	const ofSleep = asking.usesHistory ? 'How have I been sleeping?' : 'How can I sleep better?';
	return <QuestionList questions={[...STARTERS, ofSleep]} asking={asking} />;
}

function Question({ text, usedHistory }) {
	return (
		<View className="max-w-[85%] items-end gap-1 self-end">
			<View className="max-w-full rounded-xl bg-primary px-4 py-2.5">
				<Text selectable className="text-primary-foreground">
					{asTyped(text)}
				</Text>
			</View>
			{usedHistory && <Text variant="caption">Sent with your history</Text>}
		</View>
	);
}

function Message({ message, before, asking }) {
	const today = useToday();
	return (
		<>
			{message.date !== (before?.date ?? today) && (
				<Text variant="label" className="text-center">
					{message.date === today ? 'Today' : longDay(message.date)}
				</Text>
			)}
			{message.role === 'user' ? (
				<Question text={message.text} usedHistory={message.usedHistory} />
			) : (
				<Reply reply={message} question={before?.text} asking={asking} />
			)}
			{asking && message.role !== 'user' && before && !isUrgent(message) && (
				<SaveQuestion text={asTyped(before.text)} />
			)}
		</>
	);
}

function Opening({ children }) {
	return (
		<>
			<Banner
				art="lighthouse"
				title="What is on your mind?"
				detail="Ask in your own words. Answers come from published guidance, with their sources."
			/>
			{children}
		</>
	);
}

/** `onNewest` gets the layout of the newest exchange, so that a long answer can be read from its start. */
export default function Conversation({ asking, onNewest }) {
	const { messages, hasEarlier, showEarlier } = useConversation();
	if (!messages) return <Skeleton cards={2} />;

	const hasArrived = messages.some(({ id }) => id === asking.unanswered?.id);
	const { unanswered, safety } = hasArrived ? {} : asking;
	const isWaiting = Boolean(unanswered || safety);
	const { isOnline, allowance } = asking;
	const otherWays = (!isOnline || allowance.remaining === 0) && <OtherWays allowance={allowance} />;
	const earlier = hasEarlier && (
		<Button variant="ghost" onPress={showEarlier}>
			Show earlier messages
		</Button>
	);
	if (messages.length === 0 && !isWaiting)
		return (
			<Opening>
				{otherWays || <Starters asking={asking} />}
				{earlier}
			</Opening>
		);

	const newestFrom = isWaiting ? messages.length : Math.max(0, messages.length - 2);
	const newestId = isWaiting ? (unanswered?.id ?? 'typing') : messages.at(-1).id;
	const shown = messages.map((message, index) => (
		<Message
			key={message.id}
			message={message}
			before={messages[index - 1]}
			asking={index >= newestFrom ? asking : undefined}
		/>
	));
	return (
		<>
			{earlier}
			{shown.slice(0, newestFrom)}
			<MeasuredView
				key={newestId}
				onLayout={({ nativeEvent }) => onNewest(newestId, nativeEvent.layout)}
				className="gap-4"
			>
				{shown.slice(newestFrom)}
				{unanswered && <Question text={unanswered.message} usedHistory={Boolean(unanswered.summary)} />}
				{safety ? <Reply reply={safety} /> : unanswered && <Skeleton cards={1} />}
			</MeasuredView>
			<WordingOffer />
			{otherWays}
		</>
	);
}
