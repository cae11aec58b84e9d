import StageFields from '@/components/profile/StageFields';
import { Screen } from '@/components/ui/screen';
import { useProfileChange, useUser } from '@/hooks/diary/useUser';

export default function AboutYouScreen() {
	const user = useUser();
	const changeProfile = useProfileChange();
	return (
		<Screen className="gap-5">
			<StageFields {...user} onChange={changeProfile} />
		</Screen>
	);
}
