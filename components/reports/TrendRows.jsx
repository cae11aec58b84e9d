import ReportStrip from '@/components/reports/ReportStrip';
import { View } from '@/components/ui/elements';
import { Text } from '@/components/ui/text';

export default function TrendRows({ rows, axis, labels }) {
	return (
		<View className="gap-4">
			{rows.map(({ name, figure, detail, bars }, row) => (
				<View key={row} className="gap-0.5">
					<View className="flex-row flex-wrap justify-between gap-x-3">
						<Text variant="strong" className="max-w-full">
							{name}
						</Text>
						{figure ? <Text>{figure}</Text> : null}
					</View>
					{detail ? <Text variant="caption">{detail}</Text> : null}
					<ReportStrip bars={bars} labels={labels} />
				</View>
			))}
			<View className="flex-row flex-wrap justify-between gap-x-3">
				{axis.map((date) => (
					<Text key={date} variant="caption">
						{date}
					</Text>
				))}
			</View>
		</View>
	);
}
