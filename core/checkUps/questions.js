// The first two sets are Evenkeel's own, and are not validated. The PHQ-4 must stay word for word.

export const IMPACTS = {
	sleepImpact: 'Sleep',
	workImpact: 'Work',
	relationshipImpact: 'Relationships',
	sexImpact: 'Sex',
};

export const IMPACT_LEVELS = { 0: 'Not at all', 1: 'A little', 2: 'Quite a bit', 3: 'A lot' };

export const INTIMATE_SYMPTOMS = {
	dryness: 'Vaginal dryness',
	soreness: 'Soreness or itching',
	painfulSex: 'Pain during sex',
	bleedingAfterSex: 'Bleeding after sex',
	lowDesire: 'Less interest in sex',
	urgency: 'Sudden need to pee',
	leaks: 'Bladder leaks',
	infections: 'Urine infections',
};

export const PHQ4 = {
	question: 'Over the last 2 weeks, how often have you been bothered by the following problems?',
	items: {
		nervous: 'Feeling nervous, anxious or on edge',
		worrying: 'Not being able to stop or control worrying',
		littleInterest: 'Little interest or pleasure in doing things',
		feelingDown: 'Feeling down, depressed, or hopeless',
	},
	answers: { 0: 'Not at all', 1: 'Several days', 2: 'More than half the days', 3: 'Nearly every day' },
	credit:
		'PHQ-4. Developed by Drs. Robert L. Spitzer, Janet B.W. Williams, Kurt Kroenke and colleagues, with an educational grant from Pfizer Inc.',
};
