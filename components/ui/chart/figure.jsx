import { inHerEnglish } from '@/services/english';
import { useState } from 'react';
import { Dimensions } from 'react-native';
import { MeasuredView, View } from '@/components/ui/elements';
import { Text } from '@/components/ui/text';
import { cn } from '@/lib/cn';

// Most figures fill a card in a sheet. On a phone that width is known, which saves drawing them twice.
const AROUND_A_CARD = 72;
const WIDEST_PHONE = 480;

function likelyWidth() {
	const { width } = Dimensions.get('window');
	return width <= WIDEST_PHONE ? Math.max(0, width - AROUND_A_CARD) : 0;
}

/** A picture that a screen reader meets as one sentence, its `summary`. `children` draws it for a width. */
export function Figure({ summary, className, children }) {
	const [width, setWidth] = useState(likelyWidth);
	return (
		<MeasuredView
			accessible
			role="img"
			aria-label={inHerEnglish(summary)}
			onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
		>
			<View aria-hidden className={cn('gap-1', className)}>
				{children(width)}
			</View>
		</MeasuredView>
	);
}

/** Words that are pinned to a place in a picture, and so cannot grow with her text size. */
export function PinnedText({ className, ...props }) {
	return (
		<Text
			variant="caption"
			maxFontSizeMultiplier={1}
			className={cn('text-[14px] leading-[18px]', className)}
			{...props}
		/>
	);
}

/** The room that a PinnedText needs, erring on the wide side. */
export const pinnedWidth = (label) => String(label).length * 8.5 + 4;
