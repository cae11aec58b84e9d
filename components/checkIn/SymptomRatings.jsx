import { withSeverity } from '@evenkeel/core/diary/checkInForm';
import { ratingOn } from '@evenkeel/core/diary/days';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { SymptomCard, SymptomLine } from '@/components/checkIn/SymptomRating';
import { DrawnLater } from '@/components/ui/drawn-later';
import { View } from '@/components/ui/elements';
import { ActionRow, List } from '@/components/ui/list';
import { useHasLargeText } from '@/lib/theme';

// A short list is all cards. A longer one has a few, then lines, and then names that unfold.
// Six cards would exactly fill a phone, and hide that bleeding and triggers follow.
const SHORT_LIST = 5;
const CARDS = 4;
const LONG_LIST = 12;
const SHOWN_OF_LONG_LIST = 7;

export default function SymptomRatings({ form, saved, offered }) {
	const symptoms = useWatch({ control: form.control, name: 'symptoms' });
	const hasLargeText = useHasLargeText();
	const severityOf = (symptom) => ratingOn({ checkIn: { symptoms, tracked: saved?.tracked } }, symptom);
	// Chosen once, so that nothing moves under her thumb. Nothing that is ticked is ever folded away.
	const [foldedIds, setFoldedIds] = useState(() =>
		offered
			.slice(offered.length > LONG_LIST ? SHOWN_OF_LONG_LIST : offered.length)
			.filter((symptom) => !severityOf(symptom))
			.map(({ id }) => id),
	);

	const folded = offered.filter(({ id }) => foldedIds.includes(id));
	const shown = offered.filter(({ id }) => !foldedIds.includes(id));
	const cardCount = hasLargeText || offered.length <= SHORT_LIST ? shown.length : CARDS;
	const ratingOf = (symptom) => ({
		symptom,
		severity: severityOf(symptom),
		onChange: (severity) => form.setValue('symptoms', withSeverity(symptoms, symptom.id, severity)),
	});

	return (
		<View className="gap-2">
			{shown.slice(0, cardCount).map((symptom) => (
				<SymptomCard key={symptom.id} hasIcon={!hasLargeText} {...ratingOf(symptom)} />
			))}
			{offered.length > cardCount && (
				<DrawnLater>
					<List>
						{shown.slice(cardCount).map((symptom) => (
							<SymptomLine key={symptom.id} {...ratingOf(symptom)} />
						))}
						{folded.length > 0 && (
							<ActionRow
								title="Anything else?"
								detail={folded.map(({ name }) => name).join(', ')}
								endIcon="chevron-down"
								onPress={() => setFoldedIds([])}
							/>
						)}
					</List>
				</DrawnLater>
			)}
		</View>
	);
}
