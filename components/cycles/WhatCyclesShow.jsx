import { listed } from '@evenkeel/core/words';
import { useState } from 'react';
import BirthYearField from '@/components/profile/BirthYearField';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Strip } from '@/components/ui/chart/strip';
import { View } from '@/components/ui/elements';
import { PromptCard } from '@/components/ui/prompt-card';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { dayWithYear, monthAndDay } from '@/lib/format';

function Guidance({ guidance, alteredBy }) {
	// The field stays once she has answered it, so that she can put a slip right.
	const [asksAge] = useState(!guidance);
	if (alteredBy)
		return (
			<Text variant="muted">
				{alteredBy} can change bleeding, so Evenkeel reads nothing about menopause into these.
			</Text>
		);
	return (
		<>
			{asksAge && <BirthYearField />}
			{guidance && (
				<View className="gap-0.5">
					<Text variant="strong">At your age</Text>
					<Text>{guidance}</Text>
					<Text variant="caption">From NICE, Menopause (NG23)</Text>
				</View>
			)}
		</>
	);
}

export default function WhatCyclesShow({ cycles, sentences, confirmGap, ...guidance }) {
	const unsure = cycles.findLast(({ isUnsure }) => isUnsure);
	return (
		<Section title="What your cycles show">
			<Card className="gap-4">
				{sentences.length > 0 && <Text variant="lead">{sentences.join(' ')}</Text>}
				<Strip
					title="Days in each cycle"
					summary={`Cycle lengths, oldest first: ${listed(cycles.map(({ length }) => length))} days.`}
					tone="period"
					height={80}
					columns={cycles.map(({ length, isUnsure }) => ({
						value: length,
						label: length,
						tone: isUnsure ? 'other' : 'period',
					}))}
					startLabel={dayWithYear(cycles[0].from)}
					endLabel={dayWithYear(cycles.at(-1).to)}
				/>
				<Guidance {...guidance} />
			</Card>
			{unsure && (
				<PromptCard
					icon="help-circle"
					tone="period"
					title="Any period in this gap?"
					message={`Some days from ${monthAndDay(unsure.from)} to ${monthAndDay(unsure.to)} are not recorded. If you had one then, add it below.`}
				>
					<Button size="small" variant="secondary" onPress={() => confirmGap(unsure)}>
						I had none
					</Button>
				</PromptCard>
			)}
		</Section>
	);
}
