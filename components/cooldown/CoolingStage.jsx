import Feather from '@expo/vector-icons/Feather';
import { View } from 'react-native';
import NightButton from '@/components/cooldown/NightButton';
import Stage from '@/components/cooldown/Stage';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { NIGHT } from '@/lib/palette';

const STEPS = [
	{ icon: 'layers', title: 'Loosen your layers', detail: 'Open a collar, or lift the covers.' },
	{ icon: 'droplet', title: 'Sip cool water', detail: 'A few small sips are enough.' },
	{ icon: 'watch', title: 'Cool your wrists', detail: 'Use the cold tap, or a damp cloth.' },
];

export default function CoolingStage({ next }) {
	return (
		<Stage
			title="Now cool down"
			lead="Do whichever you can."
			touch="end"
			actions={<NightButton onPress={next}>Next</NightButton>}
		>
			<View className="gap-1.5">
				{STEPS.map(({ icon, title, detail }) => (
					<Card key={title} className="flex-row items-center gap-4">
						<Feather name={icon} size={28} color={NIGHT.primary} aria-hidden />
						<View className="flex-1">
							<Text variant="strong" className="text-xl">
								{title}
							</Text>
							<Text variant="muted">{detail}</Text>
						</View>
					</Card>
				))}
			</View>
		</Stage>
	);
}
