import { Stack } from 'expo-router';
import CourseScreen from '@/components/course/CourseScreen';

export default function CourseRoute() {
	return (
		<>
			<Stack.Screen options={{ title: 'Your course' }} />
			<CourseScreen />
		</>
	);
}
