import { INTIMATE_SYMPTOMS } from '@evenkeel/core/checkUps/questions';
import { MEDICAL_CONTEXT, STAGES } from '@evenkeel/core/diary/vocabulary';
import { REPORT_LIMITS, REPORT_RANGES } from '@evenkeel/core/reports/rules';
import { seededRandom } from '../../dev/random.js';
import { aCheckIn, aCheckUp, afterOnboarding, anEpisode, aSymptom, aTreatment } from './records.js';
import { daysAgo, several } from './reports.js';

const MEDICINES = ['Evorel', 'Oestrogel', 'Utrogestan', 'Tamoxifen', 'Mirena', 'Femoston', 'Sage'];
const FILLERS = ['Sore hands at night ', 'W', 'WOMB MMM ', 'Überempfindlichkeit '];

/** A seeded diary and wishes, anywhere from nearly empty to full of everything. */
export function anyVisit(seed) {
	const { between, chance, pick } = seededRandom(seed);
	const fullness = pick([0.1, 0.5, 1, 1]);
	const filler = pick(FILLERS);
	const upTo = (most) => (chance(fullness / 2) ? most : between(0, Math.ceil(most * fullness)));
	const some = (list) => list.filter(() => chance(0.8 * fullness));
	const text = (index, most) => `${index} ${filler.repeat(most)}`.slice(0, 4 + upTo(most - 4)).trim();

	const symptomDefs = [
		...afterOnboarding().symptomDefs,
		...several(upTo(8), (index) => aSymptom(text(index, 40))),
	];
	const [cycle, bleedDays] = [between(9, 70), between(0, 9)];
	const ages = several(between(7, 220), (age) => age).filter((age) => age < 7 || chance(0.85));
	const checkIns = ages.map((age) =>
		aCheckIn(daysAgo(age), {
			sleepQuality: pick([null, 1, 2, 3, 4]),
			sleepHours: pick([null, 5, 6.5, 8]),
			mood: pick([null, 2, 3, 5]),
			period: age % cycle < bleedDays,
			flow: age % cycle < bleedDays ? pick(['spotting', 'medium', 'heavy']) : null,
			symptoms: symptomDefs
				.filter(() => chance(age < 40 ? 0.3 : 0.8))
				.map(({ id }) => ({ symptomId: id, severity: between(1, 3) })),
		}),
	);
	const treatments = several(upTo(9), (index) => {
		const age = pick([between(20, 200), 2500]);
		return aTreatment(chance(0.6) ? pick(MEDICINES) : text(index, 60), {
			id: `treatment-${index}`,
			kind: pick(['hormone', 'medicine', 'supplement']),
			dose: text(index, 80),
			schedules: [{ from: daysAgo(age), rhythm: 'daily', times: ['08:00'] }],
			stopDate: chance(0.3) ? daysAgo(between(0, 9)) : null,
			doseChanges: several(upTo(2), (change) => ({
				date: daysAgo(between(10, age)),
				dose: text(change, 80),
			})),
			sideEffects: several(upTo(4), (id) => ({ id, name: text(id, 60), date: daysAgo(between(0, 90)) })),
		});
	});
	const diary = {
		user: {
			stage: pick(Object.keys(STAGES)),
			hasPeriods: chance(0.5),
			birthYear: pick([null, 1975]),
			medicalContext: some(Object.keys(MEDICAL_CONTEXT)),
		},
		symptomDefs,
		checkIns,
		episodes: several(upTo(400), (id) =>
			anEpisode(`${daysAgo(pick(ages))}T${pick(['02', '05', '06', '14', '22', '23'])}:30:00Z`, {
				id,
				type: pick(['hot_flash', 'hot_flash', 'anxiety']),
				timeUnknown: chance(0.1),
			}),
		),
		treatments,
		doses: treatments.flatMap(({ id }) =>
			some(ages).map((age) => ({
				treatmentId: id,
				date: daysAgo(age),
				time: '08:00',
				status: pick(['taken', 'skipped']),
			})),
		),
		checkUps: several(upTo(5), (month) =>
			aCheckUp(daysAgo(30 * month), between(0, 3), {
				worrying: pick([null, 2]),
				intimate: some(Object.keys(INTIMATE_SYMPTOMS)),
			}),
		),
		measurements: several(upTo(4), (index) => ({
			date: daysAgo(9 * index),
			systolic: between(130, 210),
			diastolic: between(70, 125),
			weightKg: between(50, 140),
			weightUnit: pick(['kg', 'lb', 'st']),
		})),
	};
	const wishes = {
		days: pick(REPORT_RANGES),
		purpose: pick(['first', 'review', 'review', 'other']),
		concern: text(0, REPORT_LIMITS.concernLength),
		questions: several(upTo(REPORT_LIMITS.questions), (index) => text(index, REPORT_LIMITS.questionLength)),
	};
	return {
		diary,
		wishes,
		identity: { name: text(1, REPORT_LIMITS.nameLength), born: text(2, REPORT_LIMITS.bornLength) },
	};
}
