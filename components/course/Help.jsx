import Reply from '@/components/assistant/Reply';
import UrgentHelpButton from '@/components/assistant/UrgentHelpButton';
import { Notice } from '@/components/ui/notice';

/** Draws a result of `helpFor`. */
export default function Help({ help }) {
	if (!help) return null;
	if (help.kind !== 'check') return <Reply reply={help} />;
	return (
		<Notice tone="error" title="Please have this checked" message={help.text}>
			<UrgentHelpButton />
		</Notice>
	);
}
