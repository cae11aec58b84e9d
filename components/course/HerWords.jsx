import { helpFor } from '@evenkeel/core/course/helpFor';
import { asTyped } from '@evenkeel/core/english';
import Help from '@/components/course/Help';
import { ToneLabel } from '@/components/ui/badge';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useAnswer } from '@/hooks/course/useAnswer';

/** One of her answers, or nothing if she left it empty. Words of crisis bring help, and are not said back to her. */
export default function HerWords({ id, label, icon, tone }) {
	const text = useAnswer(id)?.text.trim();
	if (!text) return null;
	const help = helpFor(text);
	if (help?.kind === 'crisis') return <Help help={help} />;
	return (
		<Card className="gap-1 py-3">
			<ToneLabel icon={icon} tone={tone}>
				{label}
			</ToneLabel>
			<Text selectable>{asTyped(text)}</Text>
		</Card>
	);
}
