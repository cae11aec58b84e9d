import { endsCycle, nameOfBleed, YEAR_DAYS } from '@evenkeel/core/bleeding/bleeds';
import { counted } from '@evenkeel/core/words';
import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/ui/button';
import { IconButton } from '@/components/ui/icon-button';
import { ActionRow, List, Row } from '@/components/ui/list';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { usePastPeriods } from '@/hooks/bleeding/usePastPeriods';
import { dayWithYear } from '@/lib/format';

const AT_FIRST = 4;
const PER_PAGE = 12;

function describeBleed(bleed) {
	const { kind, loggedDays, heavyDays, days } = bleed;
	const markedDays = days.filter(({ isMarked }) => isMarked).length;
	const parts = [
		kind !== 'spotting' && nameOfBleed(bleed),
		loggedDays > 0 ? counted(loggedDays, 'day') : 'from memory',
		kind === 'spotting' && 'spotting only',
		heavyDays > 0 && `${heavyDays} heavy`,
		kind !== 'withdrawal' && markedDays > 0 && `${markedDays} marked as expected`,
	];
	return parts.filter(Boolean).join(', ');
}

function describeGap(bleed) {
	if (endsCycle(bleed)) return `${bleed.gap}-day cycle`;
	return bleed.gap && (bleed.gap < YEAR_DAYS ? `After ${bleed.gap} days` : 'After a year or more');
}

function BleedRow({ bleed, onRemove }) {
	const text = {
		title: dayWithYear(bleed.firstDay),
		detail: describeBleed(bleed),
		value: describeGap(bleed),
	};
	const remembered = bleed.days.find(({ isRemembered }) => isRemembered)?.date;
	if (!remembered) return <ActionRow {...text} onPress={() => router.navigate(`/day/${bleed.firstDay}`)} />;
	return (
		<Row {...text}>
			<IconButton
				icon="trash-2"
				size={20}
				color="muted-foreground"
				className="-mx-3"
				label={`Remove ${dayWithYear(remembered)}`}
				onPress={() => onRemove(remembered)}
			/>
		</Row>
	);
}

export default function BleedList({ bleeds, isPartial, loadEarlier }) {
	const [shownCount, setShownCount] = useState(AT_FIRST);
	const { remove } = usePastPeriods();
	const shown = bleeds.slice(-shownCount).reverse();

	function showEarlier() {
		if (shownCount + PER_PAGE >= bleeds.filter(({ loggedDays }) => loggedDays > 0).length) loadEarlier();
		setShownCount(shownCount + PER_PAGE);
	}

	return (
		<Section title="When each began">
			<List>
				{shown.map((bleed) => (
					<BleedRow key={bleed.start} bleed={bleed} onRemove={remove} />
				))}
			</List>
			{shown.some(({ gap }) => gap) && (
				<Text variant="caption">Each is counted from the first day of the one before.</Text>
			)}
			{(isPartial || bleeds.length > shownCount) && (
				<Button variant="ghost" onPress={showEarlier}>
					Show earlier ones
				</Button>
			)}
		</Section>
	);
}
