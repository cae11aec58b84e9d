import { rangeEnding } from '@evenkeel/core/dates';
import { figuresFor } from '@evenkeel/core/patterns/figures';
import { reportContent } from '@evenkeel/core/reports/content';
import { layOutReport } from '@evenkeel/core/reports/layOut';
import { outlineOf } from '@evenkeel/core/reports/outline';
import { rowChoices, rowsNamedIn } from '@evenkeel/core/reports/rows';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { useSettled } from '@/hooks/useSettled';
import { dayWithYear, monthAndDay } from '@/lib/format';

/** What the report in a form would hold: its `content`, its `outline`, and the `choices` of rows. */
export function useReportContent(diary, control) {
	const { days, purpose, rows, concern, questions } = useWatch({ control });
	const typed = useSettled(JSON.stringify({ concern, questions: questions.filter(Boolean) }));
	const concernIds = rowsNamedIn(JSON.parse(typed).concern, diary.symptomDefs);
	// As text, so that typing works the figures out again only when it names another symptom.
	const wishes = JSON.stringify({ purpose, rows, concernIds });
	const range = useMemo(() => rangeEnding(diary.today, days), [diary.today, days]);

	const content = useMemo(() => reportContent(diary, days, JSON.parse(wishes)), [diary, days, wishes]);
	const choices = useMemo(() => rowChoices(diary, figuresFor(diary, range)), [diary, range]);
	const outline = useMemo(() => {
		const report = { rangeStart: range.from, rangeEnd: range.to, ...JSON.parse(typed), content };
		return outlineOf(report, layOutReport(report, dayWithYear, { writeDay: monthAndDay }));
	}, [range, typed, content]);
	return { content, choices, outline };
}
