import { subjectOf } from '@/lib/subjects';

/** The colour of what she felt in a finding. */
export function subjectToneOf({ kind, phase, bId }) {
	if (kind === 'cycle') return phase === 'progestogen' ? 'treatment' : 'period';
	return subjectOf(bId).tone;
}

/** Only a steady finding is named in colour. */
export const strengthToneOf = (finding) => (finding.strength === 'steady' ? subjectToneOf(finding) : 'other');
