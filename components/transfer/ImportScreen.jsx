import ChooseFile from '@/components/transfer/ChooseFile';
import DateOrderQuestion from '@/components/transfer/DateOrderQuestion';
import ImportDone from '@/components/transfer/ImportDone';
import ImportPreview from '@/components/transfer/ImportPreview';
import ProgressBar from '@/components/transfer/ProgressBar';
import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { useImport } from '@/hooks/transfer/useImport';

export default function ImportScreen() {
	const { stage, percent, choose, answer, save, startOver } = useImport();
	switch (stage.name) {
		case 'choosing':
			return <ChooseFile error={stage.error} onChoose={choose} />;
		case 'asking':
			return <DateOrderQuestion {...stage} onAnswer={answer} onCancel={startOver} />;
		case 'previewing':
			return <ImportPreview {...stage} onSave={save} onCancel={startOver} />;
		case 'done':
			return <ImportDone written={stage.written} onAnother={startOver} />;
		default:
			return (
				<Screen className="justify-center">
					<Card>
						<ProgressBar
							label={stage.name === 'saving' ? 'Adding to your diary' : 'Reading your file'}
							percent={percent}
						/>
					</Card>
				</Screen>
			);
	}
}
