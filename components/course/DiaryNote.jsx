import { Notice } from '@/components/ui/notice';
import { Skeleton } from '@/components/ui/skeleton';
import { useDiaryNote } from '@/hooks/course/useDiaryNote';

const TOO_LITTLE = 'There is not enough about this in your diary yet. Your own memory will do for today.';

export default function DiaryNote({ name }) {
	const sentences = useDiaryNote(name);
	if (!sentences) return <Skeleton cards={1} />;
	return <Notice icon="calendar" title="From your diary" message={sentences.join(' ') || TOO_LITTLE} />;
}
