import { counted } from '@evenkeel/core/words';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { EPISODE_ICONS } from '@/constants/episodes';

const TOPIC_ICONS = {
	...EPISODE_ICONS,
	symptoms: 'list',
	timeOfDay: 'clock',
	sleep: 'moon',
	mood: 'heart',
	easier: 'sunrise',
};

export default function PeriodCard({ window, checkInCount, lines }) {
	return (
		<Card>
			<View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
				<Text variant="title">Your last {window} days</Text>
				<Text variant="caption">{counted(checkInCount, 'check-in')}</Text>
			</View>
			{lines.map(({ topic, text }) => (
				<View key={topic} className="flex-row gap-3">
					<View className="pt-0.5">
						<Icon name={TOPIC_ICONS[topic]} size={18} />
					</View>
					<Text className="flex-1">{text}</Text>
				</View>
			))}
		</Card>
	);
}
