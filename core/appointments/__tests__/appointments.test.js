import assert from 'node:assert/strict';
import { test } from 'node:test';
import { daysAgo, REPORT_DAY as today } from '../../../test/support/reports.js';
import { doseReview } from '../../../test/support/visits.js';
import { nextReview } from '../../treatments/checks.js';
import {
	appointmentPrompt,
	appointmentReminders,
	hasReviewInHand,
	reportForNext,
	reviewChange,
	splitAppointments,
} from '../appointments.js';
import { missingFor } from '../preparation.js';
import { questionAbout } from '../savedQuestions.js';

const inDays = (days, fields) => ({ id: 'a', day: daysAgo(-days), purpose: 'review', ...fields });

test('Today speaks from five days before an appointment until it is noted, or two weeks have passed', () => {
	const stepOf = (...appointments) => appointmentPrompt(appointments, today)?.step;
	assert.deepEqual(
		[6, 5, 1, 0, -1, -14, -15].map((days) => stepOf(inDays(days))),
		[undefined, 'prepare', 'prepare', 'today', 'note', 'note', undefined],
	);
	assert.equal(stepOf(inDays(2, { preparedOn: today })), 'prepared');
	assert.equal(stepOf(inDays(2, { preparedOn: daysAgo(60) })), 'prepare');
	assert.equal(stepOf(inDays(0, { notedOn: today })), undefined);
	assert.equal(stepOf(inDays(60), inDays(-2)), 'note');
});

test('the page that she has paid for is found again, but not one from an earlier visit', () => {
	const made = (age, status = 'ready') => ({
		id: age,
		status,
		rangeEnd: daysAgo(age),
		createdAt: daysAgo(age),
	});
	const idAmong = (reports, ...earlier) =>
		reportForNext(splitAppointments([inDays(1), ...earlier], today), reports)?.id;
	assert.equal(idAmong([made(9), made(2), made(1, 'failed')]), 2);
	assert.equal(idAmong([made(40)]), undefined);
	assert.equal(idAmong([made(9)], inDays(-8)), undefined);
});

test('a review that is booked, or not yet noted, needs no booking', () => {
	const appointments = [inDays(21), inDays(-2), inDays(-30), inDays(3, { purpose: 'other' })];
	assert.deepEqual(
		appointments.map((each) => hasReviewInHand([each], today)),
		[true, true, false, false],
	);
});

test('a finding becomes a question in her own voice', () => {
	assert.equal(
		questionAbout('You woke about 3 times on nights after alcohol'),
		'I woke about 3 times on nights after alcohol. What could help?',
	);
});

test('reminders come only when she asks, and not to prepare once she has', () => {
	const datesOf = (fields) => appointmentReminders([inDays(10, fields)]).map(({ date }) => date);
	assert.deepEqual(datesOf({}), []);
	assert.deepEqual(datesOf({ remind: true }), ['2026-12-07', '2026-12-09']);
	assert.deepEqual(datesOf({ remind: true, preparedOn: today }), ['2026-12-09']);
});

test('getting ready asks only what her diary does not hold', () => {
	const askedOf = (diary) =>
		Object.entries(missingFor(inDays(3), { ...diary, today })).flatMap(([name, isMissing]) =>
			isMissing ? name : [],
		);
	assert.deepEqual(askedOf({ user: {} }), [
		'birthYear',
		'lastPeriod',
		'medicalContext',
		'treatments',
		'checkUp',
		'measurements',
	]);
	const { diary } = doseReview();
	assert.deepEqual(askedOf(diary), ['medicalContext']);
	assert.deepEqual(askedOf({ ...diary, appointments: [inDays(-90, { preparedOn: daysAgo(92) })] }), []);
});

test('noting a review sets the next one, and an older appointment or an unrelated one leaves it', () => {
	const { treatments } = doseReview().diary;
	const after = (appointment, date, user = { reviewOn: '2026-12-20' }) =>
		nextReview({ treatments, today, user: { ...user, ...reviewChange(appointment, date, user) } }).date;
	assert.equal(after(inDays(0), '2027-02-28'), '2027-02-28');
	assert.equal(after(inDays(0), null), '2027-11-30');
	assert.equal(after(inDays(0, { purpose: 'other' }), null), '2026-12-20');
	assert.equal(after(inDays(-90), today, { reviewedOn: daysAgo(5), reviewOn: '2027-05-01' }), '2027-05-01');
});
