import QuestionList from '@/components/assistant/QuestionList';

const QUESTIONS = ['What helps with night sweats?', 'Is HRT safe?', 'Is brain fog normal?'];

export default function Starters({ asking }) {
	const ofSleep = asking.usesHistory ? 'How have I been sleeping?' : 'How can I sleep better?';
	return <QuestionList questions={[...QUESTIONS, ofSleep]} asking={asking} />;
}
