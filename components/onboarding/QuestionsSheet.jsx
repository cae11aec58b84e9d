import { router } from 'expo-router';
import AnswersForYou from '@/components/library/AnswersForYou';
import BirthYearField from '@/components/profile/BirthYearField';
import GoalField from '@/components/profile/GoalField';
import MedicalContextField from '@/components/settings/MedicalContextField';
import TreatmentRows from '@/components/treatments/TreatmentRows';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { ActionRow, List } from '@/components/ui/list';
import { Sheet } from '@/components/ui/sheet';
import { Banner } from '@/components/ui/tile';
import { useQuestionsOffer } from '@/hooks/onboarding/useWelcomeCards';
import { goBack } from '@/lib/goBack';
import { openTreatment } from '@/lib/treatmentRoutes';

/** The questions that would have made onboarding long. Each answer is saved as she gives it. */
export default function QuestionsSheet() {
	const offer = useQuestionsOffer();

	function finish() {
		if (offer) offer.dismiss();
		goBack();
	}

	return (
		<Sheet title="Make it yours" footer={<Button onPress={finish}>Done</Button>}>
			<Banner title="Answer any, or none" detail="You can change these later, in Settings." />
			<GoalField />
			<BirthYearField />
			<Field label="What you take" hint="Today shows what is due, and Treatments shows whether it helps.">
				<TreatmentRows onOpen={openTreatment} />
			</Field>
			<MedicalContextField />
			<List>
				<ActionRow
					icon="download"
					title="Bring your history"
					detail="From another app or a spreadsheet"
					onPress={() => router.dismissTo('/more/import')}
				/>
			</List>
			<AnswersForYou />
		</Sheet>
	);
}
