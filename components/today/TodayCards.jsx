import { arrangeCards, inOrder, isUnderQuickLog } from '@evenkeel/core/today/arrangeCards';
import { useCallback, useState } from 'react';
import { CARDS } from '@/components/today/cards';
import { Button } from '@/components/ui/button';
import { DrawnLater } from '@/components/ui/drawn-later';
import { useCheckIn } from '@/hooks/diary/useDay';

export default function TodayCards({ today }) {
	const moment = { hasCheckedIn: Boolean(useCheckIn(today)) };
	const [presence, setPresence] = useState({});
	const [unfoldedOn, setUnfoldedOn] = useState(null);
	const onPresence = useCallback((id, isPresent) => {
		setPresence((known) => (Boolean(known[id]) === isPresent ? known : { ...known, [id]: isPresent }));
	}, []);

	const { waiting } = arrangeCards(
		CARDS.filter(({ id }) => presence[id]),
		moment,
	);
	const isUnfolded = unfoldedOn === today;
	const waits = ({ id }) => waiting.includes(id);
	// The waiting cards unfold at the foot, where she asked for them.
	const slots = inOrder(CARDS, moment).sort((a, b) => waits(a) - waits(b));
	const draw = (card) => (
		<card.Slot key={card.id} today={today} isShown={isUnfolded || !waits(card)} onPresence={onPresence} />
	);

	return (
		<>
			{slots.filter((card) => !isUnderQuickLog(card)).map(draw)}
			<DrawnLater>{slots.filter(isUnderQuickLog).map(draw)}</DrawnLater>
			{waiting.length > 0 && !isUnfolded && (
				<Button variant="ghost" size="small" icon="chevron-down" onPress={() => setUnfoldedOn(today)}>
					Show {waiting.length} more
				</Button>
			)}
		</>
	);
}
