import { useState } from 'react';
import { Button } from '@/components/ui/button';
import { View } from '@/components/ui/elements';
import { Text } from '@/components/ui/text';
import { cn } from '@/lib/cn';

/** A heading over a group of cards. `action` is a small button beside it, and `hint` a caption below. */
export function Section({ title, action, hint, className, children }) {
	return (
		<View className={cn('gap-2', className)}>
			<View className="flex-row flex-wrap items-center justify-between gap-x-3">
				<Text variant="title" className="max-w-full">
					{title}
				</Text>
				{action}
			</View>
			{children}
			{hint ? <Text variant="caption">{hint}</Text> : null}
		</View>
	);
}

const PER_PAGE = 3;

/** A section that shows a long list of cards a few at a time, and nothing for an empty one. */
export function PagedSection({ title, children }) {
	const [shownCount, setShownCount] = useState(PER_PAGE);
	if (children.length === 0) return null;
	return (
		<Section title={title}>
			{children.slice(0, shownCount)}
			{children.length > shownCount && (
				<Button variant="ghost" onPress={() => setShownCount(shownCount + PER_PAGE)}>
					Show more
				</Button>
			)}
		</Section>
	);
}
