import StageFields from '@/components/profile/StageFields';
import MedicalContextField from '@/components/settings/MedicalContextField';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useProfileChange, useUser } from '@/hooks/diary/useUser';

export default function AboutYouScreen() {
	const user = useUser();
	const changeProfile = useProfileChange();
	return (
		<Screen className="gap-5">
			<Text variant="muted">Choose what fits you now. Changes are saved as you go.</Text>
			<StageFields {...user} onChange={changeProfile} />
			<MedicalContextField />
		</Screen>
	);
}
