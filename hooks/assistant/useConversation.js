import { addDays } from '@evenkeel/core/dates';
import { useState } from 'react';
import { useDiskQuery } from '@/hooks/diary/useDiskQuery';
import { useRecords } from '@/hooks/diary/useRecords';
import { useToday } from '@/hooks/useClock';

const RECENT_DAYS = 30;
const PAGE = 12;

/** Her latest messages, oldest first. Months before the last are read only when she asks for them. */
export function useConversation() {
	const today = useToday();
	const { data: firstMonth } = useDiskQuery(['firstChatMonth'], (diary) => diary.firstMonth('chatMessages'));
	const earliest = firstMonth ? `${firstMonth}-01` : today;
	const [pages, setPages] = useState(1);
	const recent = addDays(today, -RECENT_DAYS);
	const from = pages > 1 && earliest < recent ? earliest : recent;
	// The server dates a message by her stored zone, which after a flight can be a day ahead.
	const all = useRecords('chatMessages', { from, to: addDays(today, 1) });

	return {
		messages: all?.slice(-pages * PAGE),
		hasEarlier: all?.length > pages * PAGE || from > earliest,
		showEarlier: () => setPages(pages + 1),
	};
}
