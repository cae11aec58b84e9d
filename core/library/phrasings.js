import bladder from './phrasings/bladder.js';
import body from './phrasings/body.js';
import bones from './phrasings/bones.js';
import breastCancer from './phrasings/breastCancer.js';
import everyday from './phrasings/everyday.js';
import flashes from './phrasings/flashes.js';
import heart from './phrasings/heart.js';
import hormones from './phrasings/hormones.js';
import hrtProducts from './phrasings/hrtProducts.js';
import intimate from './phrasings/intimate.js';
import operations from './phrasings/operations.js';
import otherTreatments from './phrasings/otherTreatments.js';
import periods from './phrasings/periods.js';
import remedies from './phrasings/remedies.js';
import screening from './phrasings/screening.js';
import skinAndHair from './phrasings/skinAndHair.js';
import sleepAndMind from './phrasings/sleepAndMind.js';
import stages from './phrasings/stages.js';
import wombAndOvaries from './phrasings/wombAndOvaries.js';
import wombTests from './phrasings/wombTests.js';

/** Other ways of asking an article's question, by its id. They are model-written, and the phone does not bundle them. */
export const PHRASINGS = {
	...bladder,
	...body,
	...bones,
	...breastCancer,
	...everyday,
	...flashes,
	...heart,
	...hormones,
	...hrtProducts,
	...intimate,
	...operations,
	...otherTreatments,
	...periods,
	...remedies,
	...screening,
	...skinAndHair,
	...sleepAndMind,
	...stages,
	...wombAndOvaries,
	...wombTests,
};
