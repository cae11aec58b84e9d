import { router } from 'expo-router';
import { ActionRow, List } from '@/components/ui/list';
import { Section } from '@/components/ui/section';

export default function WeekLessons({ week, isFinished }) {
	return (
		<Section title={`Week ${week.number}: ${week.title}`}>
			<List>
				{week.lessons.map((lesson) => (
					<ActionRow
						key={lesson.id}
						icon={isFinished(lesson) ? 'check' : 'book-open'}
						tone={isFinished(lesson) ? 'other' : week.tone}
						title={lesson.title}
						detail={isFinished(lesson) ? 'Finished' : `${lesson.minutes} minutes`}
						onPress={() => router.navigate(`/lesson/${lesson.id}`)}
					/>
				))}
			</List>
		</Section>
	);
}
