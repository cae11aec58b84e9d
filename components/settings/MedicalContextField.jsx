import { hasHadHysterectomy } from '@evenkeel/core/bleeding/datedFacts';
import { MEDICAL_CONTEXT } from '@evenkeel/core/diary/vocabulary';
import HysterectomyDateField from '@/components/bleeding/HysterectomyDateField';
import { ChipToggles } from '@/components/ui/chip';
import { View } from '@/components/ui/elements';
import { Field } from '@/components/ui/field';
import { useProfileChange, useUser } from '@/hooks/diary/useUser';
import { optionsOf } from '@/lib/options';

// Operations have a row of their own, so that the question about one appears right under it.
const { hysterectomy, ovariesRemoved, ...others } = MEDICAL_CONTEXT;
const OPERATIONS = optionsOf({ hysterectomy, ovariesRemoved });
const OTHERS = optionsOf(others);

export default function MedicalContextField() {
	const user = useUser();
	const changeProfile = useProfileChange();
	const answer = {
		values: user.medicalContext,
		onChange: (medicalContext) => changeProfile({ medicalContext }),
	};
	return (
		<Field
			label="Medical context"
			hint="Tick any that apply to you. They change what a doctor can offer, so they go on your report."
		>
			<ChipToggles label="Operations" options={OPERATIONS} {...answer} />
			{hasHadHysterectomy(user) && (
				<View className="py-2">
					<HysterectomyDateField />
				</View>
			)}
			<ChipToggles label="Medical context" options={OTHERS} {...answer} />
		</Field>
	);
}
