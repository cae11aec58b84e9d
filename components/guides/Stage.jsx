import { useEffect, useState } from 'react';
import { AccessibilityInfo, ScrollView } from 'react-native';
import { View } from '@/components/ui/elements';
import { KeepClear } from '@/components/ui/keep-clear';
import { Text } from '@/components/ui/text';
import { inHerEnglish } from '@/services/english';

/** One stage of a guide. Its words scroll, and its `actions` stay under her thumb. */
export default function Stage({ picture, title, isSentence, lead, actions, children }) {
	// A live region says its changes, but not how it began.
	const [firstTitle] = useState(title);
	useEffect(() => {
		AccessibilityInfo.announceForAccessibility(inHerEnglish(firstTitle));
	}, [firstTitle]);

	return (
		<>
			<ScrollView tabIndex={0} contentContainerClassName="grow justify-center gap-5 p-5">
				{picture}
				<View className={isSentence ? 'min-h-28' : 'gap-2'}>
					<Text
						variant={isSentence ? 'headline' : 'heading'}
						role="heading"
						aria-level={2}
						aria-live="polite"
						className="text-center"
					>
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
			<KeepClear className="gap-2 px-5 pb-5 pt-2">{actions}</KeepClear>
		</>
	);
}
