import { CHAT_LIMITS } from '@evenkeel/core/assistant/allowance';
import { router } from 'expo-router';
import { useRef } from 'react';
import { View } from 'react-native';
import Composer from '@/components/assistant/Composer';
import Conversation from '@/components/assistant/Conversation';
import UrgentHelpButton from '@/components/assistant/UrgentHelpButton';
import { ActionRow, List } from '@/components/ui/list';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useAsking } from '@/hooks/assistant/useAsking';

const SCROLL_MARGIN = 12;

function Banner() {
	return (
		<View className="flex-row flex-wrap items-center justify-center border-b border-border pb-1.5 pl-4 pr-2">
			<Text variant="caption" maxFontSizeMultiplier={1.4} className="min-w-[120px] flex-1">
				Evenkeel does not diagnose, treat or replace medical care.
			</Text>
			<UrgentHelpButton className="px-2" />
		</View>
	);
}

/** Where to turn when she cannot send. */
function OtherWays({ allowance: { remaining, isPlus } }) {
	const open = (page) => router.navigate(page, { withAnchor: true });
	return (
		<List>
			<ActionRow
				icon="book-open"
				title="Search the library"
				detail="Always free, and works offline"
				onPress={() => open('/more/library')}
			/>
			{remaining === 0 && !isPlus && (
				<ActionRow
					icon="star"
					title="See Plus"
					detail={`${CHAT_LIMITS.plusMessages} messages a day`}
					onPress={() => open('/more/plan')}
				/>
			)}
		</List>
	);
}

export default function AskScreen() {
	const asking = useAsking();
	const scroller = useRef(null);
	const shownId = useRef(null);

	function reveal(id, { y }) {
		if (id === shownId.current) return;
		shownId.current = id;
		scroller.current?.scrollTo({ y: y - SCROLL_MARGIN, animated: false });
	}

	return (
		<Screen header={<Banner />} footer={<Composer asking={asking} />} scrollProps={{ ref: scroller }}>
			<Conversation asking={asking} onNewest={reveal} />
			{(!asking.isOnline || asking.allowance.remaining === 0) && <OtherWays allowance={asking.allowance} />}
		</Screen>
	);
}
