import { router } from 'expo-router';
import { useState } from 'react';
import CheckUpAdvice from '@/components/checkUps/CheckUpAdvice';
import CheckUpAnswers from '@/components/checkUps/CheckUpAnswers';
import DiaryOnItsWay from '@/components/sync/DiaryOnItsWay';
import { Button } from '@/components/ui/button';
import { View } from '@/components/ui/elements';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Screen } from '@/components/ui/screen';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { useRecords } from '@/hooks/diary/useRecords';
import { useRemoval } from '@/hooks/diary/useRemoval';
import { useHasWholeDiary } from '@/hooks/sync/useHasWholeDiary';
import { useToday } from '@/hooks/useClock';
import { dayWithYear } from '@/lib/format';

export default function CheckUpsScreen() {
	const [stepsBack, setStepsBack] = useState(0);
	const checkUps = useRecords('checkUps', { last: stepsBack + 2 });
	const hasWholeDiary = useHasWholeDiary();
	const remove = useRemoval('checkUps', 'Check-up deleted');
	const today = useToday();
	if (!checkUps)
		return (
			<Screen>
				<Skeleton />
			</Screen>
		);

	const place = Math.min(stepsBack, checkUps.length - 1);
	const [checkUp, previous] = [checkUps.at(-1 - place), checkUps.at(-2 - place)];
	const footer = (
		<Button onPress={() => router.navigate('/check-up')}>
			{checkUps.at(-1)?.date === today ? 'Change today’s answers' : 'Do a check-up'}
		</Button>
	);
	return (
		<Screen footer={footer} className="pt-1">
			{!hasWholeDiary && <DiaryOnItsWay />}
			{!checkUp && hasWholeDiary && (
				<EmptyState
					icon="heart"
					title="How is life, overall?"
					message="Two minutes on sleep, work, relationships, sex and mood. Repeat it now and then to see what is getting easier."
				/>
			)}
			{checkUp && (
				<>
					<View className="flex-row items-center">
						<Text variant="title" aria-live="polite" className="flex-1">
							{dayWithYear(checkUp.date)}
						</Text>
						<IconButton
							icon="chevron-left"
							label="Earlier check-up"
							disabled={!previous}
							repeatable
							onPress={() => setStepsBack(place + 1)}
						/>
						<IconButton
							icon="chevron-right"
							label="Later check-up"
							disabled={place === 0}
							repeatable
							onPress={() => setStepsBack(place - 1)}
						/>
					</View>
					{place === 0 && <CheckUpAdvice checkUp={checkUp} />}
					<CheckUpAnswers checkUp={checkUp} previous={previous} />
					<Button variant="danger" icon="trash-2" onPress={() => remove(checkUp)}>
						Delete this check-up
					</Button>
				</>
			)}
		</Screen>
	);
}
