import MiniSearch from 'minisearch';
import { capitalised } from '../words.js';
import { medicineOf, productsNamed, wordsOf } from './medicineOf.js';
import { PRODUCTS } from './products.js';
import { USUAL_RHYTHMS } from './usualRhythms.js';
import { FORMS } from './vocabulary.js';

const MOST_SUGGESTIONS = 4;

// Estradiol comes in many forms that act differently, so its name alone is not enough.
function plainNameOf({ ingredient, form, medicineClass }) {
	if (!/estr|testost|levonor/.test(ingredient) || ingredient === 'fulvestrant')
		return capitalised(ingredient);
	const formName = form === 'coil' ? 'coil' : FORMS[form].label.toLowerCase();
	const place = medicineClass === 'vaginal' && form !== 'pessary' ? 'vaginal ' : '';
	return capitalised(`${ingredient} ${place}${formName}`);
}

const BY_INGREDIENT = new Map(
	PRODUCTS.filter(({ ingredient }) => !ingredient.includes(' ')).map((product) => [
		plainNameOf(product),
		{ ...product, name: plainNameOf(product) },
	]),
);

/** Each brand, and each single ingredient in each of its forms. */
export const CATALOGUE = [...BY_INGREDIENT.values(), ...PRODUCTS];

const index = new MiniSearch({
	fields: ['name', 'ingredient', 'medicineClass', 'form'],
	tokenize: wordsOf,
	processTerm: (word) => (/^(\d+|mg|mcg)$/.test(word) ? null : word.replace(/^oe/, 'e')),
	searchOptions: { prefix: true, combineWith: 'AND', boost: { name: 4 } },
});
index.addAll(CATALOGUE.map((product, id) => ({ ...product, id })));

/** The medicines that she may be typing, by brand or ingredient, in either spelling and with a slip or two. */
export function suggestMedicines(typed) {
	const start = typed.trim().toLowerCase();
	if (start.length < 2) return [];
	const exact = index.search(typed).sort((a, b) => a.id - b.id);
	const found = exact.length > 0 || start.length < 6 ? exact : index.search(typed, { fuzzy: 0.2 });
	const startsSo = ({ name }) => name.toLowerCase().startsWith(start);
	return found
		.map(({ id }) => CATALOGUE[id])
		.sort((a, b) => startsSo(b) - startsSo(a))
		.slice(0, MOST_SUGGESTIONS);
}

/** The rhythms on which a medicine of some name is usually prescribed, as `{ label, routine }`. */
export function usualRhythmsOf(name, startDate) {
	const { medicineClass, form, ingredient } = medicineOf({ name });
	const isAlike = (product) =>
		product.medicineClass === medicineClass &&
		(!ingredient || product.ingredient === ingredient) &&
		// A name that gives no form is taken for something swallowed.
		(product.form === form || [form ?? 'tablet', product.form].every((each) => /tablet|capsule/.test(each)));
	const [brand] = productsNamed(wordsOf(name));
	const products = brand ? [brand] : PRODUCTS.filter(isAlike);
	return [...new Set(products.flatMap(({ rhythms }) => rhythms))].map((key) => {
		const [label, routineFrom] = USUAL_RHYTHMS[key];
		return { label, routine: routineFrom(startDate) };
	});
}
