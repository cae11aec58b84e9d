export default {
	'what-a-flash-is': {
		pages: [
			{
				title: 'A touchy thermostat',
				text: [
					'Your brain keeps your temperature inside a comfortable band. Above the band you sweat, and below it you shiver. For most of your life it has been wide enough that a cup of tea or a flight of stairs made no difference.',
					'As estrogen changes, the band seems to narrow. A tiny rise now reads as overheating, and your body sheds heat as fast as it can. Blood rushes to the skin, you sweat, and your heart may speed up. Afterwards you can feel chilled, because you were never very hot to begin with.',
					'That is a hot flash. In your sleep it is called a night sweat. Most last between one and five minutes, however long they feel.',
				],
				diary: 'flashCount',
			},
			{
				title: 'It is not in your head',
				text: [
					'This course is based on cognitive behavioural therapy, or CBT, which works with what we think and do. That can sound like a polite way of saying that you are imagining things. You are not. Flashes are physical, and you did not bring them on.',
					'But a flash has two parts. One is the heat. The other is all that arrives with it: the dread, the embarrassment, the hour awake afterwards, the invitation that you turn down just in case. You have little say over the first part. You can come to have more say over the second.',
				],
				quiz: {
					question:
						'The same flash comes twice: once in your kitchen, and once while you are speaking to a full room. Which is harder?',
					options: [
						[
							'The full room',
							'Many women say so. The heat is the same, so the difference lies in what it means there. That is the part we can work on.',
						],
						[
							'The kitchen',
							'For some women it is. With nothing else to attend to, a flash can fill the whole mind. Attention is something we can work on.',
						],
						[
							'They are as bad as each other',
							'Some flashes are simply fierce. Even then, what you do in the minutes after one can change how much of the day it takes.',
						],
					],
				},
			},
			{
				title: 'What to expect',
				text: [
					'In trials, women who learned these skills from a group or a booklet were, on average, less bothered by their flashes, and many slept better. Some were helped more than others. This course has not itself been tested, and it cannot promise you fewer flashes.',
					'You can follow it with or without HRT or any other treatment. It does not replace them, and needing medicine is no failure of attitude.',
					'There are five short lessons in each week, but a week can take as long as you like. If nights are the worst of it, go straight to week 3.',
				],
				choose: {
					id: 'hardest-parts',
					label: 'Where do flashes cost you most?',
					options: {
						sleep: 'Sleep',
						work: 'Work',
						company: 'Being with people',
						closeness: 'Closeness',
						mood: 'My mood',
						confidence: 'Confidence',
					},
				},
			},
			{
				title: 'What would you like back?',
				text: [
					'“No more flashes” is a fair wish, but it is not in your hands. So suppose that a month from now they still come, and they are running less of your life. What would you be doing that you are not doing now?',
					'Choose something that another person could see. A few words are plenty, here and all through the course, and you can leave any box empty.',
				],
				write: [
					{
						id: 'hope',
						label: 'I would like to',
						example: 'Say yes to dinner out, without checking where the door is.',
					},
				],
			},
		],
		takeaway: 'The heat is physical, and it passes. What gathers around it can change.',
		toTry:
			'During your next flash, notice where it starts and how it ends. You need not do anything about it yet.',
		sources: ['mechanism', 'selfHelpTrial', 'societyNonHormone'],
	},

	'the-loop': {
		pages: [
			{
				title: 'Four things at once',
				text: [
					'A bad flash feels like one event. Slowed down, it is four, and each feeds the next. Picture a woman waiting to pay in a busy shop.',
				],
				points: [
					['Her body', 'Heat climbs her neck, and her lip is wet.'],
					['Her thought', '“Everyone can see. I have to get out.”'],
					['Her feeling', 'Shame, and a flicker of panic.'],
					['What she does', 'She holds her breath, puts down the basket and leaves.'],
				],
			},
			{
				title: 'How it keeps itself going',
				text: [
					'Her thought tells her body that there is danger, so her body adds a racing heart and tight muscles to the heat. Now the flash feels worse, which seems to prove the thought right.',
					'Outside, she feels better at once. The flash was about to fade anyway, but leaving gets the credit. Next week she goes into that shop already watching for heat.',
					'Nothing she did was foolish. Each step made sense at the time, and that is why loops last. The useful thing about a loop is that you can loosen it at any point: with a slower breath, a fairer thought, or by staying one minute longer.',
				],
				quiz: {
					question: 'Which of these is a thought, and not a feeling or a sensation?',
					options: [
						[
							'My face is burning',
							'That is her body. A thought is what she takes it to mean, such as “I look ridiculous”.',
						],
						[
							'I look ridiculous',
							'Yes. It feels like a fact, but it is a guess about how she looks, and a guess can be checked.',
						],
						[
							'Embarrassed',
							'That is a feeling. Feelings usually fit in one word. The thought behind one tends to be a sentence.',
						],
					],
				},
			},
			{
				title: 'Slow down one of yours',
				text: [
					'Think of a recent flash that got to you. Go back to it for a moment: where you were, and who was there. It need not be the worst one.',
				],
				write: [
					{
						id: 'loop-body',
						label: 'Where I was, and what my body did',
						example: 'On the bus. Heat in my chest, then a soaked back.',
					},
					{
						id: 'loop-thought',
						label: 'What went through my mind',
						example: 'Not again. I will arrive looking a mess.',
					},
				],
			},
			{
				title: 'And then',
				text: [
					'Now the other half. Try to look at it as you would a friend’s story, with interest and without blame.',
				],
				choose: {
					id: 'loop-feelings',
					label: 'What I felt',
					options: {
						embarrassed: 'Embarrassed',
						anxious: 'Anxious',
						angry: 'Angry',
						trapped: 'Trapped',
						sad: 'Sad',
						weary: 'Worn out',
					},
				},
				write: [
					{
						id: 'loop-action',
						label: 'What I did',
						example: 'Got off two stops early, and was cross all morning.',
					},
				],
			},
		],
		takeaway: 'Body, thought, feeling and action feed one another. Easing any one of them can ease the rest.',
		toTry: 'After a flash, name its four parts to yourself. Afterwards is soon enough.',
		sources: ['societyCbt'],
	},

	'slower-breath': {
		pages: [
			{
				title: 'The part you can steer',
				text: [
					'When something alarms you, your heart speeds up, your muscles brace and your breath goes quick and high. You cannot order your heart to slow down. You can slow your breath, and the rest of the alarm tends to follow it.',
					'It helps to be clear about what this is for. In studies, slow breathing by itself did not stop hot flashes. If you breathe in order to make one go away, you will be checking whether it has gone, and that is one more kind of struggle.',
					'Think of it as a handrail. The stairs are just as long, but you have something to hold.',
				],
			},
			{
				title: 'Low, slow and light',
				text: [
					'Try each of these as you read. If you have a lung or heart condition, keep to whatever pace is easy for you.',
				],
				points: [
					[
						'Low',
						'Rest a hand below your ribs. Let the breath move that hand, while your shoulders stay down.',
					],
					[
						'Slow',
						'Breathe in for about four, and out for about six. The long breath out matters more than the count.',
					],
					[
						'Light',
						'Take no more air than usual. If you feel dizzy or tingly, the breaths are too big. Breathe normally for a while.',
					],
				],
			},
			{
				title: 'Try it for a minute',
				text: [
					'Open the cooldown and choose “Just practise”. It will bring you back here. Your mind will wander, and noticing that and coming back is the whole skill.',
					'Some people feel more anxious when they watch their breath. If you do, attend to the soles of your feet instead. That does the same job.',
				],
				guide: 'cooldown',
				quiz: {
					question: 'How was that?',
					options: [
						[
							'Calming',
							'Good. It will be harder to find in the middle of a flash, which is the reason to practise when all is quiet.',
						],
						[
							'Awkward',
							'That is usual at first. Try a shorter count, such as three in and four out, and let it lengthen by itself.',
						],
						[
							'I felt nothing much',
							'That is fine. You are learning the way while it is light, so that you can find it in the dark.',
						],
					],
				},
			},
			{
				title: 'Give it a home',
				text: [
					'A new habit lasts better when it leans on an old one. Pick something that already happens every day, and put six slow breaths beside it. If you forget for a few days, nothing is lost.',
				],
				write: [
					{
						id: 'breathing-moment',
						label: 'I will take six slow breaths when',
						example: 'The kettle is on, or I have just parked.',
					},
				],
			},
		],
		takeaway: 'A slow breath will not switch a flash off. It gives you something to hold while one passes.',
		toTry: 'Take six slow breaths at your chosen moment, when you are not having a flash.',
		sources: ['societyCbt', 'societyNonHormone'],
	},

	stress: {
		pages: [
			{
				title: 'A crowded time of life',
				text: [
					'Menopause seldom arrives in a quiet year. It may come along with teenagers, ageing parents, money worries, a demanding job or an illness of your own.',
					'Stress is what you feel when the demands on you seem greater than what you have to meet them with. It did not cause your menopause. But many women find that it sets off flashes, and anything is harder to bear when you are already stretched.',
					'It also builds so gradually that other people may notice first. It is worth knowing your own early signs.',
				],
				choose: {
					id: 'stress-signs',
					label: 'When I am stretched, I notice',
					options: {
						tension: 'A tight jaw or neck',
						snapping: 'Snapping',
						rushing: 'Rushing',
						racing: 'A racing mind',
						withdrawing: 'Going quiet',
						comfort: 'More wine or snacks',
					},
				},
			},
			{
				title: 'Put it where you can see it',
				text: [
					'Carried in the head, demands blur into one weight. On a page they are separate things, and some are smaller than others. List what is on you at the moment. Count the unseen work too, such as remembering everything for everyone.',
				],
				write: [
					{
						id: 'load',
						label: 'What I am carrying',
						example: 'Dad’s appointments. The audit. Every meal. Not sleeping.',
					},
				],
			},
			{
				title: 'Three kinds of load',
				text: [
					'Some stress is a sign that too much is being asked of you, and no way of thinking makes that fair. Still, different loads need different handling. See which kind each of yours is.',
				],
				points: [
					[
						'It can be changed',
						'It could be shared, put off, dropped or done less well. Look for the first small step.',
					],
					[
						'It has to be carried',
						'An illness or a loss cannot be solved. It calls for rest, company and less of everything else.',
					],
					[
						'It comes from a rule',
						'“I must never let anyone down.” Ask who made the rule, and whether you would hold a friend to it.',
					],
				],
				quiz: {
					question: 'You are worn out, and are asked to take on one more thing. What could you say?',
					options: [
						[
							'Yes, of course',
							'Sometimes you will want to. If the yes comes out before you have thought, a rule may be answering for you.',
						],
						[
							'Let me tell you tomorrow',
							'This is a useful sentence to keep ready. It gives you time to find out what you want.',
						],
						[
							'I cannot this month',
							'Clear and polite. A pang of guilt may follow. That shows that it is new, and not that it was wrong.',
						],
					],
				},
			},
			{
				title: 'Make one thing lighter',
				text: [
					'Choose one item, and not the largest. What would make it a little lighter this week? Say what you will do, and when.',
				],
				recall: { id: 'load', label: 'You are carrying' },
				write: [
					{
						id: 'lighter',
						label: 'One thing I will make lighter',
						example: 'Tonight I will ask my brother to take Thursday’s appointment.',
					},
				],
			},
		],
		takeaway: 'You do not have to put everything down. One thing, a little lighter, counts.',
		toTry:
			'When you notice one of your early signs, stop for one slow breath. If stress sits in your muscles, try this guide.',
		guide: 'muscles',
		sources: ['societyCbt', 'nhsSelfCare'],
	},

	'something-for-you': {
		pages: [
			{
				title: 'What goes first',
				text: [
					'When you are tired, you drop whatever seems optional: the swim, the choir, the call to a friend. The duties stay. It is a sensible way to get through a week.',
					'Over months it has a cost, because the optional things were the ones that gave something back. Life narrows to work and recovery. Mood sinks, and then even less seems worth the effort.',
					'Changing hormones and broken sleep can lower mood by themselves. This narrowing adds to it, and it is a part that you can reach.',
				],
				diary: 'mood',
				write: [
					{
						id: 'dropped',
						label: 'What has slipped out of my week',
						example: 'Swimming, lunch with Jo, and reading anything longer than a message.',
					},
				],
			},
			{
				title: 'Doing comes before wanting to',
				text: [
					'It is natural to wait until you feel like it. When you are low or worn out, the order is often the other way round. You go without much wish to, and a little of the wish turns up on the way.',
					'So make it small enough to do on a poor day. Ten minutes outside is better than a long walk that never happens. It need not be useful or good for you, either. Think of what you used to enjoy, what leaves you quietly pleased, and who is easy to be with.',
				],
				choose: {
					id: 'missed-things',
					label: 'What have you been missing?',
					options: {
						outdoors: 'Being outside',
						moving: 'Moving',
						friends: 'A friend',
						making: 'Making things',
						music: 'Music',
						reading: 'Reading',
						alone: 'Time alone',
					},
				},
			},
			{
				title: 'Put one thing back',
				text: [
					'Choose one, and give it a day and a time, as you would for someone else’s appointment. Then think about what is most likely to get in the way, and have a smaller version ready.',
				],
				write: [
					{
						id: 'for-me',
						label: 'Something for me',
						example: 'A walk by the river with Jo, on Saturday mornings.',
					},
					{ id: 'for-me-smaller', label: 'If I am too tired, I will', example: 'Phone her from the garden.' },
				],
			},
			{
				title: 'When it is more than a low patch',
				text: [
					'If you have felt low, or have enjoyed almost nothing, on most days for two weeks, please see a doctor. That may be depression. It is common, it can be treated, and it needs more than a course on a phone.',
					'If you ever have thoughts of ending your life or harming yourself, call a crisis line straight away. You do not have to be sure that it is bad enough. The numbers are here, on the course’s page and in Ask.',
				],
				shows: 'urgentHelp',
			},
		],
		takeaway: 'The things that restore you are part of how you cope. They need not be earned first.',
		toTry: 'Do your one thing, or its smaller version. Notice how you feel before and after.',
		sources: ['societyCbt', 'nhsLowMood'],
	},
};
