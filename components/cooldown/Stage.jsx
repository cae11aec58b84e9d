import { ScrollView, View } from 'react-native';
import { Text } from '@/components/ui/text';
import { useCue } from '@/hooks/cooldown/useCue';

/** One stage of the cooldown. Its words scroll, and its `actions` stay under her thumb. */
export default function Stage({ picture, title, lead, touch, actions, children }) {
	useCue(title, touch);
	return (
		<>
			<ScrollView tabIndex={0} contentContainerClassName="grow justify-center gap-6 p-5">
				{picture}
				<View className="gap-2">
					<Text variant="heading" aria-level={2} aria-live="polite" className="text-center">
						{title}
					</Text>
					{lead ? (
						<Text variant="lead" className="text-center text-muted-foreground">
							{lead}
						</Text>
					) : null}
				</View>
				{children}
			</ScrollView>
			<View className="gap-2 px-5 pb-5 pt-2">{actions}</View>
		</>
	);
}
