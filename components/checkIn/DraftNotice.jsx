import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';

export default function DraftNotice({ isEdit, onRestart }) {
	return (
		<Notice
			icon="edit-2"
			message={isEdit ? 'This shows changes that you have not saved.' : 'Your answers so far were kept.'}
		>
			<Button variant="ghost" size="small" className="-my-2 ml-4 self-start" onPress={onRestart}>
				{isEdit ? 'Go back to what I saved' : 'Start again'}
			</Button>
		</Notice>
	);
}
