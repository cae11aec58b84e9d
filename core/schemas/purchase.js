import * as z from 'zod';
import { PRODUCTS } from '../diary/plan.js';
import { choiceField, textField } from './fields.js';

// Apple's token carries three certificates, and is about a quarter of this.
const TOKEN_LENGTH = 20_000;

export const purchaseClaimSchema = z.object({
	product: choiceField('The product', PRODUCTS),
	storeToken: textField('A store token', TOKEN_LENGTH).min(1, 'A store token is needed.'),
});
