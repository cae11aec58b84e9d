export default {
	intro: {
		title: 'Somewhere cool',
		lead: 'We will walk down to a lake in your mind. With practice, it is a place that you can find in a moment.',
		note: 'It is a comfort, not a treatment. Do not use it while driving.',
	},
	steps: [
		{ say: 'Let your hands lie open. Close your eyes, or look softly down.', seconds: 12 },
		{ breaths: 3 },
		{
			say: 'Imagine a path under tall trees, early in the morning. The picture need not be clear.',
			seconds: 17,
		},
		{ say: 'It rained in the night. The air is cool on your face, and smells of wet leaves.', seconds: 18 },
		{ say: 'The path opens onto a lake. It is quite still, with mist lying over it.', seconds: 18 },
		{ say: 'Sit on a flat stone at the edge. Feel its cold under your palms.', seconds: 18 },
		{ say: 'Lower your feet into the shallows. The water is just as cool as you want it.', seconds: 20 },
		{ say: 'Let the coolness climb slowly, past your ankles and up to your knees.', seconds: 20 },
		{ say: 'Dip your hands. Feel the water close around your wrists.', seconds: 18 },
		{
			say: 'Lay one wet hand on the back of your neck. A drop runs down between your shoulders.',
			seconds: 20,
		},
		{ say: 'A breeze crosses the lake. It finds your chest, your throat and your hairline.', seconds: 20 },
		{ say: 'Breathe the cool air in. Let any heat drift out over the water.', seconds: 11 },
		{ breaths: 3 },
		{ say: 'Choose one thing to keep: the stone, the water or the breeze. Feel it once more.', seconds: 22 },
		{ say: 'When the heat next rises, you can bring that to mind.', seconds: 12 },
		{ say: 'Now notice the room again. Open your eyes when you are ready.', seconds: 14 },
	],
	ifNoBetter: {
		guideId: 'cooldown',
		advice:
			'Pictures do not suit everyone. Try the real thing: an open window, or a cold, damp cloth on your neck. If you have chest pain, feel faint or are short of breath, call your emergency number.',
	},
};
