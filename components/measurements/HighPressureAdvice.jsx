import { VERY_HIGH_PRESSURE } from '@evenkeel/core/measurements/measurements';
import { router } from 'expo-router';
import SourceLinks from '@/components/library/SourceLinks';
import { Button } from '@/components/ui/button';
import { View } from '@/components/ui/elements';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';

export default function HighPressureAdvice({ title, onDismiss }) {
	return (
		<Notice
			tone="error"
			title={title}
			message="Rest for five minutes and measure again. If it is still this high, call a doctor now, even if you feel well."
		>
			<Text>
				Call emergency services if you also have pain in your chest, back or belly, trouble breathing, a
				sudden severe headache, numbness or weakness, or a change in your sight or speech.
			</Text>
			<View className="my-1 flex-row flex-wrap gap-2">
				<Button
					variant="destructive"
					size="small"
					icon="phone"
					onPress={() => router.navigate('/urgent-help')}
				>
					Numbers to call
				</Button>
				{onDismiss && (
					<Button variant="outline" size="small" onPress={onDismiss}>
						I have had advice
					</Button>
				)}
			</View>
			<SourceLinks sources={[VERY_HIGH_PRESSURE.source]} />
		</Notice>
	);
}
