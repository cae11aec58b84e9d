import { symptomChoices } from '@evenkeel/core/diary/symptoms';
import { useRef } from 'react';
import SymptomChooser from '@/components/profile/SymptomChooser';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useSymptomChange, useSymptomDefs } from '@/hooks/diary/useSymptomDefs';
import { useClosing } from '@/hooks/useClosing';

/** Her symptom list, over a check-in, for the day when something new turns up. */
export default function SymptomsSheet() {
	const symptoms = symptomChoices(useSymptomDefs());
	const changeSymptom = useSymptomChange();
	const chooser = useRef(null);
	const { close } = useClosing();
	return (
		<Sheet title="Your symptoms" footer={<Button onPress={() => chooser.current.finish(close)}>Done</Button>}>
			<Text variant="muted">The ticked ones appear in your check-in.</Text>
			<SymptomChooser ref={chooser} symptoms={symptoms} onChange={changeSymptom} />
		</Sheet>
	);
}
