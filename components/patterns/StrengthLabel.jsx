import { STRENGTHS } from '@evenkeel/core/patterns/sentences';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { cn } from '@/lib/cn';

export default function StrengthLabel({ strength, window }) {
	const isSteady = strength === 'steady';
	return (
		<View className="flex-row items-center gap-1.5">
			<Icon name={isSteady ? 'anchor' : 'eye'} size={14} color={isSteady ? 'primary' : 'muted-foreground'} />
			<Text variant="label" className={cn('shrink', isSteady && 'text-primary')}>
				{STRENGTHS[strength]}
				{window ? ` in your last ${window} days` : ''}
			</Text>
		</View>
	);
}
