import { guideWithId } from '@evenkeel/core/guides/catalogue';
import { router } from 'expo-router';
import UrgentHelpButton from '@/components/assistant/UrgentHelpButton';
import Bother from '@/components/course/Bother';
import Choices from '@/components/course/Choices';
import DiaryNote from '@/components/course/DiaryNote';
import HerWords from '@/components/course/HerWords';
import MyPlan from '@/components/course/MyPlan';
import MyPlanFields from '@/components/course/MyPlanFields';
import Quiz from '@/components/course/Quiz';
import WritingBox from '@/components/course/WritingBox';
import GuideRow from '@/components/guides/GuideRow';
import { View } from '@/components/ui/elements';
import { List } from '@/components/ui/list';
import { Text } from '@/components/ui/text';

const SHOWN = { bother: Bother, plan: MyPlan, planFields: MyPlanFields, urgentHelp: UrgentHelpButton };

const rehearse = (pathname) => router.navigate({ pathname, params: { from: 'lesson' } });

function Points({ points, tone }) {
	return (
		<List>
			{points.map(([heading, words]) => (
				<View key={heading} className="gap-0.5 px-4 py-3">
					<Text variant="strong" tone={tone}>
						{heading}
					</Text>
					<Text>{words}</Text>
				</View>
			))}
		</List>
	);
}

/** One page of a lesson, as core/course/lessons.js describes it. */
export default function LessonPage({
	page: { text, points, recall, diary, quiz, guide, choose, write, shows },
	tone,
}) {
	const Shown = SHOWN[shows];
	return (
		<>
			<View className="gap-3">
				{text.map((paragraph) => (
					<Text key={paragraph} variant="lead">
						{paragraph}
					</Text>
				))}
			</View>
			{points && <Points points={points} tone={tone} />}
			{recall && <HerWords {...recall} icon="edit-3" tone={tone} />}
			{diary && <DiaryNote name={diary} />}
			{guide && (
				<List>
					<GuideRow guide={guideWithId(guide)} open={rehearse} />
				</List>
			)}
			{quiz && <Quiz {...quiz} />}
			{choose && <Choices {...choose} />}
			{write?.map((question) => (
				<WritingBox key={question.id} question={question} />
			))}
			{Shown && <Shown />}
		</>
	);
}
