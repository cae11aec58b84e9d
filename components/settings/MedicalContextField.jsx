import { hasHadHysterectomy } from '@evenkeel/core/bleeding/datedFacts';
import { MEDICAL_CONTEXT } from '@evenkeel/core/diary/vocabulary';
import HysterectomyDateField from '@/components/bleeding/HysterectomyDateField';
import { ChipToggles } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { useProfileChange, useUser } from '@/hooks/diary/useUser';
import { optionsOf } from '@/lib/options';

// Hysterectomy comes last, so that its question appears right under it.
const { hysterectomy, ...others } = MEDICAL_CONTEXT;
const OPTIONS = optionsOf({ ...others, hysterectomy });

export default function MedicalContextField() {
	const user = useUser();
	const changeProfile = useProfileChange();
	return (
		<>
			<Field
				label="Medical context"
				hint="Tick any that apply to you. They change what a doctor can offer, so they go on your report."
			>
				<ChipToggles
					label="Medical context"
					options={OPTIONS}
					values={user.medicalContext}
					onChange={(medicalContext) => changeProfile({ medicalContext })}
				/>
			</Field>
			{hasHadHysterectomy(user) && <HysterectomyDateField />}
		</>
	);
}
