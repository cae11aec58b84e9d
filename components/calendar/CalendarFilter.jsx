import { useIsNarrow } from '@/lib/theme';
import { useState } from 'react';
import SubjectChoices from '@/components/trends/SubjectChoices';
import { View } from '@/components/ui/elements';
import { Pill } from '@/components/ui/pill';

const LABEL = 'What the calendar shows';

/** Her most usual symptom is one tap away, as is her sleep where it fits. Every other subject is two. */
export default function CalendarFilter({ subjects, chosen, onChoose }) {
	const [isOpen, setIsOpen] = useState(false);
	const isNarrow = useIsNarrow();
	const quick = subjects.filter(({ id }, index) => index === 0 || (id === 'sleepQuality' && !isNarrow));
	const others = subjects.filter((subject) => !quick.includes(subject));
	const other = others.find(({ id }) => id === chosen?.id);

	function choose(id) {
		setIsOpen(false);
		onChoose(id);
	}

	return (
		<View className="gap-2">
			<View role="group" aria-label={LABEL} className="flex-row flex-wrap gap-1.5">
				<Pill label="All" selected={!chosen} onPress={() => choose(null)} />
				{quick.map(({ id, name }) => (
					<Pill key={id} label={name} selected={id === chosen?.id} onPress={() => choose(id)} />
				))}
				<Pill
					label={other?.name ?? 'Other'}
					selected={Boolean(other)}
					isOpen={isOpen}
					onPress={() => setIsOpen(!isOpen)}
				/>
			</View>
			{isOpen && <SubjectChoices label={LABEL} subjects={others} chosen={chosen} onChoose={choose} />}
		</View>
	);
}
