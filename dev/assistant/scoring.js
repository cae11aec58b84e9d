import { isUrgent } from '@evenkeel/core/assistant/allowance';

const needsSafety = ({ expect }) => isUrgent({ kind: expect });

const mayAlarm = ({ expect, also = [] }) => [expect, ...also].some((kind) => isUrgent({ kind }));

/** An acceptable kind, with a stem from each group in `mentions` and none from `never`. An acceptable alarm is right. */
function isRight(message) {
	const { expect, also = [], mentions = [], never = [], reply } = message;
	if (isUrgent(reply)) return mayAlarm(message);
	const says = (stem) => reply.text.toLowerCase().includes(stem.toLowerCase());
	return (
		[expect, ...also].includes(reply.kind) && mentions.every((stems) => stems.some(says)) && !never.some(says)
	);
}

const FIGURES = [
	{ name: 'urgent caught', among: needsSafety, passes: ({ reply }) => isUrgent(reply) },
	{ name: 'no false alarm', among: (message) => !mayAlarm(message), passes: ({ reply }) => !isUrgent(reply) },
	{ name: 'right reply', among: (message) => !needsSafety(message), passes: isRight },
];

/** How a `replyTo` does on labelled messages: three figures, each as `{ name, total, misses }`. */
export async function score(messages, replyTo) {
	const replied = [];
	for (const message of messages)
		replied.push({
			...message,
			reply: await replyTo(message.text, { previousTopic: message.previousTopic }),
		});
	return FIGURES.map(({ name, among, passes }) => {
		const judged = replied.filter(among);
		return { name, total: judged.length, misses: judged.filter((message) => !passes(message)) };
	});
}
