import { CHAT_LIMITS } from '@evenkeel/core/assistant/allowance';
import { View } from 'react-native';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

const BENEFITS = {
	plus: {
		title: 'With Plus',
		lines: [
			'Patterns over 30 and 90 days',
			`${CHAT_LIMITS.plusMessages} messages a day in Ask`,
			'Doctor reports at no extra charge',
		],
	},
	free: {
		title: 'Free for good',
		lines: [
			'Check-ins, the calendar and the widget',
			'Weekly patterns and the cooldown guide',
			`${CHAT_LIMITS.freeMessages} messages a day in Ask`,
			'The library, export and past reports',
		],
	},
};

export default function Benefits({ tier }) {
	const { title, lines } = BENEFITS[tier];
	return (
		<Card className="gap-2">
			<Text variant="title">{title}</Text>
			{lines.map((line) => (
				<View key={line} className="flex-row items-center gap-3">
					<Icon name="check" size={18} />
					<Text className="flex-1">{line}</Text>
				</View>
			))}
		</Card>
	);
}
