import { MOODS } from '@evenkeel/core/diary/vocabulary';
import { asTyped } from '@evenkeel/core/english';
import { counted } from '@evenkeel/core/words';
import { useState } from 'react';
import QuestionScreen from '@/components/transfer/QuestionScreen';
import { Section } from '@/components/ui/section';
import { Segments } from '@/components/ui/segments';
import { Text } from '@/components/ui/text';

const MOST_SHOWN = 40;
const OPTIONS = Object.entries(MOODS).map(([value, label]) => ({ value: Number(value), label }));

export default function MoodsQuestion({ moods, onAnswer, onCancel }) {
	const [placed, setPlaced] = useState(() =>
		Object.fromEntries(moods.map(({ key, reading }) => [key, reading ?? null])),
	);
	return (
		<QuestionScreen
			question="Where do your own moods sit?"
			hint="The file names them, but does not say how good each one is. Any that you skip are left out."
			cancelLabel="Not now"
			onContinue={() => onAnswer(placed)}
			onCancel={onCancel}
		>
			{moods.slice(0, MOST_SHOWN).map(({ key, title, count }) => (
				<Section
					key={key}
					title={asTyped(title)}
					action={<Text variant="caption">{counted(count, 'time')}</Text>}
				>
					<Segments
						label={title}
						tone="mood"
						options={OPTIONS}
						value={placed[key]}
						onChange={(mood) => setPlaced({ ...placed, [key]: mood === placed[key] ? null : mood })}
					/>
				</Section>
			))}
		</QuestionScreen>
	);
}
