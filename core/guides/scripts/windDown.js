export default {
	endsInSleep: true,
	intro: {
		title: 'The day is done',
		lead: 'We will look back once, set tomorrow aside and slow down.',
		note: 'Lower the lights, and sit or lie somewhere comfortable. Keep a pen and paper near.',
	},
	steps: [
		{ say: 'Get comfortable. Lift your shoulders, and let them drop.', seconds: 14 },
		{ breaths: 3 },
		{ say: 'Look back over today, as if from a train window. First the morning.', seconds: 20 },
		{ say: 'Then the afternoon, and the evening. You need not stop anywhere.', seconds: 22 },
		{ say: 'Find one moment that was all right. A small one will do. Stay with it.', seconds: 24 },
		{
			say: 'If something was hard, say so to yourself, as you would to a friend. That was hard.',
			seconds: 20,
		},
		{ say: 'Is anything asking to be remembered tomorrow? Write down a word or two.', seconds: 35 },
		{ say: 'The paper can keep it now. Whatever is unfinished can stay unfinished tonight.', seconds: 17 },
		{ breaths: 4 },
		{ say: 'Let your eyes rest. Smooth your forehead, and loosen your jaw.', seconds: 20 },
		{ say: 'Let your arms grow heavy, down to the tips of your fingers.', seconds: 20 },
		{ say: 'Let your belly be soft, and your legs be still.', seconds: 20 },
		{ say: 'With each breath out, say one quiet word to yourself. Perhaps: enough.', seconds: 36 },
		{ say: 'If you wake tonight, you can come back to that word.', seconds: 18 },
		{ say: 'There is nothing more to do. Sleep can come in its own time.', seconds: 24 },
	],
	ifNoBetter: {
		guideId: 'muscles',
		advice:
			'A busy mind sometimes settles more easily through the body. If you are not sleepy yet, stay up a little longer in low light.',
	},
};
