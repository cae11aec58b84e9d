const SHORTHAND = new Map(
	Object.entries({
		im: 'i am',
		ive: 'i have',
		id: 'i would',
		its: 'it is',
		thats: 'that is',
		theres: 'there is',
		whats: 'what is',
		hows: 'how is',
		whos: 'who is',
		hes: 'he is',
		shes: 'she is',
		theyre: 'they are',
		theyd: 'they would',
		theyll: 'they will',
		theyve: 'they have',
		youre: 'you are',
		cannot: 'cant',
		wanna: 'want to',
		gonna: 'going to',
		dunno: 'dont know',
		idk: 'i dont know',
		u: 'you',
		ur: 'your',
		r: 'are',
		n: 'and',
		v: 'very',
		rly: 'really',
		w: 'with',
		abt: 'about',
		b4: 'before',
		bc: 'because',
		cos: 'because',
		coz: 'because',
		cuz: 'because',
		thru: 'through',
		rn: 'right now',
		tonite: 'tonight',
		nite: 'night',
		wat: 'what',
		wot: 'what',
		shud: 'should',
		versus: 'vs',
		yr: 'year',
		yrs: 'years',
		mth: 'month',
		mths: 'months',
		mos: 'months',
		wk: 'week',
		wks: 'weeks',
		hrs: 'hours',
		min: 'minutes',
		mins: 'minutes',
		appt: 'appointment',
		dr: 'doctor',
		doc: 'doctor',
		drs: 'doctors',
		gp: 'doctor',
		meno: 'menopause',
		oestrogen: 'estrogen',
		oestrogel: 'estrogel',
		oestradiol: 'estradiol',
		flush: 'flash',
		flushes: 'flashes',
	}),
);

/**
 * A message as lower-case words with single spaces. Sentences end in " ." or " ?", and clauses in " ;".
 * Pronouns are spelled out ("i am") and negatives joined ("cant"), so that rules need one form of each.
 */
export function plainWords(message) {
	return message
		.normalize('NFKD')
		.toLowerCase()
		.replace(/[\u0300-\u036f\u200b-\u200d'‘’`]/g, '')
		.replace(/\b(su|d|k)[1*!](c|e\b|ll)/g, '$1i$2')
		.replace(/[&+]/g, ' and ')
		.replace(/(\d)[.,](?=\d)/g, '$1')
		.replace(/(\d)(?=[a-z]{2})/g, '$1 ')
		.replace(/[,;:()–—]|\s-+\s|\.{2,}/g, ' ; ')
		.replace(/[.!\n]+/g, ' . ')
		.replace(/\?+/g, ' ? ')
		.replace(/[^a-z0-9.;?]+/g, ' ')
		.replace(/\w+/g, (word) => SHORTHAND.get(word) ?? word)
		.replace(
			/\b(throat|chest|heart|head|tummy|face|tongue|mouth|calf|stomach|belly|vision|speech|neck|pulse)s\b/g,
			'$1 is',
		)
		.replace(/\b(an|every|per|each|half|\d+) hr\b/g, '$1 hour')
		.replace(/\b(do|does|did|is|was|have|has|would|could|should|are) not\b/g, '$1nt')
		.replace(/\b(can not|unable to|not able to)\b/g, 'cant')
		.replace(/\bwill not\b/g, 'wont')
		.replace(/\bno ?one\b/g, 'nobody')
		.replace(/\b(any|my) (more|self)\b/g, '$1$2')
		.trim();
}
