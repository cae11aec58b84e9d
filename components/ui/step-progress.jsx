import { View } from '@/components/ui/elements';
import { cn } from '@/lib/cn';

/** `step` counts from 0. */
export function StepProgress({ step, count }) {
	return (
		<View
			accessible
			role="progressbar"
			aria-label={`Step ${step + 1} of ${count}`}
			className="flex-row gap-1.5"
		>
			{Array.from({ length: count }, (_, index) => (
				<View
					key={index}
					className={cn('h-1 flex-1 rounded-full bg-primary', index > step && 'opacity-20')}
				/>
			))}
		</View>
	);
}
