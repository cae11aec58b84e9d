import { useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import AskStatus from '@/components/assistant/AskStatus';
import Conversation from '@/components/assistant/Conversation';
import HistorySwitch from '@/components/assistant/HistorySwitch';
import QuestionBox from '@/components/assistant/QuestionBox';
import UrgentHelpButton from '@/components/assistant/UrgentHelpButton';
import { MeasuredView, View } from '@/components/ui/elements';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useAsking } from '@/hooks/assistant/useAsking';

const SCROLL_MARGIN = 12;

// On a screen that holds fewer lines, only urgent help and the question box stay put, to leave room for answers.
const LINES_TO_PIN_ALL = { usually: 22, withSafetyReply: 27 };

/** Measures one line of text at the size that she has chosen. */
function LineGauge({ onMeasure }) {
	return (
		<MeasuredView
			aria-hidden
			className="absolute"
			onLayout={({ nativeEvent }) => onMeasure(nativeEvent.layout.height)}
		>
			<Text>&nbsp;</Text>
		</MeasuredView>
	);
}

function Disclaimer({ className }) {
	return (
		<Text variant="caption" className={className}>
			Evenkeel does not diagnose, treat or replace medical care.
		</Text>
	);
}

export default function AskScreen() {
	const asking = useAsking();
	const scroller = useRef(null);
	const shownId = useRef(null);
	const [lineHeight, setLineHeight] = useState(0);
	const linesNeeded = asking.safety ? LINES_TO_PIN_ALL.withSafetyReply : LINES_TO_PIN_ALL.usually;
	const isCramped = useWindowDimensions().height < linesNeeded * lineHeight;
	const isSpent = asking.allowance.remaining === 0;
	const endsInFailure = isCramped && asking.error && !asking.safety;

	function reveal(id, { y }) {
		if (id === shownId.current) return;
		shownId.current = id;
		if (!endsInFailure) scroller.current?.scrollTo({ y: y - SCROLL_MARGIN, animated: false });
	}

	function revealFailure() {
		if (endsInFailure) scroller.current?.scrollToEnd({ animated: false });
	}

	const header = (
		<View className="min-h-11 flex-row flex-wrap items-center justify-center border-b border-border pb-1.5 pl-4 pr-2">
			<LineGauge onMeasure={setLineHeight} />
			{!isCramped && <Disclaimer className="min-w-[120px] flex-1 pr-2" />}
			{(!isSpent || isCramped) && (
				<UrgentHelpButton variant={isSpent ? 'destructive' : 'danger'} className="max-w-full px-2" />
			)}
		</View>
	);
	const footer = (
		<>
			{!isCramped &&
				(isSpent ? <UrgentHelpButton variant="destructive" /> : <HistorySwitch asking={asking} />)}
			<QuestionBox asking={asking} isCramped={isCramped} />
			{!isCramped && <AskStatus asking={asking} />}
		</>
	);

	return (
		<Screen
			header={header}
			footer={footer}
			scrollProps={{ ref: scroller, onContentSizeChange: revealFailure }}
		>
			<Conversation asking={asking} onNewest={reveal} />
			{isCramped && (
				<>
					<Disclaimer />
					<HistorySwitch asking={asking} />
					<AskStatus asking={asking} />
				</>
			)}
		</Screen>
	);
}
