import { View } from '@/components/ui/elements';
import { Icon } from '@/components/ui/icon';
import { List } from '@/components/ui/list';
import { Text } from '@/components/ui/text';

/** A titled card of `{ icon, title, text }` statements. */
export default function Facts({ title, facts }) {
	return (
		<View className="gap-2">
			<Text variant="title">{title}</Text>
			<List>
				{facts.map((fact) => (
					<View key={fact.title} className="flex-row gap-3 p-4">
						<View className="pt-0.5">
							<Icon name={fact.icon} />
						</View>
						<View className="flex-1 gap-0.5">
							<Text variant="strong">{fact.title}</Text>
							<Text variant="muted">{fact.text}</Text>
						</View>
					</View>
				))}
			</List>
		</View>
	);
}
