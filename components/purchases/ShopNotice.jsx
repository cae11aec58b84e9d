import { Live } from '@/components/ui/live';
import { Failure, Notice } from '@/components/ui/notice';

const NOTICES = {
	granted: { icon: 'check', message: 'Thank you. Your purchase is ready to use.' },
	restored: { icon: 'check', message: 'Your purchases are restored.' },
	nothing: { message: 'We found no current purchase to restore.' },
	cancelled: { message: 'You cancelled, and nothing was charged.' },
	pending: {
		tone: 'warm',
		icon: 'clock',
		message:
			'The store is still waiting for your payment. Your purchase will arrive by itself once it clears.',
	},
	unconfirmed: {
		tone: 'warm',
		icon: 'clock',
		message:
			'Your purchase is safe. It will arrive as soon as we can confirm it, so there is no need to pay again.',
	},
	failed: {
		tone: 'error',
		message: 'The store could not take the payment. Check your payment details there, and try again.',
	},
};

export default function ShopNotice({ shop: { outcome, error } }) {
	if (!outcome) return <Failure error={error} />;
	if (outcome === 'failed') return <Notice {...NOTICES.failed} />;
	return (
		<Live role="status" message={NOTICES[outcome].message}>
			<Notice {...NOTICES[outcome]} />
		</Live>
	);
}
