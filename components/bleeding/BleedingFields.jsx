import { FLOWS } from '@evenkeel/core/diary/vocabulary';
import { useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { List, SwitchRow } from '@/components/ui/list';
import { Segments } from '@/components/ui/segments';
import { Text } from '@/components/ui/text';
import { optionsOf } from '@/lib/options';

const FLOW_OPTIONS = optionsOf(FLOWS);

export default function BleedingFields({ form }) {
	const [flow, isExpected] = useWatch({ control: form.control, name: ['flow', 'bleedExpected'] });
	return (
		<List>
			<View className="gap-1.5 p-4">
				<Text>Flow, if you want to say</Text>
				<Segments
					label="Flow"
					options={FLOW_OPTIONS}
					value={flow}
					onChange={(chosen) => form.setValue('flow', chosen === flow ? null : chosen)}
				/>
			</View>
			<SwitchRow
				title="Expected on hormone therapy"
				detail="Only for the planned bleed of cyclical therapy"
				checked={Boolean(isExpected)}
				onChange={(checked) => form.setValue('bleedExpected', checked)}
			/>
		</List>
	);
}
