export default {
	intro: {
		title: 'Let this wave go by',
		lead: 'Anxiety rises, peaks and falls. We will find something steady to hold while it does.',
		note: 'If you have chest pain, feel faint or cannot get your breath, call your emergency number.',
	},
	steps: [
		{ say: 'Stay where you are. Notice what is holding you up: the floor, a chair or the bed.', seconds: 12 },
		{ say: 'Press your heels down into it, and let them go.', seconds: 9 },
		{ say: 'Now a few slow breaths. Keep them light. They need not be deep.', seconds: 9 },
		{ breaths: 3 },
		{ say: 'Give the feeling its name. This is anxiety, the body’s alarm.', seconds: 10 },
		{ say: 'Notice where it sits. You need not push it away. See if you can soften around it.', seconds: 14 },
		{ say: 'Now turn to the room. Name three things that you can see, or know are there.', seconds: 16 },
		{ say: 'Listen for two sounds, one near and one further off.', seconds: 13 },
		{ say: 'Touch something beside you. Is it warm or cool, rough or smooth?', seconds: 13 },
		{ breaths: 3 },
		{ say: 'Your thoughts may feel urgent. You can come back to them once this has eased.', seconds: 12 },
		{ say: 'Choose one small thing to do next. A sip of water is enough.', seconds: 12 },
	],
	ifNoBetter: {
		guideId: 'muscles',
		advice:
			'Some waves take longer, and you did nothing wrong. Walk slowly about, or talk to someone. If you have chest pain, feel faint or do not feel safe, get help now.',
	},
};
