import { nameOfBleed } from '@evenkeel/core/bleeding/bleeds';
import { counted } from '@evenkeel/core/words';
import { useWindowDimensions } from 'react-native';
import { PinnedText } from '@/components/ui/chart/figure';
import { View } from '@/components/ui/elements';
import { Icon } from '@/components/ui/icon';
import { COLUMN_WIDTH } from '@/constants/navigation';

const GRID_MARGINS = 40;
const ICON_ROOM = 34;
const LETTER_WIDTH = 7.5;

/** A week's unbroken runs of days, each of one `bleed` or of none. */
function runsOf(dates, bleeds) {
	const runs = [];
	for (const date of dates) {
		const bleed = bleeds.find(({ days }) => days.some((day) => day.date === date));
		if (runs.length > 0 && runs.at(-1).bleed === bleed) runs.at(-1).length += 1;
		else runs.push({ bleed, length: 1 });
	}
	return runs;
}

function Band({ bleed, room }) {
	const name = nameOfBleed(bleed);
	const isAllLogged = bleed.loggedDays === bleed.days.length;
	const label = [isAllLogged && `${name}, ${counted(bleed.loggedDays, 'day')}`, name].find(
		(words) => words && ICON_ROOM + words.length * LETTER_WIDTH <= room,
	);
	return (
		<View className="mx-0.5 h-5 flex-row items-center justify-center gap-1 rounded-b-md bg-period">
			<Icon name="droplet" size={12} color="primary-foreground" />
			{label && <PinnedText className="font-strong text-primary-foreground">{label}</PinnedText>}
		</View>
	);
}

/** Bleeding, as a band under its days of a week. Each day's own label tells a screen reader. */
export default function BleedBands({ dates, bleeds }) {
	const dayWidth = (Math.min(useWindowDimensions().width, COLUMN_WIDTH) - GRID_MARGINS) / 7;
	const runs = runsOf(dates, bleeds);
	if (!runs.some(({ bleed }) => bleed)) return null;
	return (
		<View aria-hidden className="pointer-events-none -mt-2 mb-1 flex-row">
			{runs.map(({ bleed, length }, index) => (
				<View key={index} style={{ flex: length }}>
					{bleed && <Band bleed={bleed} room={length * dayWidth} />}
				</View>
			))}
		</View>
	);
}
