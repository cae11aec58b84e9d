const lesson = (id, title, minutes) => ({ id, title, minutes });

/** The course without its words, which lessons.js holds. */
export const WEEKS = [
	{
		number: 1,
		title: 'What is happening, and stress',
		tone: 'treatment',
		lessons: [
			lesson('what-a-flash-is', 'What a hot flash is', 5),
			lesson('the-loop', 'The loop around a flash', 6),
			lesson('slower-breath', 'A slower breath', 5),
			lesson('stress', 'What you are carrying', 5),
			lesson('something-for-you', 'Something for you', 6),
		],
	},
	{
		number: 2,
		title: 'Hot flashes, and their thoughts',
		tone: 'warm',
		lessons: [
			lesson('your-flashes', 'When your flashes come', 6),
			lesson('catching', 'Catching a thought', 5),
			lesson('answering', 'Answering it', 5),
			lesson('in-company', 'A flash in a meeting', 6),
			lesson('riding-it-out', 'Riding out a flash', 6),
		],
	},
	{
		number: 3,
		title: 'Night sweats and sleep',
		tone: 'sleep',
		lessons: [
			lesson('your-nights', 'What your nights are like', 5),
			lesson('sleep-habits', 'Giving sleep its chance', 5),
			lesson('wind-down', 'Building a wind-down', 5),
			lesson('worry', 'Setting a worry aside', 6),
			lesson('awake-at-three', 'Awake at three', 6),
		],
	},
	{
		number: 4,
		title: 'Keeping it going',
		tone: 'mood',
		lessons: [
			lesson('tired-days', 'After a bad night', 6),
			lesson('taking-back', 'Taking something back', 7),
			lesson('on-your-side', 'On your own side', 6),
			lesson('hard-weeks', 'When a hard week comes', 6),
			lesson('your-plan', 'Your own plan', 7),
		],
	},
];

export const LESSONS = WEEKS.flatMap((week) => week.lessons.map((each) => ({ ...each, week })));

export const lessonWithId = (id) => LESSONS.find((each) => each.id === id);

/** The first unfinished lesson after the one that she finished last, or else before it. Null once all are done. */
export function nextLesson(finishedLessons) {
	const finished = finishedLessons.filter(({ id }) => lessonWithId(id));
	const latest = finished.reduce((a, b) => (b.finishedAt > a.finishedAt ? b : a), finished[0]);
	const after = LESSONS.findIndex(({ id }) => id === latest?.id) + 1;
	const isOpen = (each) => !finished.some(({ id }) => id === each.id);
	return LESSONS.slice(after).find(isOpen) ?? LESSONS.find(isOpen) ?? null;
}
