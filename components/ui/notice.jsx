import { View } from '@/components/ui/elements';
import { Icon } from '@/components/ui/icon';
import { Live } from '@/components/ui/live';
import { Text } from '@/components/ui/text';
import { cn } from '@/lib/cn';
import { failureMessage } from '@/lib/failureMessage';

const TONES = {
	info: { surface: 'bg-accent', color: 'primary', icon: 'info' },
	warm: { surface: 'bg-notice', color: 'notice-foreground', icon: 'info' },
	sleep: { surface: 'bg-sleep-tint', color: 'sleep', icon: 'info' },
	mood: { surface: 'bg-mood-tint', color: 'mood', icon: 'info' },
	period: { surface: 'bg-period-tint', color: 'period', icon: 'info' },
	treatment: { surface: 'bg-treatment-tint', color: 'treatment', icon: 'info' },
	error: { surface: 'border border-destructive bg-card', color: 'destructive', icon: 'alert-circle' },
};

/** A message in place. Its children, such as a button, sit under the text. */
export function Notice({ tone = 'info', icon = TONES[tone].icon, title, message, children }) {
	const notice = (
		<View className={cn('gap-1.5 rounded-xl p-4', TONES[tone].surface)}>
			<View className={cn('flex-row gap-2.5', title && 'items-center')}>
				<View className="py-0.5">
					<Icon name={icon} color={TONES[tone].color} />
				</View>
				<Text variant={title ? 'strong' : 'body'} className="flex-1">
					{title ?? message}
				</Text>
			</View>
			{title && message ? <Text>{message}</Text> : null}
			{children}
		</View>
	);
	if (tone !== 'error') return notice;
	return (
		<Live role="alert" message={[title, message].filter(Boolean).join('. ')}>
			{notice}
		</Live>
	);
}

/** Shows an error in her words, or nothing when there is none. */
export function Failure({ error }) {
	return error ? <Notice tone="error" message={failureMessage(error)} /> : null;
}
