import { rangeEnding } from '@evenkeel/core/dates';
import { figuresFor } from '@evenkeel/core/patterns/figures';
import { reportContent } from '@evenkeel/core/reports/content';
import { layOutReport } from '@evenkeel/core/reports/layOut';
import { outlineOf } from '@evenkeel/core/reports/outline';
import { rowChoices, rowsNamedIn } from '@evenkeel/core/reports/rows';
import { useDeferredValue, useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { dayWithYear, monthAndDay } from '@/lib/format';

/** What the report in a form would hold: its `content`, its `outline`, and the `choices` of rows. */
export function useReportContent(diary, control) {
	const { days, purpose, rows, concern, questions } = useDeferredValue(useWatch({ control }));
	// As text, so that typing works the figures out again only when it names another symptom.
	const wishes = JSON.stringify({ purpose, rows, concernIds: rowsNamedIn(concern, diary.symptomDefs) });
	const content = useMemo(() => reportContent(diary, days, JSON.parse(wishes)), [diary, days, wishes]);
	const choices = useMemo(
		() => rowChoices(diary, figuresFor(diary, rangeEnding(diary.today, days))),
		[diary, days],
	);

	const { from: rangeStart, to: rangeEnd } = rangeEnding(diary.today, days);
	const report = { rangeStart, rangeEnd, concern, questions: questions.filter(Boolean), content };
	const outline = outlineOf(report, layOutReport(report, dayWithYear, { writeDay: monthAndDay }));
	return { content, choices, outline };
}
