// How far an item's days gather in a phase. docs/patterns.md gives the method.

const LAGS = 4;

/** How much more a sum of these days varies than if each were independent, because symptoms come in runs. */
function inflationOf(residuals) {
	const products = (lag) => {
		let sum = 0;
		for (let day = lag; day < residuals.length; day++) sum += residuals[day] * residuals[day - lag];
		return sum;
	};
	const variance = products(0);
	let inflation = 1;
	for (let lag = 1; variance > 0 && lag <= LAGS; lag++)
		inflation += (2 * (1 - lag / (LAGS + 1)) * Math.max(0, products(lag))) / variance;
	return inflation;
}

function countsIn({ first, last, start, end }, answers) {
	const [inside, outside] = [0, 1].map(() => ({ support: 0, total: 0 }));
	for (let day = start; day <= end; day++) {
		const side = day >= first && day <= last ? inside : outside;
		if (answers[day] === null) continue;
		side.total += 1;
		if (answers[day]) side.support += 1;
	}
	return { inside, outside };
}

/** The Cochran–Mantel–Haenszel score of some cycles, from the `support` and `total` of their two sides. */
function scoreOf(cycles) {
	let excess = 0;
	let variance = 0;
	for (let index = 0; index < cycles.length; index++) {
		const { inside, outside } = cycles[index];
		const days = inside.total + outside.total;
		const share = (inside.support + outside.support) / days;
		excess += inside.support - inside.total * share;
		if (days > 1) variance += (inside.total * outside.total * share * (1 - share)) / (days - 1);
	}
	return variance > 0 ? (excess - 0.5) / Math.sqrt(variance) : 0;
}

/**
 * The score with unlogged days taken as clear, from the indexes of the days on which an item `came`. Some women log
 * only days with something on them, so a link must reach this too. It is quick, so it is asked first.
 */
export function calendarScore(cycles, came) {
	let next = 0;
	const counted = [];
	for (let index = 0; index < cycles.length; index++) {
		const { first, last, start, end } = cycles[index];
		let inside = 0;
		let outside = 0;
		for (let day = came[next]; day <= end; day = came[++next]) {
			if (day < start) continue;
			if (day < first || day > last) outside += 1;
			else inside += 1;
		}
		const total = (last < end ? last : end) - (first > start ? first : start) + 1;
		counted.push({
			inside: { support: inside, total },
			outside: { support: outside, total: end - start + 1 - total },
		});
	}
	return scoreOf(counted);
}

/**
 * Compares a phase with the other days of the same cycles. `answers` has true, false or null for each day.
 * A cycle counts when any day of its phase is known. It is `raised` when the item came more often in the phase.
 * @returns {{ score, total, support, raised, inside: { support, total }, outside: { support, total } }}
 */
export function evidenceFor(cycles, answers) {
	const known = cycles
		.map((cycle) => ({ ...cycle, ...countsIn(cycle, answers) }))
		.filter(({ inside }) => inside.total > 0);
	const sum = (side) => ({
		support: known.reduce((days, cycle) => days + cycle[side].support, 0),
		total: known.reduce((days, cycle) => days + cycle[side].total, 0),
	});
	const [inside, outside] = [sum('inside'), sum('outside')];
	const difference = inside.support / inside.total - (outside.support / outside.total || 0);

	// What is left of each day once its cycle's level and the phase's difference are taken away.
	const residuals = new Float64Array(answers.length);
	for (const cycle of known) {
		const days = cycle.inside.total + cycle.outside.total;
		const level = (cycle.inside.support + cycle.outside.support - difference * cycle.inside.total) / days;
		for (let day = cycle.start; day <= cycle.end; day++) {
			if (answers[day] === null) continue;
			residuals[day] = answers[day] - level - (day >= cycle.first && day <= cycle.last ? difference : 0);
		}
	}

	return {
		score: scoreOf(known) / Math.sqrt(inflationOf(residuals)),
		total: known.length,
		support: known.filter((cycle) => cycle.inside.support > 0).length,
		raised: known.filter(
			(cycle) =>
				cycle.inside.support / cycle.inside.total > (cycle.outside.support / cycle.outside.total || 0),
		).length,
		inside,
		outside,
	};
}
