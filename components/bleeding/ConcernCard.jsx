import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { dayWithYear } from '@/lib/format';

const ADVICE = {
	after_menopause: 'It is usually nothing serious, but it should always be checked, even a little spotting.',
	after_12_months:
		'If you had no bleeding in that time, it should be checked. It is usually nothing serious.',
	repeated_heavy:
		'Heavy bleeding is worth checking, and can be treated. Get urgent help if you soak a pad every hour or feel faint.',
};

export default function ConcernCard({ concerns, children }) {
	return (
		<Notice tone="warm" icon="droplet" title="Please see a doctor">
			{concerns.map(({ kind, finding, date }) => (
				<Text key={kind}>
					{finding}
					{kind === 'repeated_heavy' ? '' : `, on ${dayWithYear(date)}`}. {ADVICE[kind]}
				</Text>
			))}
			{children}
		</Notice>
	);
}
