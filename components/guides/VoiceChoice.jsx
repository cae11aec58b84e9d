import { View } from 'react-native';
import { Chip } from '@/components/ui/chip';

export default function VoiceChoice({ voice }) {
	if (!voice) return null;
	return (
		<View className="items-center">
			<Chip label="Read it aloud" selected={voice.isOn} onPress={voice.toggle} />
		</View>
	);
}
