import { WEEKS } from '@evenkeel/core/course/outline';
import { router } from 'expo-router';
import UrgentHelpButton from '@/components/assistant/UrgentHelpButton';
import Bother from '@/components/course/Bother';
import OtherVersions from '@/components/course/OtherVersions';
import WeekLessons from '@/components/course/WeekLessons';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { View } from '@/components/ui/elements';
import { ActionRow, List } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Skeleton } from '@/components/ui/skeleton';
import { Text } from '@/components/ui/text';
import { Banner } from '@/components/ui/tile';
import { useCourse } from '@/hooks/course/useCourse';

function NextLesson({ next, hasBegun }) {
	if (!next)
		return (
			<Banner
				tone="warm"
				art="sunrise"
				title="You have finished the course"
				detail="Your plan is below, and every lesson stays open."
			/>
		);
	return (
		<>
			<Banner
				tone="warm"
				art="sunrise"
				label={hasBegun ? `Next, in week ${next.week.number}` : 'Based on CBT'}
				title={hasBegun ? next.title : 'Four weeks for flashes, stress and sleep'}
				detail={
					hasBegun
						? `About ${next.minutes} minutes, whenever it suits you.`
						: 'Go at your own pace, and start with the week that you need.'
				}
			/>
			<Button onPress={() => router.navigate(`/lesson/${next.id}`)}>
				{hasBegun ? 'Open the next lesson' : 'Open the first lesson'}
			</Button>
		</>
	);
}

export default function CourseScreen() {
	const course = useCourse();
	if (!course)
		return (
			<Screen>
				<Skeleton />
			</Screen>
		);

	return (
		<Screen className="gap-6">
			<View className="gap-2">
				<NextLesson {...course} />
				{course.hasBegun && (
					<List>
						<ActionRow
							icon="anchor"
							title="My plan"
							detail="One screen, in your own words"
							onPress={() => router.navigate('/my-plan')}
						/>
					</List>
				)}
			</View>
			<OtherVersions />
			{course.hasBegun && <Bother />}
			{WEEKS.map((week) => (
				<WeekLessons key={week.number} week={week} isFinished={course.isFinished} />
			))}
			<Section title="About this course">
				<Card>
					<Text>
						It is self-help based on cognitive behavioural therapy (CBT). No clinician has reviewed it, and it
						has not been tested in a trial. It does not replace care from a doctor or a therapist.
					</Text>
					<Text>
						What you write is as private as a note in your diary. It never goes into a report or to the
						assistant. Nobody is reading along, so if you need help, please call.
					</Text>
					<UrgentHelpButton />
				</Card>
			</Section>
		</Screen>
	);
}
