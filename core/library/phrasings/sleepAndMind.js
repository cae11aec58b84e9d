export default {
	'falling-asleep': [
		'I lie awake for hours',
		'tired but wired at bedtime',
		"can't drop off",
		'mind races as soon as my head hits the pillow',
		'takes me till 2am to get to sleep',
		"should I stay in bed if I can't sleep",
	],
	'restless-legs': [
		"can't keep my legs still in bed",
		'creepy crawly feeling in my legs at night',
		'restless leg syndrome in menopause',
		"legs jerk when I'm trying to sleep",
		'fidgety legs every evening',
		'is RLS linked to iron',
	],
	depression: [
		'am I depressed or is it menopause',
		'nothing gives me pleasure anymore',
		'no motivation for months',
		'signs of clinical depression',
		'I had depression before, will it come back',
		'feel flat and empty most days',
	],
};
