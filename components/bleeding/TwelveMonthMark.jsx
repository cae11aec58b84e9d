import { router } from 'expo-router';
import { Button } from '@/components/ui/button';
import { View } from '@/components/ui/elements';
import { Notice } from '@/components/ui/notice';
import { useLastBleed } from '@/hooks/bleeding/useLastBleed';
import { useDismissal } from '@/hooks/useDismissal';

export default function TwelveMonthMark() {
	const { bleed, hasMark } = useLastBleed() ?? {};
	const start = bleed?.firstDay;
	const { isShown, wasEverDismissed, dismiss } = useDismissal('twelve-months', start ?? 'long ago');
	// After two years the start is out of view, and that is no new occasion.
	if (!hasMark || !isShown || (wasEverDismissed && !start)) return null;
	return (
		<Notice
			title="No bleeding logged for 12 months"
			message="Is that right? If so, it is worth telling your doctor. Please ask a doctor before you stop contraception."
		>
			<View className="flex-row flex-wrap gap-2 pt-2">
				<Button variant="outline" onPress={dismiss}>
					That is right
				</Button>
				<Button variant="ghost" onPress={() => router.navigate('/periods')}>
					Add a period
				</Button>
			</View>
		</Notice>
	);
}
