import { router } from 'expo-router';
import { Button } from '@/components/ui/button';
import { PromptCard } from '@/components/ui/prompt-card';
import { useIsOnCourse } from '@/hooks/course/useCourseCards';
import { useProfileChange } from '@/hooks/diary/useUser';

const OFFER = {
	title: 'A course for flashes, stress and sleep',
	message: 'Short lessons based on CBT. It is free, and goes at your pace.',
};

const UNDER_WAY = { title: 'Your course', message: 'The next lesson is there whenever it suits you.' };

export default function CourseCard() {
	const changeProfile = useProfileChange();
	const words = useIsOnCourse() ? UNDER_WAY : OFFER;
	return (
		<PromptCard
			icon="sunrise"
			tone="warm"
			dismissLabel="Keep the course off Today"
			onDismiss={() => changeProfile({ courseOnToday: false })}
			{...words}
		>
			<Button variant="secondary" size="small" onPress={() => router.navigate('/more/course')}>
				Open the course
			</Button>
		</PromptCard>
	);
}
