import { PLAN_PARTS } from '@evenkeel/core/course/planParts';
import { asTyped } from '@evenkeel/core/english';
import HerWords from '@/components/course/HerWords';
import { View } from '@/components/ui/elements';
import { EmptyState } from '@/components/ui/empty-state';
import { Skeleton } from '@/components/ui/skeleton';
import { Banner } from '@/components/ui/tile';
import { useCalmingPhrase } from '@/hooks/course/useCalmingPhrase';
import { useRecords } from '@/hooks/diary/useRecords';

const [PHRASE, ...OTHER_PARTS] = PLAN_PARTS;

const isInPlan = ({ id, text }) => text?.trim() && PLAN_PARTS.some((part) => part.id === id);

export default function MyPlan() {
	const answers = useRecords('courseAnswers');
	const phrase = useCalmingPhrase();
	if (!answers) return <Skeleton />;
	if (!answers.some(isInPlan))
		return (
			<EmptyState
				icon="anchor"
				title="Nothing here yet"
				message="Your plan gathers what you write in the lessons. You can also write it all at once."
			/>
		);
	return (
		<View className="gap-2">
			{phrase && <Banner icon={PHRASE.icon} label={PHRASE.label} title={asTyped(phrase)} className="pb-5" />}
			{OTHER_PARTS.map((part) => (
				<HerWords key={part.id} {...part} />
			))}
		</View>
	);
}
