import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { failureMessage } from '@/lib/failureMessage';

export default function TroubleScreen({ error, retry }) {
	return (
		<Screen edges={['top', 'bottom']} className="justify-center">
			<EmptyState icon="alert-circle" title="Evenkeel could not open this" message={failureMessage(error)}>
				<Button onPress={retry}>Try again</Button>
			</EmptyState>
		</Screen>
	);
}
