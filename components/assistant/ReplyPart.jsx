import DiaryAnswer from '@/components/assistant/DiaryAnswer';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';

const TEXT_VARIANTS = { question: 'headline', answer: 'lead', caution: 'muted', urgentHelp: 'caption' };

const NOTICES = {
	warning: { tone: 'period', icon: 'phone' },
	advice: { tone: 'warm', icon: 'alert-circle', title: 'This needs a doctor' },
	afterBreastCancer: { tone: 'treatment', icon: 'shield', title: 'After breast cancer' },
	forHer: { tone: 'treatment', icon: 'shield', title: 'With your history' },
	helps: { tone: 'treatment', icon: 'life-buoy', title: 'What helps' },
	toTry: { icon: 'sun', title: 'What you can try' },
	seeDoctor: { tone: 'warm', icon: 'user-check', title: 'When to see a doctor' },
	figures: { tone: 'sleep', icon: 'book' },
};

/** One paragraph of a reply, as a library page would show it. A kind from a later server is plain text. */
export default function ReplyPart({ part: { as, text }, question }) {
	if (as === 'diary' && question) return <DiaryAnswer question={question} />;
	if (NOTICES[as]) return <Notice {...NOTICES[as]} message={text} />;
	return (
		<Text
			selectable
			variant={TEXT_VARIANTS[as]}
			{...(as === 'question' && { role: 'heading', 'aria-level': 2 })}
		>
			{text}
		</Text>
	);
}
