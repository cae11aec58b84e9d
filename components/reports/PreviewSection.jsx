import TrendRows from '@/components/reports/TrendRows';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';

export default function PreviewSection({ section: { kind, title, lines = [], rows, axis, note } }) {
	return (
		<Card className={kind === 'attention' ? 'gap-2 bg-notice' : 'gap-2'}>
			<Text variant="title" aria-level={3}>
				{title}
			</Text>
			{lines.map(({ lead, text }, index) => (
				<Text key={index}>
					{kind === 'questions' ? `${index + 1}. ` : null}
					{lead ? <Text variant="strong">{lead} </Text> : null}
					{text}
				</Text>
			))}
			{rows && <TrendRows rows={rows} axis={axis} />}
			{note ? <Text variant="caption">{note}</Text> : null}
		</Card>
	);
}
