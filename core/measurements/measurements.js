import { toTenths } from '../numbers.js';

export const WEIGHT_UNITS = { kg: 'Kilograms', lb: 'Pounds', st: 'Stones' };

const POUND_KG = 0.45359237;
const STONE_POUNDS = 14;

/** Either number is enough. */
export const VERY_HIGH_PRESSURE = {
	systolic: 180,
	diastolic: 120,
	source: {
		publisher: 'National Heart, Lung, and Blood Institute',
		title: 'High blood pressure symptoms',
		url: 'https://www.nhlbi.nih.gov/health/high-blood-pressure/symptoms',
	},
};

export const isVeryHigh = ({ systolic, diastolic }) =>
	systolic >= VERY_HIGH_PRESSURE.systolic || diastolic >= VERY_HIGH_PRESSURE.diastolic;

export const usualWeightUnit = (region) => ({ US: 'lb', CA: 'lb', GB: 'st', IE: 'st' })[region] ?? 'kg';

/** Kilograms from an `amount` of a unit. Stones take their odd `pounds` too. */
export function toKilograms({ amount, pounds }, unit) {
	if (unit === 'kg') return amount;
	return POUND_KG * (unit === 'st' ? amount * STONE_POUNDS + (pounds ?? 0) : amount);
}

function fromKilograms(kilograms, unit) {
	const pounds = toTenths(kilograms / POUND_KG);
	if (unit === 'st')
		return { amount: Math.floor(pounds / STONE_POUNDS), pounds: toTenths(pounds % STONE_POUNDS) };
	return { amount: unit === 'lb' ? pounds : toTenths(kilograms), pounds: null };
}

/** "68.5 kg", "151 lb" or "10 st 11 lb", in the unit that she gave it in. */
export function weightInWords({ weightKg, weightUnit }) {
	const { amount, pounds } = fromKilograms(weightKg, weightUnit);
	return weightUnit === 'st' ? `${amount} st ${pounds} lb` : `${amount} ${weightUnit === 'lb' ? 'lb' : 'kg'}`;
}

export const hasPressure = ({ systolic, diastolic }) => Boolean(systolic && diastolic);

export const pressureInWords = ({ systolic, diastolic }) => `${systolic}/${diastolic} mmHg`;

const takenAt = ({ date, enteredAt }) => `${date} ${enteredAt ?? ''}`;

export const latestFirst = (measurements) =>
	[...measurements].sort((a, b) => takenAt(b).localeCompare(takenAt(a)));
