import { randomUUID } from 'node:crypto';
import {
	costsAMessage,
	dailyAllowance,
	isUrgent,
	nextLocalMidnight,
} from '@evenkeel/core/assistant/allowance';
import { localDate, rangeEnding } from '@evenkeel/core/dates';
import { findRecords, listRecords, writeRecords } from '../db/records.js';
import { presentUser, withLockedUser } from '../db/users.js';
import { Refusal } from '../http/refusal.js';
import { hasRoomFor } from '../sync/usage.js';
import { reworded } from './wording.js';

const FOLLOW_UP_MS = 30 * 60_000;

async function allowanceOf(db, user, now) {
	const { tier, timezone } = presentUser(user, now);
	const date = localDate(now, timezone);
	const [usage = { id: date, date, count: 0 }] = await findRecords(db, user.id, 'chatUsage', [date]);
	return { usage, limit: dailyAllowance(tier === 'plus'), resetsAt: nextLocalMidnight(now, timezone) };
}

function refuseIfSpent({ usage, limit, resetsAt }, reply) {
	if (usage.count < limit || isUrgent(reply)) return;
	const message = `You have used today’s ${limit} messages. They reset at midnight.`;
	throw new Refusal(429, 'chat_limit', message, { limit, remaining: 0, resetsAt });
}

/** What a follow-up follows. Its subject looks past any thanks or question that had no answer. */
function replyAtHand(messages, now) {
	const recent = messages.filter(
		({ role, at }) => role === 'assistant' && now - Date.parse(at) < FOLLOW_UP_MS,
	);
	return {
		previousTopic: recent.findLast(({ kind }) => kind !== 'off_topic')?.topic,
		recentAlarm: recent.findLast(isUrgent)?.kind,
	};
}

/** Her question and its reply as records, timed to sort after the message before them. */
function exchangeOf({ id, message, summary }, reply, { date, now, previous }) {
	const start = Math.max(now, previous ? Date.parse(previous.at) + 1 : 0);
	const parts = [
		{ id, role: 'user', text: message },
		{ id: `${id}-reply`, role: 'assistant', ...reply },
	];
	return parts.map((part, position) => {
		const at = new Date(start + position).toISOString();
		return { ...part, usedHistory: Boolean(summary), date, at, updatedAt: at };
	});
}

function present(chatMessages, { usage, limit, resetsAt }) {
	const { kind, text, sources } = chatMessages.find(({ role }) => role === 'assistant');
	return {
		kind,
		text,
		sources,
		limit,
		remaining: Math.max(0, limit - usage.count),
		resetsAt,
		chatMessages,
		chatUsage: [usage],
	};
}

/** Replies to a message. The count and the exchange are stored together under her lock, or not at all. */
export async function answer(services, user, { id = randomUUID(), message, summary, wording }, log) {
	const { db, assistant, chatWording } = services;
	const now = services.now();
	const before = await allowanceOf(db, user, now);
	const earlier = await listRecords(db, user.id, 'chatMessages', rangeEnding(before.usage.date, 2));
	// Within a day, records are listed by id.
	earlier.sort((a, b) => a.at.localeCompare(b.at));
	const found = await assistant.reply(message, { summary, ...replyAtHand(earlier, now) });
	// Wording is slow, so it happens before the lock is taken.
	const reply =
		chatWording && wording && before.usage.count < before.limit
			? await reworded(chatWording, message, found, log)
			: found;

	const answered = await withLockedUser(db, user.id, async (trx, lockedUser) => {
		const allowance = await allowanceOf(trx, lockedUser, now);
		const exchange = exchangeOf({ id, message, summary }, reply, {
			date: allowance.usage.date,
			now,
			previous: earlier.at(-1),
		});
		const stored = await findRecords(
			trx,
			user.id,
			'chatMessages',
			exchange.map((record) => record.id),
		);
		if (stored.length > 0) return present(stored, allowance);

		refuseIfSpent(allowance, reply);
		const count = allowance.usage.count + (costsAMessage(reply) ? 1 : 0);
		const usage = { ...allowance.usage, count, updatedAt: new Date(now).toISOString() };
		// Past her quota she is still answered, and only her phone keeps the exchange.
		const kept = (await hasRoomFor(trx, user.id, 'chatMessages', exchange)) ? exchange : [];
		const entries = kept.map((record) => ({ entity: 'chatMessages', record }));
		await writeRecords(trx, user.id, [...entries, { entity: 'chatUsage', record: usage }], now);
		return present(exchange, { ...allowance, usage });
	});
	return { ...answered, offersWording: Boolean(chatWording) };
}
