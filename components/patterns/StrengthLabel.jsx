import { STRENGTHS } from '@evenkeel/core/patterns/sentences';
import { View } from '@/components/ui/elements';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { inkOf } from '@/lib/theme';

export const STRENGTH_ICONS = { early: 'eye', steady: 'anchor' };

export default function StrengthLabel({ strength, tone, window }) {
	return (
		<View className="flex-row items-center gap-1.5">
			<Icon name={STRENGTH_ICONS[strength]} size={14} color={inkOf(tone)} />
			<Text variant={strength === 'steady' ? 'label' : 'caption'} tone={tone} className="shrink">
				{STRENGTHS[strength]}
				{window ? ` in your last ${window} days` : ''}
			</Text>
		</View>
	);
}
