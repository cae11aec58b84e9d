import { asTyped } from '@evenkeel/core/english';
import { View } from 'react-native';
import ImportOutcome from '@/components/transfer/ImportOutcome';
import ReadingList from '@/components/transfer/ReadingList';
import SampleDays from '@/components/transfer/SampleDays';
import SkippedList from '@/components/transfer/SkippedList';
import { Button } from '@/components/ui/button';
import { ChipToggles } from '@/components/ui/chip';
import { ActionRow, List } from '@/components/ui/list';
import { Failure, Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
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

	const footer = plan.isEmpty ? (
		<Button onPress={onCancel}>Choose another file</Button>
	) : (
		<View className="flex-row flex-wrap gap-2">
			<Button variant="outline" className="grow" onPress={onCancel}>
				Cancel
			</Button>
			<Button className="grow-[3]" onPress={() => onSave(trackedIds)}>
				Add to my diary
			</Button>
		</View>
	);

	return (
		<Screen className="gap-5" footer={footer} scrollProps={{ tabIndex: 0 }}>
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
		</Screen>
	);
}
