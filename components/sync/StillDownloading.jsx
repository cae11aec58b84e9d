import { Notice } from '@/components/ui/notice';
import { useHasWholeDiary } from '@/hooks/transfer/useHasWholeDiary';

/** Shown on a new phone until her whole diary has arrived. `message` says what that means on this screen. */
export default function StillDownloading({ message }) {
	if (useHasWholeDiary()) return null;
	return (
		<Notice tone="warm" icon="download-cloud" title="Your diary is still downloading" message={message} />
	);
}
