import RegimenRows from '@/components/reports/RegimenRows';
import ReportStrip from '@/components/reports/ReportStrip';
import TrendRows from '@/components/reports/TrendRows';
import { Card } from '@/components/ui/card';
import { View } from '@/components/ui/elements';
import { Text } from '@/components/ui/text';

const FIGURES = { trends: TrendRows, regimens: RegimenRows, cycleLink: ReportStrip };

export default function PreviewSection({ section }) {
	const { kind, title, lines = [], note } = section;
	const Figure = FIGURES[kind];
	return (
		<Card className={kind === 'attention' ? 'gap-2 bg-notice' : 'gap-2'}>
			<Text variant="title" aria-level={3}>
				{title}
			</Text>
			{lines.map(({ label, lead, text }, index) => (
				<View key={index}>
					{label ? <Text variant="label">{label}</Text> : null}
					<Text>
						{kind === 'questions' ? `${index + 1}. ` : null}
						{lead ? <Text variant="strong">{lead} </Text> : null}
						{text}
					</Text>
				</View>
			))}
			{Figure && <Figure {...section} />}
			{note ? <Text variant="caption">{note}</Text> : null}
		</Card>
	);
}
