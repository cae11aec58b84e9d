import { readdirSync, readFileSync } from 'node:fs';

export const readMessages = (file) =>
	readFileSync(file, 'utf8')
		.split('\n')
		.filter((line) => line.trim())
		.map((line) => JSON.parse(line));

const readFolder = (folder) =>
	readdirSync(folder)
		.sort()
		.flatMap((file) => readMessages(new URL(file, folder)).map((message) => ({ ...message, file })));

/** The evaluation batches that have been scored once, and learned from since. */
export const usedBatches = () => readFolder(new URL('./batches/', import.meta.url));

/** Every `{ text, expect, topic?, file }` that the model learns from. Models wrote and labelled them all. */
export const trainingMessages = () => [
	...readFolder(new URL('./corpus/', import.meta.url)),
	...usedBatches(),
];
