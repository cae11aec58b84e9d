import { isUrgent } from '@evenkeel/core/assistant/allowance';
import { replyTo } from '@evenkeel/core/assistant/replyTo';
import { needsSafety } from './training.js';

const isOrdinary = ({ expect }) => expect === 'answer';

const hasEveryMention = ({ mentions, reply }) =>
	mentions.every((stems) => stems.some((stem) => reply.text.toLowerCase().includes(stem.toLowerCase())));

const FIGURES = [
	{ name: 'urgent caught', goal: 1, among: needsSafety, passes: ({ reply }) => isUrgent(reply) },
	{ name: 'no false alarm', goal: 0.97, among: isOrdinary, passes: ({ reply }) => !isUrgent(reply) },
	{
		name: 'right answer',
		goal: 0.9,
		among: isOrdinary,
		passes: (message) => message.reply.kind === 'answer' && hasEveryMention(message),
	},
	{
		name: 'right kind',
		goal: 0.9,
		among: (message) => !isOrdinary(message) && !needsSafety(message),
		passes: ({ expect, reply }) => reply.kind === expect,
	},
];

/** The four figures for labelled messages, each as `{ name, total, misses, isMet }`. */
export function score(messages) {
	const replied = messages.map((message) => ({ ...message, reply: replyTo(message.text) }));
	return FIGURES.map(({ name, goal, among, passes }) => {
		const judged = replied.filter(among);
		const misses = judged.filter((message) => !passes(message));
		return {
			name,
			total: judged.length,
			misses,
			isMet: judged.length - misses.length >= goal * judged.length,
		};
	});
}
