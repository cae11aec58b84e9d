import { counted } from '@evenkeel/core/words';
import { Card } from '@/components/ui/card';
import { View } from '@/components/ui/elements';
import { Icon } from '@/components/ui/icon';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { subjectOf } from '@/lib/subjects';
import { inkOf } from '@/lib/theme';

const TOPICS = {
	symptoms: { icon: 'list', tone: 'primary' },
	timeOfDay: { icon: 'clock', tone: 'warm' },
	easier: { icon: 'sunrise', tone: 'treatment' },
};

export const subjectOfLine = ({ topic }) => TOPICS[topic] ?? subjectOf(topic);

export default function PeriodCard({ window, checkInCount, lines }) {
	return (
		<Section
			title={`Your last ${window} days`}
			action={<Text variant="caption">{counted(checkInCount, 'check-in')}</Text>}
		>
			<Card>
				{lines.map((line) => (
					<View key={line.topic} className="flex-row gap-3">
						<View className="pt-0.5">
							<Icon name={subjectOfLine(line).icon} size={18} color={inkOf(subjectOfLine(line).tone)} />
						</View>
						<Text variant="muted" className="flex-1">
							{line.text}
						</Text>
					</View>
				))}
			</Card>
		</Section>
	);
}
