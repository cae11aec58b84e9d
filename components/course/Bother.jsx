import { BOTHER_QUESTION, BOTHER_RATINGS, botherInWords } from '@evenkeel/core/course/bother';
import { useState } from 'react';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Bars } from '@/components/ui/chart/bars';
import { ChipChoice } from '@/components/ui/chip';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useBother } from '@/hooks/course/useBother';
import { monthAndDay } from '@/lib/format';
import { optionsOf } from '@/lib/options';

const OPTIONS = optionsOf(BOTHER_RATINGS);
const LATEST_SHOWN = 4;

function Weeks({ ratings: [first, ...later] }) {
	const bars = [first, ...later.slice(-LATEST_SHOWN)].map(({ ratedOn, rating }, index) => ({
		label: monthAndDay(ratedOn),
		detail: BOTHER_RATINGS[rating],
		value: rating,
		valueLabel: '',
		tone: index === 0 ? 'other' : 'warm',
	}));
	return (
		<Bars
			summary={bars.map(({ label, detail }) => `${label}: ${detail}.`).join(' ')}
			bars={bars}
			max={OPTIONS.length}
		/>
	);
}

/** The weekly question when it is due, and otherwise how her answers have moved. */
export default function Bother() {
	const bother = useBother();
	const [isChanging, setIsChanging] = useState(false);
	if (!bother) return null;
	const { ratings, isDue, todays, rate } = bother;

	if (isDue || isChanging)
		return (
			<Section title="Once a week" hint="This is Evenkeel’s own question, and not a medical test.">
				<Card>
					<Text variant="strong">{BOTHER_QUESTION}</Text>
					<ChipChoice
						label={BOTHER_QUESTION}
						options={OPTIONS}
						value={todays}
						onChange={(rating) => rate(rating).then(() => setIsChanging(false))}
					/>
				</Card>
			</Section>
		);

	const change = todays && (
		<Button
			variant="ghost"
			size="small"
			aria-label="Change this week’s answer"
			onPress={() => setIsChanging(true)}
		>
			Change
		</Button>
	);
	return (
		<Section title="How it has moved" action={change}>
			<Card>
				<Text aria-live="polite">{botherInWords(ratings)}</Text>
				{ratings.length > 1 && <Weeks ratings={ratings} />}
			</Card>
		</Section>
	);
}
