import { cva } from 'class-variance-authority';
import { Text as NativeText } from 'react-native';
import { cn } from '@/lib/cn';

const textClasses = cva('text-foreground', {
	variants: {
		variant: {
			heading: 'font-strong text-3xl',
			question: 'font-strong text-2xl',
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

const ROLES = {
	heading: { role: 'heading', 'aria-level': 1 },
	question: { role: 'heading', 'aria-level': 2 },
	title: { role: 'heading', 'aria-level': 2 },
	error: { role: 'alert' },
};

export function Text({ variant = 'body', className, ...props }) {
	return <NativeText className={cn(textClasses({ variant }), className)} {...ROLES[variant]} {...props} />;
}
