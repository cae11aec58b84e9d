import { Children } from 'react';
import { inHerEnglish } from '@/services/english';
import { cva } from 'class-variance-authority';
import { Text as NativeText } from '@/components/ui/elements';
import { LiveText } from '@/components/ui/live';
import { cn } from '@/lib/cn';

const textClasses = cva('text-foreground', {
	variants: {
		variant: {
			pageTitle:
				'font-strong text-3xl tracking-[-0.4px] web:leading-[1.2] web:[font-size:min(1.875rem,34px)]',
			display: 'font-strong text-[56px] leading-[68px] tracking-[-1px]',
			heading: 'font-strong text-3xl tracking-[-0.4px] web:leading-[1.2] web:[font-size:min(1.875rem,45px)]',
			question:
				'font-strong text-[1.75rem] leading-[2.25rem] tracking-[-0.4px] web:leading-[1.28] web:[font-size:min(1.75rem,36px)]',
			headline:
				'font-strong text-[1.375rem] leading-[1.75rem] web:leading-[1.27] web:[font-size:min(1.375rem,33px)]',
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
		tone: {
			primary: 'text-primary',
			warm: 'text-warm',
			sleep: 'text-sleep',
			mood: 'text-mood',
			period: 'text-period',
			treatment: 'text-treatment',
			other: 'text-muted-foreground',
		},
	},
});

// With large text, headings, bars and grids grow less, to leave room for the rest. The web: classes match.
const VARIANT_PROPS = {
	heading: { role: 'heading', 'aria-level': 1, maxFontSizeMultiplier: 1.5 },
	question: { role: 'heading', 'aria-level': 2, maxFontSizeMultiplier: 1.3 },
	pageTitle: { role: 'heading', 'aria-level': 1, maxFontSizeMultiplier: 1.15 },
	display: { role: 'heading', 'aria-level': 1, maxFontSizeMultiplier: 1 },
	headline: { maxFontSizeMultiplier: 1.5 },
	barTitle: { role: 'heading', 'aria-level': 1, maxFontSizeMultiplier: 1.3 },
	barCaption: { maxFontSizeMultiplier: 1.3 },
	dayNumber: { maxFontSizeMultiplier: 1.5 },
	title: { role: 'heading', 'aria-level': 2 },
	error: { role: 'alert' },
};

const worded = (children) =>
	Array.isArray(children) ? Children.map(children, inHerEnglish) : inHerEnglish(children);

/** `tone` gives it a subject's colour. With `aria-live`, or as an alert, a screen reader says it when it changes. */
export function Text({ variant = 'body', tone, className, children, ...ownProps }) {
	const props = { ...VARIANT_PROPS[variant], ...ownProps };
	const Words = props['aria-live'] || props.role === 'alert' ? LiveText : NativeText;
	return (
		<Words
			className={cn(textClasses({ variant, tone }), className)}
			{...props}
			aria-label={inHerEnglish(props['aria-label'])}
		>
			{worded(children)}
		</Words>
	);
}
