import { cva } from 'class-variance-authority';
import { Text as NativeText } from 'react-native';
import { cn } from '@/lib/cn';

const textClasses = cva('text-foreground', {
	variants: {
		variant: {
			heading: 'font-strong text-3xl web:leading-[1.2] web:[font-size:min(1.875rem,45px)]',
			question: 'font-strong text-2xl web:leading-[1.33] web:[font-size:min(1.5rem,36px)]',
			barTitle: 'text-center font-strong text-lg web:leading-[1.4] web:[font-size:min(1.125rem,23px)]',
			barCaption:
				'text-center font-sans text-sm text-muted-foreground web:leading-[1.4] web:[font-size:min(0.875rem,18px)]',
			dayNumber: 'font-sans text-base web:leading-[1.5] web:[font-size:min(1rem,24px)]',
			title: 'font-strong text-lg',
			lead: 'font-sans text-lg',
			body: 'font-sans text-base',
			strong: 'font-strong text-base',
			muted: 'font-sans text-base text-muted-foreground',
			label: 'font-strong text-sm text-muted-foreground',
			caption: 'font-sans text-sm text-muted-foreground',
			error: 'font-sans text-sm text-destructive',
		},
	},
});

// With large text, headings, bars and grids grow less, to leave room for the rest. The web: classes match.
const VARIANT_PROPS = {
	heading: { role: 'heading', 'aria-level': 1, maxFontSizeMultiplier: 1.5 },
	question: { role: 'heading', 'aria-level': 2, maxFontSizeMultiplier: 1.5 },
	barTitle: { role: 'heading', 'aria-level': 1, maxFontSizeMultiplier: 1.3 },
	barCaption: { maxFontSizeMultiplier: 1.3 },
	dayNumber: { maxFontSizeMultiplier: 1.5 },
	title: { role: 'heading', 'aria-level': 2 },
	error: { role: 'alert' },
};

export function Text({ variant = 'body', className, ...props }) {
	return (
		<NativeText className={cn(textClasses({ variant }), className)} {...VARIANT_PROPS[variant]} {...props} />
	);
}
