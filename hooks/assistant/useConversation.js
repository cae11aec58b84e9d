import { addDays } from '@evenkeel/core/dates';
import { useState } from 'react';
import { useRecords } from '@/hooks/diary/useRecords';
import { useToday } from '@/hooks/useClock';

const RECENT_DAYS = 30;
const PAGE = 12;

/** Her latest messages, oldest first. Those over a month old show only when she asks for them. */
export function useConversation() {
	const recent = addDays(useToday(), -RECENT_DAYS);
	const [count, setCount] = useState(PAGE);
	const loaded = useRecords('chatMessages', { last: count + 1 });
	const messages = loaded?.slice(-count).filter(({ date }) => count > PAGE || date >= recent);
	return {
		messages,
		hasEarlier: loaded?.length > messages?.length,
		showEarlier: () => setCount(count + PAGE),
	};
}
