import { useLocalSearchParams } from 'expo-router';
import QuestionSheet from '@/components/appointments/QuestionSheet';
import { WithRecord } from '@/components/ui/with-record';

export default function QuestionRoute() {
	const { id } = useLocalSearchParams();
	return (
		<WithRecord key={id} entity="savedQuestions" noun="question" id={id} isOptional>
			{(question) => <QuestionSheet question={question} />}
		</WithRecord>
	);
}
