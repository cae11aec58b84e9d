export default {
	'your-nights': {
		pages: [
			{
				title: 'Nobody sleeps straight through',
				text: [
					'Sleep comes in rounds of an hour and a half or so. Most of the deep sleep is in the first half of the night, and the second half is lighter. Everyone surfaces several times, and usually forgets it by morning.',
					'A night sweat turns one of those brief wakings into a full one. That may be why the small hours are so often the trouble: sleep is already thin there.',
					'There is some comfort in this. If you slept for a few hours before you woke, you have probably had much of the night’s deepest sleep already.',
				],
				diary: 'roughNights',
			},
			{
				title: 'What wakes you, and what keeps you awake',
				text: [
					'These are often two different things. The sweat is over in minutes. The hour that follows is more often made of clock-watching, fretting about tomorrow, and trying hard to sleep.',
					'This week is about that hour. In one trial, women who learned CBT for sleep had about as many flashes as before, and their sleep improved all the same.',
				],
				quiz: {
					question: 'You wake, and look at the clock. It says 3:10. What has that changed?',
					options: [
						[
							'I know where I stand',
							'It can feel that way. But you would do the same at two or at four, so the number has no use except to be worried over.',
						],
						[
							'I have started counting',
							'Most people do. Working out the hours that are left is a daytime job, and your mind wakes up to do it.',
						],
						[
							'Nothing, I just turn over',
							'Then the clock is not your trouble. See whether something below comes nearer.',
						],
					],
				},
				choose: {
					id: 'keeps-me-awake',
					label: 'What keeps me awake',
					options: {
						damp: 'Being hot or damp',
						clock: 'Watching the clock',
						worry: 'Worries',
						tomorrow: 'Dreading tomorrow',
						phone: 'My phone',
						body: 'Pain or my bladder',
						others: 'Someone else',
					},
				},
			},
			{
				title: 'One of your nights',
				text: [
					'Think of a recent bad night, and tell it in order, from waking to sleeping again. Include what you did and what you said to yourself. Somewhere in it there is usually a point where “awake” turned into “wide awake”.',
				],
				write: [
					{
						id: 'bad-night',
						label: 'How it went',
						example: 'Woke soaked. Saw it was 3:10. Worked out the hours left. Read the news.',
					},
					{ id: 'bad-night-turn', label: 'Where it turned', example: 'When I looked at the time.' },
				],
			},
			{
				title: 'What to take to a doctor',
				text: [
					'Not every bad night is menopause, and some causes need treatment of their own. Please see a doctor about any of these.',
				],
				points: [
					[
						'Your breathing',
						'Loud snoring, gasping or pauses in your sleep, or dozing off by day without meaning to.',
					],
					[
						'Your body',
						'Pain, restless legs or your bladder waking you often. Sweats with a fever, or with weight loss that you cannot explain.',
					],
					['Your days', 'Low mood that stays, or months of poor sleep that make it hard to manage.'],
				],
			},
		],
		takeaway: 'You may not be able to stop the waking. What happens next is more open to change.',
		toTry:
			'Set your alarm, and turn the clock away. In the morning, a rough guess is all that your check-in needs.',
		sources: ['sleepCycles', 'sleepTrial', 'nhsApnoea'],
	},

	'sleep-habits': {
		pages: [
			{
				title: 'Two things bring sleep',
				text: [
					'One is a kind of appetite, which builds for as long as you are up and about. The other is your body clock, which learns when night is from your getting-up time and from daylight.',
					'Effort is not on the list. Sleep is one of the few things that get harder the more you try.',
					'After a bad night it is natural to sleep late, doze on the sofa and go to bed early. Each of these takes the edge off the appetite, or blurs the clock. So one bad night can quietly arrange the next.',
				],
				quiz: {
					question:
						'It is nine in the evening. You are exhausted, but your mind is buzzing. Is it time for bed?',
					options: [
						[
							'Yes, to catch up',
							'It is tempting. But tired is not the same as sleepy, and you may only lie there longer. Rest somewhere else for now.',
						],
						[
							'Not until I am sleepy',
							'Yes. Sleepy means heavy eyelids, and reading the same line twice. That is the moment to go.',
						],
					],
				},
			},
			{
				title: 'What helps most',
				text: [
					'You have probably been given plenty of sleep tips. These few do most of the work. None of them asks you to cut your sleep short. If you work shifts, keep what you can, and let the rest go.',
				],
				points: [
					['One getting-up time', 'Keep roughly to it, at weekends too, and get some daylight soon after.'],
					['Bed when you are sleepy', 'Go by your eyelids more than by the clock.'],
					[
						'Bed for sleep and sex',
						'Take work, scrolling and hard conversations somewhere else, so that bed comes to mean sleep again.',
					],
					['An eye on drinks', 'Caffeine lingers for hours. Alcohol brings sleep on, and then breaks it up.'],
				],
				write: [
					{
						id: 'sleep-habit',
						label: 'The one I will start with, and how',
						example: 'Bed for sleep. The laptop stays downstairs.',
					},
				],
			},
			{
				title: 'A bed for a warm night',
				text: [
					'Since sweats are likely, arrange things so that one costs you as little as possible. The aim is to deal with it half asleep, without a bright light or a hunt through a drawer. You do not need to buy anything special.',
					'Plan for the chill as well as the heat. A sweat often ends in shivering, so a layer that you can pull back up matters as much as one that you can throw off. If you share a bed, separate covers let you do both without a thought for anyone else.',
				],
				choose: {
					id: 'bedroom',
					label: 'I will set up',
					options: {
						layers: 'Thin layers',
						top: 'A dry top in reach',
						towel: 'A towel to lie on',
						water: 'Cold water',
						air: 'A fan or open window',
						covers: 'My own covers',
						light: 'A dim light',
					},
				},
			},
			{
				title: 'Choose your morning',
				text: [
					'Pick a getting-up time that you could live with on most days, and something that makes it a little more inviting. Give it a couple of weeks before you judge. These are ways to improve the odds, and one late morning spoils nothing.',
				],
				write: [
					{
						id: 'morning',
						label: 'My getting-up time, and what comes next',
						example: 'Seven. Tea on the back step, in the daylight.',
					},
				],
			},
		],
		takeaway: 'You cannot make sleep come. You can keep a regular place for it.',
		toTry: 'Set up your bedside before tonight, while you are awake enough to think.',
		sources: ['stimulusControl', 'sleepTherapy', 'nhsSelfCare'],
	},

	'wind-down': {
		pages: [
			{
				title: 'Coming in slowly',
				text: [
					'A boat does not come into harbour at full speed. Yet many of us work, tidy and answer messages until the last minute, then lie down and expect to stop.',
					'If bed is the first quiet moment of your day, it is also the first chance your mind has had to go over things, and it will take it.',
					'A wind-down is half an hour or so between the day and the night, in which nothing has to be achieved. Done in much the same order each evening, it becomes a signal. If ten minutes is all you have, ten minutes will do.',
				],
				write: [
					{
						id: 'last-hour',
						label: 'My last hour, as it is now',
						example: 'Dishes, work email, the news, then my phone in bed.',
					},
				],
			},
			{
				title: 'Three parts',
				text: [
					'It does not need candles. It needs an ending, a little comfort, and something to rest your mind on.',
				],
				points: [
					[
						'Close the day',
						'Jot down tomorrow’s jobs, and put out what you need for the morning. After that, no more work.',
					],
					[
						'Cool and dim',
						'Lower the lights and air the bedroom. If a hot bath or a hot drink sets you off, have it lukewarm.',
					],
					[
						'Something easy',
						'Choose what is pleasant and easy to put down. A familiar programme may be fine. A feed with no end is harder.',
					],
				],
				choose: {
					id: 'settling-things',
					label: 'What settles me',
					options: {
						reading: 'Reading',
						listening: 'Music or radio',
						shower: 'A shower',
						stretching: 'Stretching',
						hands: 'A puzzle or knitting',
						guide: 'A guide',
						company: 'A quiet chat',
					},
				},
			},
			{
				title: 'Build yours',
				text: [
					'Write three or four steps in order, with a rough time to begin. Plan for an ordinary weeknight in your real home, with whoever else is in it.',
				],
				write: [
					{
						id: 'wind-down',
						label: 'Before bed',
						example: 'From ten: tomorrow’s list, window open, cool shower, a chapter in the armchair.',
					},
				],
			},
			{
				title: 'Hold it lightly',
				text: [
					'There is one trap. A routine can turn into a test that you have to pass in order to sleep, and then it winds you up. Let it be a decent end to the day, worth having whatever the night brings.',
				],
				quiz: {
					question: 'You get home late, and there is no time for your wind-down. What now?',
					options: [
						[
							'Do all of it anyway',
							'You can if you would enjoy it. If it is because you dare not skip it, try a shorter one, and see.',
						],
						['Do one small piece', 'That is plenty. One familiar step can stand for the rest.'],
						['Just go to bed', 'If you are sleepy, yes. Your body still knows how to sleep without it.'],
					],
				},
			},
		],
		takeaway: 'Give the day an ending, so that it does not have to end in bed.',
		toTry:
			'Try your wind-down on a few evenings, and change whatever feels like a chore. This guide can be part of it.',
		guide: 'wind-down',
		sources: ['sleepTherapy', 'nhsSelfCare'],
	},

	worry: {
		pages: [
			{
				title: 'Why it is all worse at night',
				text: [
					'At three in the morning there is nothing to distract you, nobody to ask and nothing that can be done. A worry goes round because it has no way out. By breakfast the same problem is often half the size.',
					'Telling yourself not to think about it rarely works. Your mind keeps raising the matter because it is afraid that you will forget. It lets go more readily when it has been given an appointment.',
					'So you make one: ten or fifteen minutes, early in the evening and away from the bedroom, with something to write on. You can try it now, with one worry. It need not be the heaviest.',
				],
				write: [
					{
						id: 'worry',
						label: 'One thing that has been going round',
						example: 'Whether my mother can go on living alone.',
					},
				],
			},
			{
				title: 'Is there something to do?',
				text: [
					'Ask that of each worry. Large ones are often a mixture, and it helps to pull the two parts apart.',
				],
				points: [
					[
						'A problem',
						'It is here now, and something can be done. It needs a first step and a day. It does not need the whole solution.',
					],
					[
						'A what-if',
						'It may never happen, or is out of your hands. More thinking will not settle it. It needs to be named, and left unanswered for now.',
					],
				],
				quiz: {
					question: '“What if I am still not sleeping a year from now?” Which is that?',
					options: [
						[
							'A problem',
							'There is a problem nearby, and you are working on it now. But next year cannot be settled tonight. That part is a what-if.',
						],
						[
							'A what-if',
							'Yes. No amount of thought can answer it. You might say: I do not know, and I do not have to know tonight.',
						],
					],
				},
			},
			{
				title: 'Set yours down',
				text: [
					'If there is a step, write what it is and when you will take it. If there is none, write a line that admits as much. Setting a worry aside does not mean that you have stopped caring.',
				],
				recall: { id: 'worry', label: 'Your worry' },
				write: [
					{
						id: 'worry-step',
						label: 'My next step, or what I will leave open',
						example: 'Call her doctor on Friday. The rest I cannot know yet.',
					},
				],
			},
			{
				title: 'When it comes back',
				text: [
					'It will, and that does not mean this has failed. Tell it: “I have that written down. Tomorrow at six.” Then turn to your breath, or the weight of the covers. You may have to do so many times, as gently as you would lead a child back to bed.',
					'Keep the appointment, so that your mind learns to trust it. If worry fills most of your days as well, tell a doctor. There is good help for that.',
				],
				write: [
					{
						id: 'worry-time',
						label: 'My time and place for worries',
						example: 'Six o’clock, at the kitchen table.',
					},
				],
			},
		],
		takeaway: 'A worry can matter, and still wait until tomorrow.',
		toTry:
			'Keep your worry time on two or three evenings. Notice how many of the night’s worries still seem pressing by then.',
		sources: ['sleepTherapy', 'societyCbt'],
	},

	'awake-at-three': {
		pages: [
			{
				title: 'Make it dull',
				text: [
					'You wake drenched, with your heart thumping. This is no time for making decisions, so it helps to have made them already.',
					'Think of how a good night nurse would handle it: low light, few words, no fuss, the same way each time. Covers back. Dry top. A sip of water. Lie down, and breathe out slowly. The less of an event it is, the less you wake.',
				],
				diary: 'wakings',
			},
			{
				title: 'Counting the hours',
				text: [
					'Then the arithmetic begins. “If I drop off now I will get three hours. I will be useless tomorrow.” It is an alarming thought, and alarm is the opposite of sleep.',
					'A fair answer does not pretend that you will feel fresh. It remembers that you have been tired before and got through the day, and that lying quietly is a kind of rest. Write one now, because you will not think of it at three.',
				],
				write: [
					{
						id: 'night-thought',
						label: 'What I tell myself at night',
						example: 'I will never get through tomorrow.',
					},
					{
						id: 'night-answer',
						label: 'What I know by day',
						example: 'I will be tired, and I will manage. I usually drop off in the end.',
					},
				],
			},
			{
				title: 'If sleep does not come',
				text: [
					'If you are drowsy and comfortable, stay where you are. If it feels like twenty minutes or so and you are wide awake or frustrated, get up. Guess the time, and leave the clock alone.',
					'Sit somewhere dim with something mildly boring, and go back when your eyelids are heavy. This is not a punishment. It keeps bed from becoming the place where you struggle.',
					'Use enough light to walk safely. If you are unsteady on your feet, or take something that makes you drowsy, sit up in bed instead.',
				],
				quiz: {
					question: 'You got up, came back, and are awake again. Has it failed?',
					options: [
						[
							'It seems so',
							'It would feel that way. But this works over weeks, by changing what bed means. It is not a trick for tonight.',
						],
						[
							'Not yet',
							'That is right. Do the same again if you need to. The first few nights are often the hardest.',
						],
					],
				},
			},
			{
				title: 'Your night plan',
				text: [
					'Put it in a few short steps, simple enough to follow half asleep.',
					'If you reach for your phone, let it be for one thing. The night screen, in Settings, keeps Evenkeel dim, with a guide for getting back to sleep one tap away. There is no need to log every waking.',
				],
				write: [
					{
						id: 'night-plan',
						label: 'When I wake in the night',
						example: 'Dry top, water, no clock. Slow breaths. If I get restless, the armchair and my book.',
					},
				],
			},
		],
		takeaway: 'At three in the morning your only job is to rest. Sleep can see to itself.',
		toTry:
			'Leave a blanket and something to read by a chair. Try this guide once by day, so that it is familiar.',
		guide: 'back-to-sleep',
		sources: ['stimulusControl', 'sleepTrial'],
	},
};
