import DiaryOnItsWay from '@/components/sync/DiaryOnItsWay';
import PastImports from '@/components/transfer/PastImports';
import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { List, Row } from '@/components/ui/list';
import { Failure } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { SOURCES } from '@/constants/transfer';
import { useHasWholeDiary } from '@/hooks/sync/useHasWholeDiary';

export default function ChooseFile({ error, onChoose }) {
	const hasWholeDiary = useHasWholeDiary();
	return (
		<Screen className="gap-5" scrollProps={{ tabIndex: 0 }}>
			<Failure error={error} />
			<Text variant="muted">
				Bring your history with you. You will see what was found before anything is saved, and your own
				answers are never changed.
			</Text>
			{!hasWholeDiary && (
				<Field hint="Evenkeel needs all of it before an import, to know which days are empty.">
					<DiaryOnItsWay />
				</Field>
			)}
			<Button icon="file-plus" disabled={!hasWholeDiary} onPress={onChoose}>
				Choose a file
			</Button>
			<PastImports />
			<Section title="What Evenkeel can read">
				<List>
					{Object.values(SOURCES).map(({ name, how, icon, tone }) => (
						<Row key={name} icon={icon} tone={tone} title={name} detail={how} />
					))}
				</List>
			</Section>
		</Screen>
	);
}
