import { asTyped } from '@evenkeel/core/english';
import { ToneLabel } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { View } from '@/components/ui/elements';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { dayWithYear } from '@/lib/format';
import { subjectOf } from '@/lib/subjects';

export default function SampleDays({ days }) {
	if (days.length === 0) return null;
	return (
		<Section title="How your days will look">
			{days.map(({ date, facts, note }) => (
				<Card key={date} className="gap-2">
					<Text variant="strong">{dayWithYear(date)}</Text>
					{facts.map(({ subject, title, value }, index) => (
						<View key={index} className="flex-row flex-wrap items-center justify-between gap-x-3">
							<View className="max-w-full">
								<ToneLabel {...subjectOf(subject)}>{title}</ToneLabel>
							</View>
							<Text className="max-w-full">{value}</Text>
						</View>
					))}
					{note ? <Text variant="muted">{asTyped(note)}</Text> : null}
				</Card>
			))}
		</Section>
	);
}
