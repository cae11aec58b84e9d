import { PRODUCTS } from './products.js';
import { FORMS, MEDICINE_CLASSES } from './vocabulary.js';

const FORM_WORDS = Object.entries({
	coil: /\b(coil|iu[ds])\b/,
	patch: /\bpatch/,
	pessary: /\b(pessar|insert|suppositor|vaginal tab)/,
	ring: /\bring\b/,
	cream: /\bcream/,
	spray: /\bspray/,
	injection: /\binject/,
	capsule: /\bcap(sule)?s?\b/,
	gel: /\b(gel|pumps?)\b/,
	tablet: /\b(tablet|pill)s?\b/,
});

const OESTROGEN = /\bo?estr(adiol|ogens?)\b/;
const PROGESTOGEN =
	/\b(\w*gesterone|progest([oa]gen|in)|noreth(ist|ind)e?rone|levonorgestrel|drospirenone)\b/;
const HORMONAL_COIL = /\b(hormon\w+ (coil|iud)|ius)\b/;
const NO_MEDICINE = /\b(plant|herbal|soya?|yam|anti|blockers?|free|non|copper)\b/;

/** A name in lower case, as words. "Evorel50" is two. */
export const wordsOf = (text) => text.toLowerCase().match(/[a-z]+|\d+/g) ?? [];

const BRANDS = PRODUCTS.map((product) => ({ product, words: wordsOf(product.name) }));

/** The products that some words name. "Evorel Conti" is not also Evorel. */
export function productsNamed(words) {
	const named = BRANDS.filter((brand) => brand.words.every((word) => words.includes(word)));
	const isPartOf = (brand, longer) =>
		longer.words.length > brand.words.length && longer.words.includes(brand.words[0]);
	return named
		.filter((brand) => !named.some((other) => isPartOf(brand, other)))
		.map(({ product }) => product);
}

function classOf(name, products, form) {
	const isNamed = (wanted) => products.some(({ medicineClass }) => medicineClass === wanted);
	const brandClass = products[0]?.medicineClass;
	const isLocal = /\bvagina/.test(name) || ['pessary', 'ring', 'cream'].includes(form) || isNamed('vaginal');
	const hasOestrogen = isNamed('oestrogen') || (OESTROGEN.test(name) && !isLocal);
	// Progesterone cream is not counted on to protect the womb.
	const hasProgestogen =
		isNamed('progestogen') || HORMONAL_COIL.test(name) || (PROGESTOGEN.test(name) && form !== 'cream');

	if (hasOestrogen || brandClass?.startsWith('combined') || /\b[hm][rh]t\b/.test(name)) {
		if (/\bconti/.test(name)) return 'combinedContinuous';
		if (/\b(sequi|sequential|cyclical)\b/.test(name)) return 'combinedSequential';
		if (brandClass?.startsWith('combined')) return brandClass;
		if ((hasOestrogen && hasProgestogen) || /\bcombined\b/.test(name)) return 'combined';
	}
	if (hasOestrogen) return 'oestrogen';
	if (hasProgestogen) return 'progestogen';
	return brandClass ?? (OESTROGEN.test(name) || /\bo?estriol\b/.test(name) ? 'vaginal' : undefined);
}

function recognise({ name, dose, kind }) {
	const words = wordsOf(name ?? '');
	const text = words.join(' ');
	const formIn = (said) => FORM_WORDS.find(([, pattern]) => pattern.test(said))?.[0];
	const saidForm = formIn(text) ?? formIn(wordsOf(dose ?? '').join(' '));
	const products = productsNamed(words);
	if (products.length === 0 && (kind === 'supplement' || NO_MEDICINE.test(text))) return { form: saidForm };

	const product = products[0] ?? PRODUCTS.findLast(({ ingredient }) => words.includes(ingredient));
	const dependsOnForm = product?.medicineClass === 'progestogen';
	const swallowedAs = ['tablet', 'capsule'].find((each) => each === product?.form);
	const form = products[0]?.form ?? saidForm ?? swallowedAs;
	return {
		medicineClass: classOf(text, products, form) ?? (dependsOnForm ? undefined : product?.medicineClass),
		form,
		ingredient: product?.ingredient,
		combinedDays: products[0]?.combinedDays,
	};
}

// Every dose on Today asks, and a form may go on changing the object that it asks about.
const recognised = new WeakMap();

function recogniseOnce(treatment) {
	const from = [treatment.name, treatment.dose, treatment.kind].join();
	if (recognised.get(treatment)?.from !== from) recognised.set(treatment, { from, ...recognise(treatment) });
	return recognised.get(treatment);
}

/**
 * What a treatment is: as she confirmed it, or else as its name says. Anything that is not known is undefined.
 * @returns {{ medicineClass?: string, form?: string, ingredient?: string, combinedDays?: { first: number, last: number } }}
 */
export function medicineOf(treatment) {
	const found = recogniseOnce(treatment);
	const stored = (field, words) => (Object.hasOwn(words, treatment[field]) ? treatment[field] : found[field]);
	const medicineClass = stored('medicineClass', MEDICINE_CLASSES);
	const isPack = medicineClass === 'combinedSequential';
	return {
		medicineClass,
		form: stored('form', FORMS),
		ingredient: found.ingredient,
		combinedDays: isPack ? (treatment.combinedDays ?? found.combinedDays) : undefined,
	};
}
