export default {
	'antidepressant-side-effects': [
		'venlafaxine is making me nauseous',
		'how do I come off Effexor',
		'side effects of paroxetine for hot flashes',
		'how long before citalopram works',
		'can I just stop my sertraline',
		'antidepressant has killed my sex drive',
	],
	clonidine: [
		'GP gave me clonidine',
		'does Dixarit work',
		'blood pressure pill for flushes',
		"clonidine isn't helping",
		'how do I stop Catapres',
		'clonidine for night sweats',
	],
	'liver-tests': [
		'how often do I need liver tests on Veozah',
		'fezolinetant monitoring schedule',
		'does Lynkuet need bloodwork',
		'liver enzymes up on Veoza',
		'why blood tests before fezolinetant',
		'missed my liver function test',
	],
};
