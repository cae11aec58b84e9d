import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { dayWithYear } from '@/lib/format';

const URGENT = 'Get urgent help if you soak a pad every hour or feel faint.';

const ADVICE = {
	after_menopause: 'It is usually nothing serious, but it should always be checked, even a little spotting.',
	after_hysterectomy: 'A little is common in the first weeks, but your doctor should always hear about it.',
	after_periods_stopped:
		'If your last period was a year or more before it, it should be checked. It is usually nothing serious.',
	after_12_months: 'If you had no period in that time, it should be checked. It is usually nothing serious.',
	on_tamoxifen:
		'Please check with your doctor soon, even about a little spotting. Do not change your medicine before you do.',
	on_hrt: 'It is usually nothing serious, but please book an appointment now to have it checked.',
	repeated_heavy: `Heavy bleeding is worth checking, and can be treated. ${URGENT}`,
	heavy_on_hrt: `Please book an appointment now. ${URGENT}`,
	prolonged: 'Bleeding that goes on this long should be checked. Please book an appointment now.',
};

const WHILE_HRT_SETTLES =
	'This is common in the first months after starting or changing HRT, and is still worth telling your doctor. Book now if it gets heavy or keeps coming.';

// These findings count days, so no one date belongs after them.
const UNDATED = ['repeated_heavy', 'prolonged'];

export default function ConcernCard({ concerns, children }) {
	const isToMention = concerns.every(({ level }) => level === 'mention');
	return (
		<Notice tone="warm" icon="droplet" title={isToMention ? 'Check with your doctor' : 'Please see a doctor'}>
			{concerns.map(({ kind, level, finding, date }) => (
				<Text key={kind}>
					{finding}
					{UNDATED.includes(kind) ? '' : `, on ${dayWithYear(date)}`}.{' '}
					{level === 'mention' ? WHILE_HRT_SETTLES : ADVICE[kind]}
				</Text>
			))}
			{children}
		</Notice>
	);
}
