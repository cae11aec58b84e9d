import { unitOf } from '@evenkeel/core/treatments/doseWords';
import { View } from '@/components/ui/elements';
import { Text } from '@/components/ui/text';
import { FactTile, TileRow } from '@/components/ui/tile';
import { useDoseTotals } from '@/hooks/doses/useDoses';
import { useSupplies } from '@/hooks/doses/useSupplies';
import { monthAndDay } from '@/lib/format';

/** A figure for each treatment, named wherever its unit alone would not say which it is. */
function Figures({ figures, caption }) {
	const units = figures.map(({ treatment }) => unitOf(treatment, 1));
	const isPlain = new Set(units).size === units.length && !units.includes('dose');
	return (
		<>
			{figures.map(({ treatment, figure, rest }) => (
				<View key={treatment.id}>
					<Text>
						<Text variant="headline">{figure}</Text> {rest}
					</Text>
					{!isPlain && <Text variant="caption">{treatment.name}</Text>}
				</View>
			))}
			{caption ? <Text variant="caption">{caption}</Text> : null}
		</>
	);
}

const takenFigure = ({ treatment, taken, due, extra }) =>
	due > 0
		? { treatment, figure: taken, rest: `of ${due} ${unitOf(treatment, due)}` }
		: { treatment, figure: extra, rest: unitOf(treatment, extra) };

function sinceInWords(totals, { from }) {
	const count = totals.reduce((sum, { notRecorded }) => sum + notRecorded, 0);
	return `Since ${monthAndDay(from)}${count > 0 ? `, with ${count} not recorded` : ''}`;
}

function reorderInWords(supplies) {
	if (supplies.some(({ isLow }) => isLow)) return 'Time to reorder';
	const [date] = supplies.map(({ reorderOn }) => reorderOn).sort();
	return date && `Reorder by ${monthAndDay(date)}`;
}

/** The doses that she ticked in a range, and how many she has left. */
export default function DoseFacts({ range, today }) {
	const totals = useDoseTotals(range) ?? [];
	const supplies = useSupplies(today) ?? [];
	if (totals.length + supplies.length === 0) return null;
	return (
		<TileRow>
			{totals.length > 0 && (
				<FactTile icon="check-circle" tone="treatment" title="Doses taken">
					<Figures figures={totals.map(takenFigure)} caption={sinceInWords(totals, range)} />
				</FactTile>
			)}
			{supplies.length > 0 && (
				<FactTile icon="package" tone="treatment" title="Supply left">
					<Figures
						figures={supplies.map(({ treatment, dosesLeft }) => ({
							treatment,
							figure: dosesLeft,
							rest: unitOf(treatment, dosesLeft),
						}))}
						caption={reorderInWords(supplies)}
					/>
				</FactTile>
			)}
		</TileRow>
	);
}
