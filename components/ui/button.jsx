import { useKeepClear } from '@/components/ui/keep-clear';
import { cva } from 'class-variance-authority';
import { ActivityIndicator } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { Text } from '@/components/ui/text';
import { cn } from '@/lib/cn';
import { useColors } from '@/lib/theme';

const buttonClasses = cva(
	'max-w-full flex-row items-center justify-center rounded-lg py-2 active:opacity-70',
	{
		variants: {
			size: { regular: 'min-h-[52px] gap-2 px-4', small: 'min-h-11 gap-1.5 px-3.5' },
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
	size = 'regular',
	icon,
	busy = false,
	disabled = false,
	className,
	...props
}) {
	const color = useColors()[LABEL_COLORS[variant]];
	const keptClear = useKeepClear();
	return (
		<Pressable
			ref={variant === 'primary' ? keptClear : undefined}
			role="button"
			aria-busy={busy}
			disabled={disabled || busy}
			className={cn(buttonClasses({ variant, size }), disabled && 'opacity-40', className)}
			{...props}
		>
			{busy ? (
				<ActivityIndicator color={color} aria-hidden />
			) : (
				icon && <Icon name={icon} size={18} color={LABEL_COLORS[variant]} />
			)}
			<Text
				variant="strong"
				className={cn('shrink text-center', variant === 'primary' && size === 'regular' && 'text-lg')}
				style={{ color }}
			>
				{children}
			</Text>
		</Pressable>
	);
}
