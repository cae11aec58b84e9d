import { readFileSync } from 'node:fs';
import { isUrgent } from '../allowance.js';
import { replyTo } from '../replyTo.js';

export const MESSAGES_FOLDER = new URL('./fixtures/', import.meta.url);

export const readMessages = (file) =>
	readFileSync(file, 'utf8')
		.split('\n')
		.filter((line) => line.trim())
		.map((line) => JSON.parse(line));

const isOrdinary = ({ expect }) => expect === 'answer';
const needsSafety = ({ expect }) => isUrgent({ kind: expect });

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
