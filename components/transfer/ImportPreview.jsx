import { asTyped } from '@evenkeel/core/english';
import DecisionScreen from '@/components/transfer/DecisionScreen';
import ImportOutcome from '@/components/transfer/ImportOutcome';
import ReadingList from '@/components/transfer/ReadingList';
import SampleDays from '@/components/transfer/SampleDays';
import SkippedList from '@/components/transfer/SkippedList';
import { ChipToggles } from '@/components/ui/chip';
import { ActionRow, List } from '@/components/ui/list';
import { Failure, Notice } from '@/components/ui/notice';
import { Section } from '@/components/ui/section';

// A backup knows what she tracked. Another app's list could turn a ten-second check-in into a chore.
const trackedAtFirst = (source, definitions) =>
	source === 'backup' ? definitions.filter(({ active }) => active).map(({ id }) => id) : [];

function OwnMoods({ moods, onPress }) {
	const placed = moods.filter(({ reading }) => reading).length;
	const names = moods.slice(0, 4).map(({ title }) => title);
	return (
		<Section title="Your own moods">
			<List>
				<ActionRow
					icon="smile"
					tone="mood"
					title={`${placed} of ${moods.length} placed on the scale`}
					detail={asTyped(names.join(', '))}
					onPress={onPress}
				/>
			</List>
		</Section>
	);
}

export default function ImportPreview({ file, preview, error, onAsk, onTrack, onSave, onCancel }) {
	const { plan, choices, source, remarks, skipped, days } = preview;
	const { symptomDefs, triggerDefs } = plan.additions;
	const definitions = { 'New symptoms': symptomDefs, 'New triggers': triggerDefs };
	const trackedIds = file.trackedIds ?? trackedAtFirst(source, [...symptomDefs, ...triggerDefs]);

	const actions = plan.isEmpty
		? { confirmLabel: 'Choose another file', onConfirm: onCancel }
		: { confirmLabel: 'Add to my diary', onConfirm: () => onSave(trackedIds), onCancel };

	return (
		<DecisionScreen className="gap-5" scrollProps={{ tabIndex: 0 }} {...actions}>
			<Failure error={error} />
			<ImportOutcome fileName={file.name} source={source} plan={plan} />
			<ReadingList
				title="How each column is read"
				items={choices.columns}
				onOpen={(item) => onAsk({ about: 'columns', item })}
			/>
			{choices.moods.length > 0 && (
				<OwnMoods moods={choices.moods} onPress={() => onAsk({ about: 'moods' })} />
			)}
			<ReadingList
				title="How each tag is read"
				items={choices.tags}
				onOpen={(item) => onAsk({ about: 'tags', item })}
			/>
			<SampleDays days={days} />
			{remarks.length > 0 && <Notice message={remarks.join(' ')} />}
			<SkippedList groups={skipped} />
			{Object.entries(definitions)
				.filter(([, list]) => list.length > 0)
				.map(([title, list]) => (
					<Section
						key={title}
						title={title}
						hint="Tick any you want in your daily check-in. Their history is kept either way."
					>
						<ChipToggles
							label={title}
							options={list.map(({ id, name }) => ({ value: id, label: name }))}
							values={trackedIds}
							onChange={onTrack}
						/>
					</Section>
				))}
		</DecisionScreen>
	);
}
