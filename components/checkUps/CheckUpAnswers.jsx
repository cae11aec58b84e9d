import { IMPACT_LEVELS, IMPACTS, INTIMATE_SYMPTOMS, PHQ4 } from '@evenkeel/core/checkUps/questions';
import { Field } from '@/components/ui/field';
import { List, Row } from '@/components/ui/list';
import { monthAndDay } from '@/lib/format';

function changeWords(name, checkUp, previous) {
	if (!Number.isInteger(previous?.[name])) return null;
	const way = ['Easier than', 'The same as', 'Harder than'][Math.sign(checkUp[name] - previous[name]) + 1];
	return `${way} on ${monthAndDay(previous.date)}`;
}

/** Her answers in words, each beside the `previous` check-up's. */
export default function CheckUpAnswers({ checkUp, previous }) {
	const rowsOf = (items, answers) =>
		Object.entries(items)
			.filter(([name]) => answers[checkUp[name]])
			.map(([name, title]) => ({
				title,
				detail: [answers[checkUp[name]], changeWords(name, checkUp, previous)].filter(Boolean).join(' · '),
			}));
	const groups = {
		'How much symptoms got in the way': rowsOf(IMPACTS, IMPACT_LEVELS),
		'What you noticed': (checkUp.intimate ?? [])
			.map((id) => ({ title: INTIMATE_SYMPTOMS[id] }))
			.filter(({ title }) => title),
		'Worry and mood (PHQ-4)': rowsOf(PHQ4.items, PHQ4.answers),
	};
	return Object.entries(groups)
		.filter(([, rows]) => rows.length > 0)
		.map(([label, rows]) => (
			<Field key={label} label={label}>
				<List>
					{rows.map((row) => (
						<Row key={row.title} {...row} />
					))}
				</List>
			</Field>
		));
}
