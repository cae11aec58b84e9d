import { addDays } from '@evenkeel/core/dates';
import { useState } from 'react';
import { useRecords } from '@/hooks/diary/useRecords';
import { useUser } from '@/hooks/diary/useUser';
import { useToday } from '@/hooks/useClock';

const RECENT_DAYS = 30;
const PAGE = 12;

/** Her latest messages, oldest first. Months before the last are read only when she asks for them. */
export function useConversation() {
	const today = useToday();
	const joinedOn = addDays(useUser().createdAt.slice(0, 10), -1);
	const [pages, setPages] = useState(1);
	const recent = addDays(today, -RECENT_DAYS);
	const from = pages > 1 && joinedOn < recent ? joinedOn : recent;
	// The server dates a message by her stored zone, which after a flight can be a day ahead.
	const all = useRecords('chatMessages', { from, to: addDays(today, 1) });

	return {
		messages: all?.slice(-pages * PAGE),
		hasEarlier: all?.length > pages * PAGE || (all?.length > 0 && from > joinedOn),
		showEarlier: () => setPages(pages + 1),
	};
}
