export default {
	'your-flashes': {
		pages: [
			{
				title: 'Less out of the blue',
				text: [
					'Part of what wears you down is not knowing when the next flash will come. Some of your attention is always on guard.',
					'Many flashes have no trigger at all. But there is often a rough shape to them: a time of day, a kind of room, a kind of moment. Knowing the shape lets you be ready at some times, and stand down at others.',
					'Memory is a poor guide here, because it keeps the worst flashes and loses the rest. A diary is fairer.',
				],
				diary: 'flashTimes',
			},
			{
				title: 'Not all alike',
				text: [
					'Two women can have ten flashes a day each, and one shrugs while the other is in despair. The same is true inside a single day of yours. Some flashes are forgotten in a minute, and one or two spoil an afternoon.',
					'Those are not always the hottest. Often they are the ones that come when you cannot leave, when you feel watched, or when you are already tired. If you can pick them out, the job shrinks from every flash to a few.',
				],
				write: [
					{
						id: 'costly-flashes',
						label: 'The ones that get to me most',
						example: 'With a customer in front of me, and the one just as I am dropping off.',
					},
				],
			},
			{
				title: 'Just before',
				text: [
					'Think back over your last few flashes, to the minute or two before each. Anything that warms you slightly or startles you slightly can be enough: coming indoors in a coat, running for a train, hearing your name called in a meeting.',
					'Triggers differ from one woman to the next. Tick only what you have noticed for yourself, and not what you have read.',
				],
				choose: {
					id: 'flash-triggers',
					label: 'Mine seem to follow',
					options: {
						warmRooms: 'Warm rooms',
						rushing: 'Rushing',
						pressure: 'Being on the spot',
						hotDrinks: 'Hot drinks',
						alcohol: 'Alcohol',
						spice: 'Spicy food',
						nothing: 'Nothing I can see',
					},
				},
			},
			{
				title: 'Without giving up everything',
				text: [
					'It is tempting to cut out every suspect. There is little evidence that avoiding triggers treats flashes, and a long list of rules has a price. Life gets smaller, and each flash starts to feel like a mistake that you made.',
					'A good change costs little and lets you do more: layers that come off easily, five spare minutes so that you need not rush. A change that has you doing less deserves a second look.',
				],
				quiz: {
					question: 'You love your morning coffee, and a flash sometimes follows it. What now?',
					options: [
						[
							'Give it up for good',
							'You could, but you might lose a pleasure for nothing. Those flashes may have been coming anyway.',
						],
						[
							'Go without for two weeks, and see',
							'That is a fair test. Keep logging, and if nothing changes, have your coffee back.',
						],
						[
							'Keep it, and accept the flash',
							'That is a real choice too. A flash that you half expect is often easier than one that ambushes you.',
						],
					],
				},
			},
			{
				title: 'One small change',
				text: [
					'Go back to a time or place where flashes get to you. What one thing would make it easier to be there? Change only that, so that you can tell whether it helped.',
				],
				recall: { id: 'costly-flashes', label: 'The ones that get to you most' },
				write: [
					{
						id: 'flash-change',
						label: 'What I will try, and when',
						example: 'Leave ten minutes earlier, and carry my coat onto the train.',
					},
				],
			},
		],
		takeaway: 'Some flashes have a trigger, and many have none. Not one of them is your fault.',
		toTry:
			'For a few days, tap Hot flash on Today when one comes. If counting makes you more watchful, leave it.',
		sources: ['nhsSelfCare', 'societyNonHormone'],
	},

	catching: {
		pages: [
			{
				title: 'The first second',
				text: [
					'As a flash begins, something goes through your mind. It may be a few words, or a picture of how you look. It is so quick and so familiar that you notice only the feeling it leaves behind.',
					'These are called automatic thoughts. Everyone has them, and they do not cause flashes. But they go unquestioned, and so they set the tone for the next few minutes.',
					'When women describe theirs, the same few kinds come up again and again.',
				],
				points: [
					['Reading minds', '“They think I am too old for this.”'],
					['Expecting the worst', '“This will never stop. I will lose my thread completely.”'],
					['Feeling helpless', '“I cannot cope. My body is not mine.”'],
					['Calling yourself names', '“I am disgusting.”'],
				],
			},
			{
				title: 'Getting underneath “oh no”',
				text: [
					'Often all you can hear at first is “oh no” or “not now”. To find the rest, ask gently: what is the worst thing about it happening now? Then ask once more.',
					'“Not now” may become “I will go red”, and then “she will think I do not know my job”. You can tell when you have reached it, because it stings, and the strength of the feeling suddenly makes sense.',
				],
				quiz: {
					question: '“He glanced at me. He must think I am falling apart.” What kind of thought is that?',
					options: [
						[
							'Reading minds',
							'Yes. The glance is all that she saw. The rest she supplied herself, from her own fear.',
						],
						[
							'Expecting the worst',
							'There is some of that, and the kinds do overlap. Mostly she is guessing what is in his head.',
						],
						[
							'Just a fact',
							'It would feel like one. But a camera would have recorded only a glance. What he thought is unknown.',
						],
					],
				},
			},
			{
				title: 'Catch one of yours',
				text: [
					'Bring back a flash that upset you. Write the thought in the words that it really used, even if they look harsh or silly in daylight. If this stirs up more than you want today, it is fine to stop.',
				],
				write: [
					{ id: 'thought-moment', label: 'The moment', example: 'Explaining the figures to my manager.' },
					{
						id: 'thought',
						label: 'The thought',
						example: 'She can see me sweating, and thinks I am not up to this.',
					},
				],
			},
			{
				title: 'Take one step back',
				text: [
					'There is no need to argue with it yet, or to push it away. Pushing tends to bring a thought back.',
					'Read it once as it stands. Then read it again, beginning with “I am having the thought that”. The words are the same, but now you are looking at them, and not out through them. That small gap is where the next lesson begins.',
				],
				recall: { id: 'thought', label: 'I am having the thought that' },
				choose: {
					id: 'thought-kinds',
					label: 'Mine tend to be',
					options: {
						mindReading: 'Reading minds',
						worst: 'Expecting the worst',
						helpless: 'Feeling helpless',
						names: 'Calling myself names',
					},
				},
			},
		],
		takeaway: 'A thought can be loud, quick and familiar, and still be only a guess.',
		toTry: 'When a flash comes, listen for the thought. “There is that one again” is all you need to say.',
		sources: ['societyCbt'],
	},

	answering: {
		pages: [
			{
				title: 'Fair, not cheerful',
				text: [
					'Answering a thought is not the same as thinking positively. If you tell yourself that you feel wonderful while sweat runs down your back, you will not believe it, and you will be right.',
					'What you are after is the whole truth. A hot, frightened mind reports the worst part and leaves out the rest. A fair answer keeps what is real, and puts back what was left out.',
				],
				quiz: {
					question:
						'The thought is “I cannot stand this”. Which answer might hold up in the middle of a flash?',
					options: [
						[
							'It does not bother me at all',
							'It does bother you, so this is likely to give way just when you need it.',
						],
						[
							'Stop making such a fuss',
							'Now you have a flash and a scolding. Harshness keeps the alarm ringing.',
						],
						[
							'This is horrid, and I have got through it before',
							'Both halves are true. It admits the discomfort, and adds what the thought forgot.',
						],
					],
				},
			},
			{
				title: 'Choose a thought',
				text: [
					'If you caught one in the last lesson, it is below. Otherwise write down something that goes through your mind during a bad flash.',
				],
				write: [
					{
						id: 'thought',
						label: 'The thought',
						example: 'She can see me sweating, and thinks I am not up to this.',
					},
				],
			},
			{
				title: 'Ask it some questions',
				text: ['Take these slowly. Usually one of them does more than the others.'],
				points: [
					['What do I really know?', 'Separate what you saw and heard from what you supposed.'],
					['What happened the other times?', 'Think of how they ended, as well as how they felt.'],
					[
						'If it is partly true, what then?',
						'Perhaps someone did notice. What would you do, and would it matter in a week?',
					],
					['What would I tell a friend?', 'You are probably fairer to her than to yourself.'],
				],
				recall: { id: 'thought', label: 'The thought' },
				write: [
					{
						id: 'thought-left-out',
						label: 'What the thought leaves out',
						example: 'She went on asking about the figures. She has trusted me for six years.',
					},
				],
			},
			{
				title: 'Write your answer',
				text: [
					'Put it in a sentence or two, the way you talk. Then ask whether you believe it. If you do not, make it more modest until you do.',
					'The old thought will still turn up first, because it has had more practice. You are not trying to be rid of it. You are making sure that it no longer has the last word.',
				],
				recall: { id: 'thought', label: 'The thought' },
				write: [
					{
						id: 'thought-answer',
						label: 'A fairer answer',
						example: 'She may see that I am hot. She can also see that I know my work.',
					},
				],
			},
		],
		takeaway: 'A good answer is kind and true at once. If you cannot believe it, make it smaller.',
		toTry:
			'Say your answer once during a flash, or just after. See whether the feeling shifts, even slightly.',
		sources: ['societyCbt', 'selfHelpTrial'],
	},

	'in-company': {
		pages: [
			{
				title: 'What other people see',
				text: [
					'From inside, a flash is so strong that it seems it must be lighting up the room. We judge how we look by how we feel, and the two can be far apart.',
					'Researchers in London asked 290 men and women, aged 25 to 45, what they would make of a woman who was red and sweating. Most did not put it down to menopause. They thought of all sorts of reasons, and their reactions were mainly neutral or kind.',
					'Sometimes people do notice, and now and then someone is rude. But noticing is not the same as judging, and most people are busy thinking about themselves.',
				],
				quiz: {
					question:
						'A colleague goes pink, takes off her jacket and carries on talking. What do you think of her?',
					options: [
						[
							'That she is warm',
							'And then you would go back to what she was saying. Others are likely to do the same for you.',
						],
						['I hope she is all right', 'So a look can be sympathy. The looks that you get may be that too.'],
						[
							'I doubt I would notice',
							'Quite possibly. Consider how many flashes you must have sat beside without knowing.',
						],
					],
				},
			},
			{
				title: 'Turn outwards',
				text: [
					'When you feel watched, your attention swings round to watch you too. That makes the heat louder, and leaves less of you for the conversation. A plan gives your attention somewhere else to go.',
				],
				points: [
					[
						'Before',
						'Do one or two easy things: a layer that comes off, some water, a note of your main points. Then stop preparing.',
					],
					[
						'During',
						'Breathe out slowly. Put your attention on the speaker’s words, or on your next point. A pause feels much longer to you than to them.',
					],
					['After', 'Skip the replay. Ask only whether you did what you came to do.'],
				],
			},
			{
				title: 'Plan for a real one',
				text: [
					'Think of something coming up where you would hate to have a flash. It might be a meeting, a class, a shift or a family meal. Assume that one does come, and picture yourself getting to the other side of it.',
				],
				write: [
					{
						id: 'meeting',
						label: 'The occasion',
						example: 'Tuesday’s team meeting, when I give the update.',
					},
					{
						id: 'meeting-plan',
						label: 'If a flash comes, I will',
						example: 'Sip some water, look at my notes and finish my point.',
					},
				],
			},
			{
				title: 'Have a line ready',
				text: [
					'You owe nobody an explanation, and saying nothing is a good choice. Some women find that one plain sentence ends the effort of hiding. It needs no apology, and no joke at your own expense.',
					'If the trouble is a hot uniform, no breaks or unkind remarks, then it is the workplace that needs to change. You can ask a manager, HR or a union for that.',
				],
				write: [
					{
						id: 'meeting-line',
						label: 'If I want to, I can say',
						example: 'I am just warm. It will pass. As I was saying.',
					},
				],
			},
		],
		takeaway:
			'It usually shows less than it feels. You can be hot and good at what you do in the same minute.',
		toTry: 'Use your plan once. Afterwards, compare what you feared with what people really did.',
		sources: ['onlookers', 'workTrial'],
	},

	'riding-it-out': {
		pages: [
			{
				title: 'Letting it come',
				text: [
					'The natural response to a flash is to fight it. You stiffen, hold your breath, flap at your collar and will it to stop. The flash takes no notice, and you end up hot and exhausted.',
					'A small boat does not fight a wave. It turns to meet it, rises, and comes down on the other side. Letting a flash come does not mean that you like it, or that you have given up on treatment. It means spending less on the minutes that it will take anyway.',
				],
				points: [
					['Notice', '“Here is one.” Take off a layer if you want to, without hurry.'],
					['Soften', 'Let your shoulders, jaw and hands go.'],
					['Breathe', 'Make each breath out long, while the heat rises, peaks and drains.'],
					['Carry on', 'Go back to what you were doing.'],
				],
			},
			{
				title: 'A few words of your own',
				text: [
					'In the thick of it there is no room for a reasoned argument. You need a phrase short enough for one breath out. It should be true, and it should sound like you.',
					'Some women want comfort: “I am all right. This passes.” Some want something brisk: “Two minutes, then on we go.” Try a few under your breath, and keep the one that lets your shoulders drop.',
					'What you write here will appear in your cooldown. It is shown, and never read aloud.',
				],
				recall: { id: 'thought-answer', label: 'Your fairer answer was' },
				write: [
					{
						id: 'calming-phrase',
						label: 'My calming phrase',
						example: 'Let it come, let it go.',
						longest: 80,
					},
				],
			},
			{
				title: 'Rehearse it',
				text: [
					'Open the cooldown and choose “Just practise”. Imagine the first prickle of heat, and say your phrase on each breath out. Then put the whole thing in a line that you could remember anywhere.',
				],
				guide: 'cooldown',
				write: [
					{
						id: 'flash-plan',
						label: 'When a flash starts',
						example: 'Shoulders down, long breath out, say my phrase, stay where I am.',
					},
				],
			},
		],
		takeaway: 'You do not have to make a flash end. It does that by itself.',
		toTry:
			'Ride out an easy one first, at home. Some will still knock you over, and that undoes nothing. This guide gives you a cool place to think of.',
		guide: 'cool-water',
		sources: ['societyCbt', 'selfHelpTrial'],
	},
};
