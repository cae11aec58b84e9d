import { asTyped } from '@evenkeel/core/english';
import { meaningOf } from '@evenkeel/core/transfer/columns/kinds';
import { CHOOSABLE, firstReading, readingFault } from '@evenkeel/core/transfer/questions';
import { counted, listed } from '@evenkeel/core/words';
import { useState } from 'react';
import QuestionScreen from '@/components/transfer/QuestionScreen';
import ReadingDetails from '@/components/transfer/ReadingDetails';
import { valuesInWords } from '@/components/transfer/readingInWords';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { List, RadioList, Row, SwitchRow } from '@/components/ui/list';
import { READINGS } from '@/constants/transfer';

/** Asks what a column or a tag is. `alike` are columns that the same scale could answer for. */
export default function ReadingQuestion({ about, item, alike, onAnswer, onCancel }) {
	const { key, title, values = [], count, likely = [], isUnclear, reason } = item;
	const [reading, setReading] = useState(isUnclear ? null : item.reading);
	const [isShowingAll, setIsShowingAll] = useState(item.reading.as === 'nothing' && likely.length === 0);
	const [isForAll, setIsForAll] = useState(true);

	const question = about === 'tags' ? `What is “${asTyped(title)}”?` : `What does “${asTyped(title)}” hold?`;
	const shortList = [...likely, item.reading, reading]
		.map((each) => each?.as)
		.filter((as) => as && as !== 'nothing');
	const kinds = isShowingAll ? CHOOSABLE[about] : [...new Set(shortList), 'nothing'];
	const fault = reading && readingFault(reading);
	const isReady = reading && !fault;
	const sharers = reading?.as === 'symptom' ? alike : [];

	function choose(as) {
		if (as !== reading?.as) setReading(firstReading(as, item, about));
		setIsShowingAll(false);
	}

	function answer() {
		const others = isForAll
			? sharers.map((other) => [other.key, { ...other.likely[0], scale: reading.scale }])
			: [];
		onAnswer(Object.fromEntries([[key, reading], ...others]));
	}

	return (
		<QuestionScreen
			question={question}
			hint={
				about === 'tags'
					? `It is in the file ${counted(count, 'time')}.`
					: `${isUnclear ? `${reason} ` : ''}In your file: ${valuesInWords(values)}`
			}
			cancelLabel={isUnclear ? 'Not now' : 'Cancel'}
			onContinue={isReady ? answer : undefined}
			onCancel={onCancel}
		>
			<Field>
				<RadioList
					label={question}
					options={kinds.map((as) => ({ value: as, label: READINGS[as].label }))}
					value={reading?.as}
					onChange={choose}
				/>
				{!isShowingAll && (
					<Button variant="ghost" size="small" onPress={() => setIsShowingAll(true)}>
						Something else
					</Button>
				)}
			</Field>
			{reading && (
				<ReadingDetails
					key={reading.as}
					reading={reading}
					fault={fault}
					onChange={(change) => setReading({ ...reading, ...change })}
				/>
			)}
			{sharers.length > 0 && (
				<List>
					<SwitchRow
						title={`Use this scale for ${counted(sharers.length, 'more symptom')}`}
						detail={asTyped(listed(sharers.map((other) => other.title)))}
						checked={isForAll}
						onChange={setIsForAll}
					/>
				</List>
			)}
			{isReady && values.some((value) => meaningOf(value, reading)) && (
				<Field label="How it will be read">
					<List>
						{values.map((value) => (
							<Row key={value} title={valuesInWords([value])} value={meaningOf(value, reading)} />
						))}
					</List>
				</Field>
			)}
		</QuestionScreen>
	);
}
