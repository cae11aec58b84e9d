import GuideButton from '@/components/guides/GuideButton';
import Stage from '@/components/guides/Stage';
import { Card } from '@/components/ui/card';
import { View } from '@/components/ui/elements';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

export default function ClosingStage({ state, next }) {
	const { closing } = state.script;
	return (
		<Stage title={closing.title} lead={closing.lead} actions={<GuideButton onPress={next}>Next</GuideButton>}>
			<View className="gap-1.5">
				{closing.items.map(({ icon, title, detail }) => (
					<Card key={title} className="flex-row items-center gap-4">
						<Icon name={icon} size={28} />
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
