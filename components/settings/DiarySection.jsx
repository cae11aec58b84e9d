import { STAGES } from '@evenkeel/core/diary/vocabulary';
import { router } from 'expo-router';
import { View } from '@/components/ui/elements';
import { ActionRow, List, Row } from '@/components/ui/list';
import { Section } from '@/components/ui/section';
import { Segments } from '@/components/ui/segments';
import { useSymptomDefs } from '@/hooks/diary/useSymptomDefs';
import { useFirstDayOfWeek, useProfileChange, useUser } from '@/hooks/diary/useUser';

const WEEK_STARTS = [
	{ value: 6, label: 'Saturday' },
	{ value: 0, label: 'Sunday' },
	{ value: 1, label: 'Monday' },
];

export default function DiarySection() {
	const { stage } = useUser();
	const trackedCount = useSymptomDefs().filter(({ active }) => active).length;
	const firstDayOfWeek = useFirstDayOfWeek();
	const changeProfile = useProfileChange();

	return (
		<Section title="Your diary">
			<List>
				<ActionRow
					icon="list"
					tone="warm"
					title="Symptoms"
					detail={`${trackedCount} tracked`}
					onPress={() => router.navigate('/more/symptoms')}
				/>
				<ActionRow
					icon="tag"
					title="Triggers"
					detail="Such as stress or spicy food"
					onPress={() => router.navigate('/triggers')}
				/>
				<ActionRow
					icon="user"
					tone="period"
					title="About you"
					detail={STAGES[stage]}
					onPress={() => router.navigate('/more/about-you')}
				/>
				<View>
					<Row icon="calendar" title="First day of the week" />
					<View className="px-4 pb-3">
						<Segments
							label="First day of the week"
							options={WEEK_STARTS}
							value={firstDayOfWeek}
							onChange={(day) => changeProfile({ firstDayOfWeek: day })}
						/>
					</View>
				</View>
			</List>
		</Section>
	);
}
