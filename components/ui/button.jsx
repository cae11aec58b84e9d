import { cva } from 'class-variance-authority';
import { ActivityIndicator, Pressable } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { cn } from '@/lib/cn';
import { useColors } from '@/lib/theme';

const buttonClasses = cva(
	'min-h-[48px] flex-row items-center justify-center gap-2 rounded-md px-4 py-2 active:opacity-70',
	{
		variants: {
			variant: {
				primary: 'bg-primary',
				secondary: 'bg-accent',
				outline: 'border border-input',
				ghost: '',
				destructive: 'bg-destructive',
				danger: '',
			},
		},
	},
);

const LABEL_COLORS = {
	primary: 'primary-foreground',
	secondary: 'primary',
	outline: 'foreground',
	ghost: 'primary',
	destructive: 'primary-foreground',
	danger: 'destructive',
};

export function Button({
	children,
	variant = 'primary',
	icon,
	busy = false,
	disabled = false,
	className,
	...props
}) {
	const color = useColors()[LABEL_COLORS[variant]];
	return (
		<Pressable
			role="button"
			aria-busy={busy}
			disabled={disabled || busy}
			className={cn(buttonClasses({ variant }), disabled && 'opacity-40', className)}
			{...props}
		>
			{busy ? (
				<ActivityIndicator color={color} aria-hidden />
			) : (
				icon && <Icon name={icon} color={LABEL_COLORS[variant]} />
			)}
			<Text variant="strong" className="shrink text-center" style={{ color }}>
				{children}
			</Text>
		</Pressable>
	);
}
