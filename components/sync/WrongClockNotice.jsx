import { Notice } from '@/components/ui/notice';
import { useWrongClock } from '@/hooks/sync/useWrongClock';

const WRONG_CLOCK = 'Your phone’s date looks wrong';

const ADVICE = 'Correct it in the phone’s settings, so that what you log goes on the right day.';

/** Draws nothing while the date looks right. */
export default function WrongClockNotice({ isBrief }) {
	const fault = useWrongClock();
	return (
		fault && (
			<Notice tone="warm" icon="clock" title={WRONG_CLOCK} message={isBrief ? fault : `${fault} ${ADVICE}`} />
		)
	);
}
