const STRENGTHS = ['little or none', 'mild', 'moderate', 'severe'];

/** A chart's column in words: a count, or else a mean severity. */
export function columnInWords({ value }, { isCount }) {
	if (value === null) return 'not recorded';
	if (!isCount) return STRENGTHS[Math.round(value)];
	return value > 0 && value < 0.5 ? '<1' : String(Math.round(value));
}
