import { CHAT_LIMITS } from '@evenkeel/core/assistant/allowance';
import { Card } from '@/components/ui/card';
import { View } from '@/components/ui/elements';
import { IconDisc } from '@/components/ui/icon-disc';
import { Text } from '@/components/ui/text';

const BENEFITS = {
	plus: {
		title: 'With Plus',
		lines: [
			{ icon: 'link-2', tone: 'warm', text: 'Patterns over 30 and 90 days' },
			{ icon: 'message-circle', tone: 'sleep', text: `${CHAT_LIMITS.plusMessages} messages a day in Ask` },
			{ icon: 'file-text', tone: 'treatment', text: 'Doctor reports at no extra charge' },
		],
	},
	free: {
		title: 'Free for good',
		lines: [
			{ icon: 'calendar', text: 'Check-ins, the calendar and the widget' },
			{ icon: 'wind', text: 'Weekly patterns and the cooldown guide' },
			{ icon: 'message-circle', text: `${CHAT_LIMITS.freeMessages} messages a day in Ask` },
			{ icon: 'book-open', text: 'The library, export and past reports' },
		],
	},
};

export default function Benefits({ tier }) {
	const { title, lines } = BENEFITS[tier];
	return (
		<Card className="gap-2">
			<Text variant="title">{title}</Text>
			{lines.map(({ icon, tone, text }) => (
				<View key={text} className="flex-row items-center gap-3">
					<IconDisc name={icon} tone={tone} size={32} />
					<Text className="flex-1">{text}</Text>
				</View>
			))}
		</Card>
	);
}
