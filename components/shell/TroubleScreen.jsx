import RepairOffer from '@/components/sync/RepairOffer';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { failureMessage } from '@/lib/failureMessage';

const HEADINGS = {
	damaged: { icon: 'tool', title: 'Your diary needs a repair' },
	too_new: { icon: 'download', title: 'Evenkeel needs an update' },
};
const ANY_OTHER = { icon: 'alert-circle', title: 'Evenkeel could not open this' };

export default function TroubleScreen({ error, retry }) {
	const isDamaged = error.code === 'damaged';
	return (
		<Screen edges={['top', 'bottom']} className="justify-center">
			<EmptyState {...(HEADINGS[error.code] ?? ANY_OTHER)} message={failureMessage(error)}>
				{isDamaged && <RepairOffer onRepaired={retry} />}
				<Button variant={isDamaged ? 'ghost' : 'primary'} onPress={retry}>
					Try again
				</Button>
			</EmptyState>
		</Screen>
	);
}
