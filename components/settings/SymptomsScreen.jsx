import { symptomChoices } from '@evenkeel/core/diary/symptoms';
import SymptomChooser from '@/components/profile/SymptomChooser';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useSymptomChange, useSymptomDefs } from '@/hooks/diary/useSymptomDefs';

export default function SymptomsScreen() {
	const symptoms = symptomChoices(useSymptomDefs());
	const changeSymptom = useSymptomChange();
	return (
		<Screen className="gap-5">
			<Text variant="muted">
				The ticked ones appear in your check-in. A symptom that you switch off keeps its history.
			</Text>
			<SymptomChooser symptoms={symptoms} onChange={changeSymptom} />
		</Screen>
	);
}
