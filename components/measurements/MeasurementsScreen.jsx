import { hasPressure, pressureInWords, weightInWords } from '@evenkeel/core/measurements/measurements';
import { router } from 'expo-router';
import { useState } from 'react';
import RecentHighPressure from '@/components/measurements/RecentHighPressure';
import DiaryOnItsWay from '@/components/sync/DiaryOnItsWay';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { List, Row } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { useRemoval } from '@/hooks/diary/useRemoval';
import { useHighPressure, useMeasurements } from '@/hooks/measurements/useMeasurements';
import { useHasWholeDiary } from '@/hooks/sync/useHasWholeDiary';
import { useToday } from '@/hooks/useClock';
import { dayWithYear } from '@/lib/format';

const AT_A_TIME = 20;

function Reading({ measurement }) {
	const remove = useRemoval('measurements', 'Measurement deleted');
	const figures = [
		hasPressure(measurement) && pressureInWords(measurement),
		measurement.weightKg && weightInWords(measurement),
	];
	const title = figures.filter(Boolean).join(' · ') || 'Not recorded';
	return (
		<Row icon="activity" tone="period" title={title} detail={dayWithYear(measurement.date)}>
			<IconButton
				icon="trash-2"
				size={20}
				color="muted-foreground"
				label={`Delete ${title}`}
				onPress={() => remove(measurement)}
			/>
		</Row>
	);
}

export default function MeasurementsScreen() {
	const [shown, setShown] = useState(AT_A_TIME);
	const measurements = useMeasurements(shown + 1);
	const highPressure = useHighPressure(useToday());
	const hasWholeDiary = useHasWholeDiary();
	const footer = (
		<Button icon="plus" onPress={() => router.navigate('/measurement')}>
			Add a measurement
		</Button>
	);
	return (
		<Screen footer={footer} className="pt-1">
			{!hasWholeDiary && <DiaryOnItsWay />}
			{highPressure && <RecentHighPressure value={highPressure} />}
			{!measurements && <Skeleton />}
			{measurements?.length === 0 && hasWholeDiary && (
				<EmptyState
					icon="activity"
					title="Only if you want to"
					message="A review usually asks for your blood pressure and weight. Add them here, and they can go on your report."
				/>
			)}
			{measurements?.length > 0 && (
				<List>
					{measurements.slice(0, shown).map((measurement) => (
						<Reading key={measurement.id} measurement={measurement} />
					))}
				</List>
			)}
			{measurements?.length > shown && (
				<Button variant="ghost" onPress={() => setShown(shown + AT_A_TIME)}>
					Show older measurements
				</Button>
			)}
		</Screen>
	);
}
