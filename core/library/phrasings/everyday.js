export default {
	protein: [
		'how much protein in menopause',
		'should I drink protein shakes',
		'best foods to keep muscle',
		'is a high protein diet good at 55',
		'protein for vegetarians in midlife',
		'everyone says eat more protein',
	],
};
