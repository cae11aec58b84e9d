import { symptomChoices } from '@evenkeel/core/diary/symptoms';
import SymptomChooser from '@/components/profile/SymptomChooser';
import DiaryOnItsWay from '@/components/sync/DiaryOnItsWay';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useSymptomChange, useSymptomDefs } from '@/hooks/diary/useSymptomDefs';
import { useHasWholeDiary } from '@/hooks/sync/useHasWholeDiary';

export default function SymptomsScreen() {
	const symptoms = symptomChoices(useSymptomDefs());
	const changeSymptom = useSymptomChange();
	const hasWholeDiary = useHasWholeDiary();
	return (
		<Screen className="gap-5">
			<Text variant="muted">
				Ticked symptoms appear in your check-in. If you untick one, its history is kept.
			</Text>
			{!hasWholeDiary && <DiaryOnItsWay />}
			<SymptomChooser symptoms={symptoms} onChange={changeSymptom} />
		</Screen>
	);
}
