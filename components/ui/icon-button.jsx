import { Icon } from '@/components/ui/icon';
import { Pressable } from '@/components/ui/pressable';
import { cn } from '@/lib/cn';

export function IconButton({ icon, label, size = 24, color, disabled, className, ...props }) {
	return (
		<Pressable
			role="button"
			aria-label={label}
			disabled={disabled}
			className={cn(
				'h-11 w-11 items-center justify-center rounded-full active:opacity-60',
				disabled && 'opacity-40',
				className,
			)}
			{...props}
		>
			<Icon name={icon} size={size} color={disabled ? 'muted-foreground' : color} />
		</Pressable>
	);
}
