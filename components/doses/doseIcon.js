import { isAtNight } from '@evenkeel/core/treatments/dueToday';
import { medicineOf } from '@evenkeel/core/treatments/medicineOf';

const FORM_ICONS = {
	patch: 'patch',
	gel: 'droplet',
	cream: 'droplet',
	spray: 'wind',
	ring: 'circle',
	coil: 'anchor',
	injection: 'crosshair',
};

/** The icon for a treatment, or for its dose at some `time`. */
export function doseIcon({ treatment, time }) {
	const { form, medicineClass } = medicineOf(treatment);
	if (FORM_ICONS[form]) return FORM_ICONS[form];
	if (isAtNight(time)) return 'moon';
	return treatment.kind === 'other' && !form && !medicineClass ? 'flag' : 'pill';
}
