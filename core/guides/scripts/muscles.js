// For each part of the body: where to turn next, how to tighten it, and what to notice as it lets go.
const PARTS = [
	['Begin with your hands.', 'Make two fists, and hold.', 'Let go. Feel your fingers uncurl by themselves.'],
	['Now your arms.', 'Bend your elbows, and tighten your arms.', 'Let them drop. Notice how heavy they are.'],
	['Now your forehead.', 'Raise your eyebrows, and hold.', 'Let go. Feel the skin smooth out.'],
	[
		'Now your eyes and mouth.',
		'Squeeze your eyes, and press your lips.',
		'Let go. Your teeth part, and your face needs no expression.',
	],
	['Now your shoulders.', 'Lift them towards your ears.', 'Let them fall, and then a little further.'],
	[
		'Now your upper back.',
		'Draw your shoulder blades gently together.',
		'Let go. Feel your back spread out.',
	],
	[
		'Now your belly.',
		'Draw it in, and keep breathing.',
		'Let it be soft and round. Feel your breath move it.',
	],
	['Now your hips.', 'Squeeze your buttocks, and hold.', 'Let go. Sink into whatever is under you.'],
	['Now your thighs.', 'Press your knees together.', 'Let go. Your legs roll apart as they like.'],
	[
		'Last, your calves and feet.',
		'Pull your toes gently towards you.',
		'Let go. Notice the difference between holding and resting.',
	],
];

export default {
	intro: {
		title: 'Tighten, then let go',
		lead: 'We will go through your body a part at a time. A firm touch from the phone means tighten, and the next one means let go.',
		note: 'Use about half your strength. Leave out any part that hurts, is injured or has had recent surgery.',
	},
	steps: [
		{ say: 'Sit or lie with your head supported. Close your eyes if you like.', seconds: 16 },
		{ say: 'Nothing here should hurt. You can always just picture a movement.', seconds: 12 },
		{ breaths: 3 },
		...PARTS.flatMap(([part, tighten, release]) => [
			{ say: part, seconds: 5 },
			{ say: tighten, seconds: 6, touch: 'end' },
			{ say: 'And let go.', seconds: 12 },
			{ say: 'Once more. Tighten, and hold.', seconds: 6, touch: 'end' },
			{ say: release, seconds: 20 },
		]),
		{ say: 'Travel slowly from your head to your feet. Is anywhere still holding on?', seconds: 24 },
		{ breaths: 3 },
		{ say: 'Rest here. Get to know this feeling, so that you can find it again.', seconds: 40 },
		{
			say: 'If you are staying in bed, stay as you are. Otherwise, stretch, and get up slowly.',
			seconds: 18,
		},
	],
	ifNoBetter: {
		guideId: 'cool-water',
		advice:
			'This often takes a few tries. If attending to your body makes you more uneasy, leave it, and try a picture or a slow walk.',
	},
};
