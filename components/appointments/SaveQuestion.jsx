import { Button } from '@/components/ui/button';
import { openQuestion } from '@/lib/appointmentRoutes';
import { inHerEnglish } from '@/services/english';

/** Offers to keep `text` for her next appointment. She can reword it first. */
export default function SaveQuestion({ text }) {
	return (
		<Button
			variant="secondary"
			size="small"
			icon="bookmark"
			onPress={() => openQuestion({ text: inHerEnglish(text) })}
		>
			Keep for my appointment
		</Button>
	);
}
