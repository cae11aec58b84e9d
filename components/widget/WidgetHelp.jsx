import { ActionRow, List, Row } from '@/components/ui/list';
import { Section } from '@/components/ui/section';
import { useWidgetOffer } from '@/hooks/widget/useWidget';

const STEPS = 'touch and hold an empty part of your home screen, choose Widgets, then Evenkeel.';

export default function WidgetHelp() {
	const offer = useWidgetOffer();
	const row = {
		icon: 'layout',
		tone: 'warm',
		detail: 'Log a hot flash or anxiety with one tap, without opening the app.',
	};
	return (
		<Section title="Widget" hint={offer ? `Or ${STEPS}` : `Only the Android app has it. There, ${STEPS}`}>
			<List>
				{offer ? (
					<ActionRow {...row} title="Add to your home screen" endIcon="plus" onPress={offer} />
				) : (
					<Row {...row} title="Home-screen widget" />
				)}
			</List>
		</Section>
	);
}
