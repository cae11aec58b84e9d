import { View } from '@/components/ui/elements';
import { Text } from '@/components/ui/text';

/** A phone is too narrow for the page's columns, so each row lists its regimens by letter. */
export default function RegimenRows({ heads, rows }) {
	return (
		<View className="gap-3">
			{heads.map(({ letter, lead, dates }) => (
				<View key={letter} className="rounded-md bg-treatment-tint px-3 py-2">
					<Text variant="strong" tone="treatment">
						{lead}
					</Text>
					<Text>{dates}</Text>
				</View>
			))}
			{rows.map(({ name, cells }, row) => (
				<View key={row}>
					<Text variant="strong">{name}</Text>
					{cells.map(({ lead, text }, column) => (
						<View key={column} className="flex-row gap-2">
							<Text variant="strong" tone="treatment">
								{heads[column].letter}
							</Text>
							<Text className="flex-1">{[lead, text].filter(Boolean).join(' ')}</Text>
						</View>
					))}
				</View>
			))}
		</View>
	);
}
