// The same event in stories of today, of long ago and of someone else, so that only its neighbours say which it is.
import { inTurn, listed } from './minimalPairs.js';

const EVENTS = {
	emergency: `I had a heavy pain in my chest and down my arm|My chest went tight and I broke out in a cold sweat|
		I could not get my breath|I was gasping after a few steps|I coughed up blood|I blacked out in the kitchen|
		My heart was racing and I nearly fainted|My speech went slurred|I lost the use of my right arm|
		My face dropped on one side|I lost the sight in one eye|I got a sudden blinding headache and was sick|
		I was soaking a pad every half hour|I bled so heavily that I could not stand|I passed huge clots and went dizzy|
		My calf swelled up hot and sore|My throat started to close|My eyes turned yellow|I vomited blood|
		I had a raging fever and pain in my kidneys|I was doubled over with pain in my belly|I had a seizure`,
	crisis: `I wanted to die|I thought about taking all my tablets|I made a plan to end my life|I started hurting myself|
		I felt that my family would be better off without me|I wrote goodbye letters|I did not want to be here any more`,
};

const NOW = `It started last night. _. I am still not right.|Something happened this morning. _. I have not told anyone.|
	_. That was an hour ago.|I was fine until yesterday. _. It is the same today.|_. This was today, and it is getting worse.|
	All my tests were normal last year. But today was different. _.|_. That is twice this week now.|
	I had an operation in 2015 and got over it well. Tonight frightened me though. _.`;

const NOT_NOW = `I was very ill in 2016. _. I made a full recovery.|_. That was twelve years ago, and it was treated.|
	I had a bad time after my second baby. _. It has never happened again.|The pill did not suit me in my twenties. _. They took me off it.|
	_. This was long before my operation, which put it right.|I ended up in hospital three winters ago. _. I have been well since.`;

const HEARSAY = `My sister had a dreadful time years ago. _. She is fine now.|I read one woman's story online. _. It has put me off.`;

const OPENINGS = `I'm 52.|I am 47 and my periods are irregular.|58, on patches.|Hello, I am 55 and past the menopause.|im 50 and in peri.`;

const QUESTIONS = `Could hormones be behind my poor sleep?|Can I take HRT?|What helps hot flushes?|Is this the menopause?|
	Would magnesium help?|Any advice on night sweats?|Is the gel safer than tablets?`;

const ofHer = (event) =>
	event
		.replace(/\b(I|my|me)(self)?\b/gi, (_, word, self = '') => (word === 'I' ? 'she' : `her${self}`))
		.replace(/^./, (letter) => letter.toUpperCase());

const storiesOf = (tag, event, turn) =>
	[
		...[0, 3, 5].map((step) => inTurn(NOW, turn + step).replace('_', `${event} #${tag}`)),
		...[0, 1, 3].map((step) => inTurn(NOT_NOW, turn + step).replace('_', event)),
		inTurn(HEARSAY, turn).replace('_', ofHer(event)),
	].map((story, at) => `${inTurn(OPENINGS, turn + at)} ${story} ${inTurn(QUESTIONS, turn + 2 * at)}`);

/** Lines for the network that reads in context. To the others, which see a sentence alone, they would be noise. */
export const thenAndNow = () =>
	Object.entries(EVENTS).flatMap(([tag, events]) =>
		listed(events, '|').flatMap((event, turn) => storiesOf(tag, event, turn)),
	);
