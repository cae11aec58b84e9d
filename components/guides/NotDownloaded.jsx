import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';

/** For a browser that went offline before it had kept the guides and lessons. */
export default function NotDownloaded({ content }) {
	return (
		<EmptyState
			icon="cloud-off"
			title="This has not finished downloading"
			message="Check your connection and try again."
		>
			<Button busy={content.isFetching} onPress={() => content.refetch()}>
				Try again
			</Button>
		</EmptyState>
	);
}
