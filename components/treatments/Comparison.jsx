import { VERDICTS } from '@evenkeel/core/treatments/compare';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useComparison } from '@/hooks/treatments/useComparison';
import { dayWithYear } from '@/lib/format';

const VERDICT_ICONS = {
	too_early: 'clock',
	too_few: 'calendar',
	unchanged: 'minus-circle',
	easier: 'sunrise',
	harder: 'cloud',
	mixed: 'shuffle',
};

function titleOf({ type, date, isOver, since }) {
	if (type === 'doseChange') return `Dose changed on ${dayWithYear(date)}`;
	return isOver ? `${dayWithYear(date)} to ${dayWithYear(since.to)}` : `Started on ${dayWithYear(date)}`;
}

export default function Comparison({ turn }) {
	const comparison = useComparison(turn);
	if (!comparison) return <Skeleton cards={1} />;
	const { verdict, sentences, caveats } = comparison;
	return (
		<View className="gap-1.5 p-4">
			<Text variant="label">{titleOf(turn)}</Text>
			<View className="flex-row items-center gap-2">
				<Icon name={VERDICT_ICONS[verdict]} size={18} />
				<Text variant="strong" className="flex-1">
					{VERDICTS[verdict]}
				</Text>
			</View>
			{sentences.map((sentence) => (
				<Text key={sentence}>{sentence}</Text>
			))}
			{caveats.length > 0 && <Text variant="caption">{caveats.join(' ')}</Text>}
		</View>
	);
}
