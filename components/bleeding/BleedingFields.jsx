import { bleedPlanOn } from '@evenkeel/core/bleeding/bleedingDays';
import { FLOWS } from '@evenkeel/core/diary/vocabulary';
import { useWatch } from 'react-hook-form';
import { View } from '@/components/ui/elements';
import { List, Row, SwitchRow } from '@/components/ui/list';
import { Segments } from '@/components/ui/segments';
import { Text } from '@/components/ui/text';
import { useBleedingDiary } from '@/hooks/bleeding/useBleedingDiary';
import { optionsOf } from '@/lib/options';

const FLOW_OPTIONS = optionsOf(FLOWS);

const PLANS = {
	due: {
		title: 'A withdrawal bleed is due around this day',
		detail: 'Going by your HRT in Treatments. If this is unlike your usual one, please tell your doctor.',
	},
	notDue: { title: 'No bleed is due on this day', detail: 'Going by your HRT in Treatments' },
	none: {
		title: 'No bleed is due on what you take',
		detail: 'If you also take a progestogen, add it in Treatments.',
	},
};

export default function BleedingFields({ form }) {
	const [date, flow, isExpected] = useWatch({
		control: form.control,
		name: ['date', 'flow', 'bleedExpected'],
	});
	const diary = useBleedingDiary();
	const plan = diary && bleedPlanOn(diary, date);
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
			{PLANS[plan] && <Row {...PLANS[plan]} />}
			{(plan === 'ask' || isExpected) && (
				<SwitchRow
					title="Expected on hormone therapy"
					detail="Only for the planned bleed of cyclical therapy"
					checked={Boolean(isExpected)}
					onChange={(checked) => form.setValue('bleedExpected', checked)}
				/>
			)}
		</List>
	);
}
