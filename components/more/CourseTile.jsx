import { WEEKS } from '@evenkeel/core/course/outline';
import { router } from 'expo-router';
import { Fragment } from 'react';
import { View } from '@/components/ui/elements';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { HubTile } from '@/components/ui/tile';
import { useCourse } from '@/hooks/course/useCourse';
import { cn } from '@/lib/cn';

function wordsFor({ hasBegun, next } = {}) {
	if (!hasBegun) return { status: 'Four weeks, based on CBT', detail: 'For flashes, stress and sleep' };
	if (!next) return { status: 'Finished', detail: 'Your plan is here' };
	return { status: `Week ${next.week.number} of ${WEEKS.length}`, detail: `Next: ${next.title}` };
}

function Voyage({ isFinished }) {
	return (
		<View aria-hidden className="-mb-5 mr-24 mt-3 flex-row items-center gap-1">
			{WEEKS.map(({ number, lessons }) => {
				const isDone = lessons.every(isFinished);
				return (
					<Fragment key={number}>
						{number > 1 && <View className="h-0.5 flex-1 rounded-full bg-warm" />}
						<View
							className={cn(
								'h-[26px] w-[26px] items-center justify-center rounded-full',
								isDone ? 'bg-warm' : 'bg-card',
							)}
						>
							{isDone ? (
								<Icon name="check" size={16} color="card" />
							) : (
								<Text
									variant="strong"
									tone="warm"
									maxFontSizeMultiplier={1}
									className="text-[14px] leading-[18px]"
								>
									{number}
								</Text>
							)}
						</View>
					</Fragment>
				);
			})}
		</View>
	);
}

export default function CourseTile() {
	const course = useCourse();
	return (
		<HubTile
			wide
			title="Your course"
			tone="warm"
			art="sunrise"
			onPress={() => router.navigate('/more/course')}
			{...wordsFor(course)}
		>
			{course?.hasBegun && <Voyage isFinished={course.isFinished} />}
		</HubTile>
	);
}
