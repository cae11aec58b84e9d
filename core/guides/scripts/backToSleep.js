export default {
	endsInSleep: true,
	intro: {
		title: 'Resting is enough',
		lead: 'You do not have to fall asleep. We will give your mind somewhere quiet to be.',
		note: 'Leave the screen on, or it will pause. It ends in silence, and the screen then goes off by itself.',
	},
	steps: [
		{
			say: 'If you are damp or too warm, see to that first. Turn the pillow, and fold back a layer.',
			seconds: 22,
		},
		{ say: 'Settle in whatever way is comfortable. There is no need to know the time.', seconds: 16 },
		{ say: 'Everyone lies awake sometimes. Nothing has to be solved before morning.', seconds: 16 },
		{ breaths: 4 },
		{ say: 'Now let your breath find its own pace.', seconds: 16 },
		{ say: 'Notice your feet, and the touch of the sheet. Let them fall as they like.', seconds: 22 },
		{ say: 'Notice your legs. They have nowhere to take you. Let the bed have their weight.', seconds: 22 },
		{ say: 'Your hips and your back, sinking a little with each breath out.', seconds: 22 },
		{ say: 'Your hands, with nothing to hold. Your arms, and your shoulders.', seconds: 22 },
		{ say: 'Let your teeth part. Let your tongue rest, and your forehead widen.', seconds: 22 },
		{ say: 'When a thought comes, tell it kindly: not now, in the morning.', seconds: 20 },
		{ say: 'Picture a small harbour at night. The water is flat, and the air is cool.', seconds: 25 },
		{
			say: 'A row of boats is tied along the wall. Walk slowly to the first. What colour is it?',
			seconds: 28,
		},
		{ say: 'Watch it lift a little as you breathe in, and settle as you breathe out.', seconds: 30 },
		{ say: 'Wander on to the next. Give it a colour, and a name.', seconds: 32 },
		{ say: 'And the next. If you lose your place, any boat will do.', seconds: 40 },
		{ say: 'Each one is tied up safely. None of them needs anything from you.', seconds: 40 },
		{ say: 'There are no more words now. Stay by the water as long as you like.', seconds: 45 },
	],
	ifNoBetter: {
		guideId: 'muscles',
		advice:
			'If you feel wide awake or frustrated, get up for a while, with enough light to walk safely. Do something quiet, and come back to bed when you are sleepy.',
	},
};
