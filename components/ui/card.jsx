import { View } from '@/components/ui/elements';
import { cn } from '@/lib/cn';

export function Card({ className, ...props }) {
	return <View className={cn('gap-3 rounded-xl bg-card p-4', className)} {...props} />;
}
