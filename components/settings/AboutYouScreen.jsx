import { MEDICAL_CONTEXT } from '@evenkeel/core/diary/vocabulary';
import StageFields from '@/components/profile/StageFields';
import { ChipToggles } from '@/components/ui/chip';
import { Field } from '@/components/ui/field';
import { Screen } from '@/components/ui/screen';
import { useProfileChange, useUser } from '@/hooks/diary/useUser';
import { optionsOf } from '@/lib/options';

const CONTEXT_OPTIONS = optionsOf(MEDICAL_CONTEXT);

export default function AboutYouScreen() {
	const user = useUser();
	const changeProfile = useProfileChange();
	return (
		<Screen className="gap-5">
			<StageFields {...user} onChange={changeProfile} />
			<Field
				label="Medical context"
				hint="Optional. These change what a doctor can offer, so any that you choose go on your report."
			>
				<ChipToggles
					label="Medical context"
					options={CONTEXT_OPTIONS}
					values={user.medicalContext}
					onChange={(medicalContext) => changeProfile({ medicalContext })}
				/>
			</Field>
		</Screen>
	);
}
