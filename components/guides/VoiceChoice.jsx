import { Chip } from '@/components/ui/chip';
import { View } from '@/components/ui/elements';

export default function VoiceChoice({ voice }) {
	if (!voice) return null;
	return (
		<View className="items-center">
			<Chip label="Read it aloud" selected={voice.isOn} onPress={voice.toggle} />
		</View>
	);
}
