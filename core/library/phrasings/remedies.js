export default {
	ashwagandha: [
		'is ashwagandha safe',
		'ashwagandha for menopause anxiety',
		'can I take ashwagandha with HRT',
		'do adaptogens work',
		'ashwagandha and the liver',
		'supplement to lower cortisol',
	],
	'evening-primrose': [
		'is evening primrose oil any good for flushes',
		'does vitamin E help hot flashes',
		'dong quai for menopause',
		'should I try ginseng',
		'Chinese herbal medicine for sweats',
		'starflower oil',
	],
	'wild-yam': [
		'is yam cream natural progesterone',
		'wild yam for hot flashes',
		'over the counter progesterone cream',
		'saw wild yam cream on TikTok',
		'can I swap Utrogestan for yam cream',
		'do hormone balancing creams work',
	],
	'b-vitamins': [
		'will B12 give me more energy',
		'should I take a B complex',
		'is B6 good for menopause',
		'my B12 is low',
		'do I need a multivitamin',
		'biotin for hair and nails',
	],
};
