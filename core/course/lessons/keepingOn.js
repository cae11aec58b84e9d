export default {
	'tired-days': {
		pages: [
			{
				title: 'The morning forecast',
				text: [
					'After a bad night, the day can seem lost before your feet touch the floor. But the first half hour is a poor time to judge. Most people are groggy then, even after sleeping well.',
					'Tiredness is real, and so is the effect of expecting it. Once the day is written off, you notice each yawn and each lost word, and overlook the hours that went well enough. Energy comes and goes with light, food, company and interest, as well as with sleep.',
				],
				diary: 'afterRoughNights',
				write: [
					{
						id: 'morning-forecast',
						label: 'What I tell myself on those mornings',
						example: 'I will be useless all day, and everyone will notice.',
					},
				],
			},
			{
				title: 'A gentler day, not an empty one',
				text: [
					'There are two ways to make a tired day worse. One is to cancel everything, and spend it waiting for bed. The other is to drive yourself through on coffee as if nothing had happened. There is a way between them.',
				],
				points: [
					['Begin as usual', 'Get up at about your normal time. Find some daylight, and eat something.'],
					['Lower the bar', 'Do what matters most at your best hour. Let good enough do for the rest.'],
					[
						'Keep one nice thing',
						'Shorten it if you must. A walk or a friend may give back more than the sofa does.',
					],
					[
						'Stay safe',
						'If you are sleepy, do not drive or use machinery. If you need a nap, take one, short and early if you can.',
					],
				],
			},
			{
				title: 'When a word goes missing',
				text: [
					'On a tired day, small slips can feel like evidence of something larger. Trouble with memory and concentration is common around menopause, and poor sleep adds to it. If it is getting steadily worse, or others are worried, see a doctor.',
				],
				quiz: {
					question: 'You lose a name in the middle of a sentence. What would be fair to tell yourself?',
					options: [
						[
							'I am losing my grip',
							'That is the fear talking, and fear makes names harder to find. One slip leaves out everything you did remember today.',
						],
						[
							'I am tired, and it will come',
							'Yes. Say “it will come to me”, and go on. Other people do this all the time, and you hardly notice.',
						],
					],
				},
			},
			{
				title: 'Plan a tired day',
				text: [
					'Think of a day that went better than the night before it deserved. What helped? Knowing that you can get through such a day takes some of the fear out of the night, too.',
				],
				write: [
					{
						id: 'tired-keep',
						label: 'On a tired day I will still',
						example: 'Walk to work, and have lunch away from my desk.',
					},
					{
						id: 'tired-drop',
						label: 'And I will let myself off',
						example: 'Cooking properly, and any big decision.',
					},
				],
			},
		],
		takeaway: 'A bad night makes for a harder day. It does not get to decide all of it.',
		toTry: 'After your next poor night, guess how the day will go. In the evening, see how near you were.',
		sources: ['sleepTherapy', 'nhsSymptoms'],
	},

	'taking-back': {
		pages: [
			{
				title: 'Just in case',
				text: [
					'Flashes take some things from you directly. Others you hand over, just in case: the theatre, the exercise class, the bright shirt, speaking up, sharing a bed.',
					'Each time you stay away you feel relief, and relief is persuasive. It tells you that you had a narrow escape. You never find out what would have happened, so the fear stays the same size, or grows.',
					'Not everything you have dropped is a loss. If you never liked those parties, let them go. This lesson is for something that you miss.',
				],
				recall: { id: 'hope', label: 'At the start, you wanted to' },
				write: [
					{
						id: 'avoided',
						label: 'Something I have stopped, and miss',
						example: 'Going to the cinema with my sister.',
					},
				],
			},
			{
				title: 'Find out, a step at a time',
				text: [
					'Confidence tends to come after doing a thing, so there is little use in waiting for it. Choose a step that makes you somewhat nervous, and that you are fairly sure you could take. For the cinema, that might be a short film on a quiet afternoon, in an aisle seat.',
					'Take it more than once, until it is almost dull. Then try the next. If a step proves too big, look for a smaller one.',
					'This is for things that are safe but daunting. Pain is different. If sex or exercise hurts, do not push through it. A doctor can help.',
				],
				quiz: {
					question:
						'You go, and have a strong flash halfway through. You stay, and it passes. How did the test go?',
					options: [
						[
							'Badly, because I had a flash',
							'It was uncomfortable. But the question was whether you could have one and still be there, and you could.',
						],
						[
							'Well, because I stayed',
							'Yes. You learned more than you would have from an evening without one.',
						],
					],
				},
			},
			{
				title: 'Set up your test',
				text: [
					'Write down beforehand what you are afraid will happen. Be exact, so that you can tell afterwards whether it did. “It will be awful” cannot be checked. “I will have to leave” can.',
				],
				write: [
					{
						id: 'test-step',
						label: 'My first step, and when',
						example: 'Sunday’s early showing, in an aisle seat.',
					},
					{
						id: 'test-fear',
						label: 'What I am afraid will happen',
						example: 'I will have to leave, and she will wish she had not come.',
					},
				],
			},
			{
				title: 'Afterwards',
				text: [
					'Leave this page until you have taken your step. Then come back, and set what happened beside what you feared. If some of it came true, write how you got through it. Memory soon turns “it was fine” into “I was lucky”, so the record is worth having.',
				],
				recall: { id: 'test-fear', label: 'What you feared' },
				write: [
					{
						id: 'test-outcome',
						label: 'What really happened',
						example: 'One flash. I took off my cardigan and stayed. She never knew.',
					},
				],
			},
		],
		takeaway: 'You do not have to wait for the flashes to end before you have your life back.',
		toTry:
			'Take your step, and then open this lesson again to write what happened. If nerves rise beforehand, this guide may help.',
		guide: 'anxiety',
		sources: ['societyCbt', 'onlookers'],
	},

	'on-your-side': {
		pages: [
			{
				title: 'What it has come to mean',
				text: [
					'Sometimes a flash hurts because of what it seems to say: that you are old, or fading, or no longer yourself. Few of us chose those ideas. We picked them up from jokes, from advertisements, and from what our mothers did or did not say.',
					'There may be real grief here too, above all if menopause came early, or through surgery or cancer treatment. Grief is not a mistake in your thinking, and it does not need an answer. There may also be relief. Many women feel both.',
					'What is worth questioning is the voice that turns a hard time into a verdict on you.',
				],
				write: [
					{
						id: 'critic',
						label: 'What I say to myself on a bad day',
						example: 'Other women just get on with it. What is wrong with me?',
					},
				],
			},
			{
				title: 'If a friend said it',
				text: [
					'Picture a woman you are fond of. She has had months of broken sleep, she is still looking after everyone, and she says those very words about herself.',
					'You would not agree with her, and you would not brush it aside either. You might remind her that symptoms differ enormously, and that nobody sees other women’s nights. Notice the tone that you would use.',
					'Write what you would tell her. Then read it again with your own name in front. It may feel false at first, as most unfamiliar things do.',
				],
				recall: { id: 'critic', label: 'She says' },
				write: [
					{
						id: 'kinder',
						label: 'What I would tell her',
						example: 'You are doing all this on five hours of sleep. No wonder it is hard.',
					},
				],
			},
			{
				title: 'Let someone help',
				text: [
					'People close to you may see only that you are short with them, or have moved to the edge of the bed, and draw their own conclusions. Many would be glad to be told what to do. It works best to say what is happening, and ask for one particular thing.',
				],
				quiz: {
					question: 'Which is more likely to get you what you need?',
					options: [
						[
							'You have no idea what this is like',
							'It may well be true. But it gives them nothing to do except defend themselves.',
						],
						['I am fine', 'It keeps the peace, and leaves you alone with it.'],
						[
							'I was up three times. Could you do dinner?',
							'One fact and one request. It is easy to understand, and easy to say yes to.',
						],
					],
				},
			},
			{
				title: 'One person, one request',
				text: [
					'It could be a partner, a friend, a colleague or a doctor. Choose someone you feel safe with. If nobody comes to mind, a menopause group, nearby or online, is full of people who need no explanation.',
				],
				write: [
					{
						id: 'request',
						label: 'Who I will ask, and for what',
						example: 'Sam. When I throw off the covers it is the heat, not you. Can we try two duvets?',
					},
				],
			},
		],
		takeaway: 'This is hard enough without being hard on yourself as well.',
		toTry: 'Make your one request. When the harsh voice starts, ask whether you would say that to her.',
		sources: ['societyCbt', 'nhsSelfCare'],
	},

	'hard-weeks': {
		pages: [
			{
				title: 'Where you are now',
				text: [
					'Change of this kind is easy to miss. The flashes may be much as they were, while you get over them sooner, or think about them less in between. Look for small things: a night when you dropped off again, or somewhere you went anyway.',
					'If nothing has shifted, you have not done it wrong. These skills help some women more than others, and symptoms rise and fall for reasons of their own.',
				],
				recall: { id: 'hope', label: 'At the start, you wanted to' },
				shows: 'bother',
			},
			{
				title: 'Keep what earned its place',
				text: [
					'Nobody keeps up everything from a course. Two or three things that suit you are worth more than ten that you feel you ought to do.',
				],
				choose: {
					id: 'what-helped',
					label: 'What has been of use',
					options: {
						breathing: 'Slow breathing',
						phrase: 'My phrase',
						answering: 'Answering thoughts',
						load: 'A lighter load',
						pleasure: 'Time for me',
						hours: 'Regular mornings',
						windDown: 'Winding down',
						worryTime: 'Worry time',
						going: 'Going anyway',
						asking: 'Asking for help',
					},
				},
				write: [
					{
						id: 'went-differently',
						label: 'A time when it went differently',
						example: 'I had a flash at the bank, and just finished what I was saying.',
					},
				],
			},
			{
				title: 'There will be hard weeks',
				text: [
					'A heatwave, an illness, a change of medicine or a crisis at home can bring it all back. Sometimes there is no reason to be found. Helpful habits tend to slip at just those times.',
					'The thought that comes then is “I am back where I started”. You can treat it like any other automatic thought. At the start you did not know what your loop was, or what loosens it. Now you do, and a skill comes back faster than it was learned.',
					'Decide now what you will do first. Make it very small.',
				],
				write: [
					{
						id: 'hard-week-signs',
						label: 'How I will know',
						example: 'I start checking the clock again, and cancelling things.',
					},
					{
						id: 'hard-week-plan',
						label: 'In a hard week',
						example: 'Six breaths with the kettle. Drop one job. Tell Jo.',
					},
				],
			},
			{
				title: 'When to ask for more',
				text: [
					'Coping well does not oblige you to put up with it. If flashes, poor sleep, anxiety or low mood are still wearing you down, see a doctor. There are medicines with hormones and without, and there is CBT with a therapist, who can fit it to you as a course cannot.',
					'Have anything new checked, and do not breathe your way through it. That goes above all for bleeding after menopause. For chest pain, call your emergency number.',
				],
			},
		],
		takeaway: 'A hard week is weather. It does not undo what you have learned.',
		toTry:
			'Think of what is coming in the next few months that might be hard, and what you would like to have ready.',
		sources: ['societyNonHormone', 'niceUpdate', 'nhsTreatment'],
	},

	'your-plan': {
		pages: [
			{
				title: 'For a day when you cannot think',
				text: [
					'When you most need all this, you will be hot, tired and in no mood for lessons. So the last step is to put it on one screen, in your own words.',
					'A plan is easier to follow when each line is short, and names something that you do. “Be calmer” is a wish. “Shoulders down, long breath out” is a plan.',
					'Write it for yourself as you are on a bad day. She does not need to be improved. She needs someone kind to tell her what comes next.',
				],
			},
			{
				title: 'Make it yours',
				text: [
					'What you wrote along the way is gathered here. Keep what has worked, change what has not, and cut each part to a line or two. Leave out any part that you do not need.',
				],
				shows: 'planFields',
			},
			{
				title: 'Here it is',
				text: [
					'Read it through once, slowly. It stays on the course’s page, and you can change it whenever you like.',
				],
				shows: 'plan',
			},
		],
		takeaway: 'An even keel does not mean a flat sea. It means that you come upright again.',
		toTry:
			'Look at your plan in a month, and see whether it still fits. Every lesson and guide stays open to you.',
		sources: ['societyCbt', 'selfHelpTrial'],
	},
};
