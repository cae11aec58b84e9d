import { columnsAlike } from '@evenkeel/core/transfer/questions';
import ChooseFile from '@/components/transfer/ChooseFile';
import DateOrderQuestion from '@/components/transfer/DateOrderQuestion';
import ImportDone from '@/components/transfer/ImportDone';
import ImportPreview from '@/components/transfer/ImportPreview';
import MoodsQuestion from '@/components/transfer/MoodsQuestion';
import PasswordQuestion from '@/components/transfer/PasswordQuestion';
import ProgressBar from '@/components/transfer/ProgressBar';
import ReadingQuestion from '@/components/transfer/ReadingQuestion';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { useImport } from '@/hooks/transfer/useImport';

function Question({ about, item, choices, onAnswer, onCancel }) {
	const actions = { onAnswer: (given) => onAnswer(about, given), onCancel };
	if (about === 'moods') return <MoodsQuestion moods={choices.moods} {...actions} />;
	const alike = about === 'columns' ? columnsAlike(item, choices.columns) : [];
	return <ReadingQuestion key={item.key} about={about} item={item} alike={alike} {...actions} />;
}

export default function ImportScreen() {
	const { stage, percent, choose, answer, ask, track, save, startOver } = useImport();
	switch (stage.name) {
		case 'choosing':
			return <ChooseFile error={stage.error} onChoose={choose} />;
		case 'locked':
			return <PasswordQuestion {...stage} onAnswer={stage.unlock} onCancel={startOver} />;
		case 'asking':
			return (
				<DateOrderQuestion {...stage} onAnswer={(order) => answer('dateOrder', order)} onCancel={startOver} />
			);
		case 'previewing':
			return stage.question ? (
				<Question
					{...stage.question}
					choices={stage.preview.choices}
					onAnswer={answer}
					onCancel={() => ask(null)}
				/>
			) : (
				<ImportPreview {...stage} onAsk={ask} onTrack={track} onSave={save} onCancel={startOver} />
			);
		case 'done':
			return <ImportDone record={stage.record} written={stage.written} onAnother={startOver} />;
		default:
			return (
				<Screen className="justify-center">
					<Card>
						<ProgressBar
							label={stage.name === 'saving' ? 'Adding to your diary' : 'Reading your file'}
							percent={percent}
						/>
					</Card>
					{stage.name === 'reading' && (
						<Button variant="ghost" onPress={startOver}>
							Cancel
						</Button>
					)}
				</Screen>
			);
	}
}
