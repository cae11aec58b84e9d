import { useState } from 'react';
import PeriodTrends from '@/components/trends/PeriodTrends';
import SubjectChoices from '@/components/trends/SubjectChoices';
import { View } from '@/components/ui/elements';
import { Pill } from '@/components/ui/pill';
import { Segments } from '@/components/ui/segments';
import { Sheet } from '@/components/ui/sheet';
import { useSubjects } from '@/hooks/trends/useSubjects';
import { optionsOf } from '@/lib/options';

const PERIODS = optionsOf({ months: '3 months', year: 'A year', all: 'All time' });
const NOTHING = { id: 'nothing', name: 'Nothing' };

export default function TrendsSheet({ subjectId }) {
	const { subjects, leading } = useSubjects();
	const [period, setPeriod] = useState('months');
	const [ids, setIds] = useState({ first: subjectId, second: null });
	const [choosing, setChoosing] = useState(null);
	const first = subjects.find(({ id }) => id === ids.first) ?? leading;
	const others = subjects.filter(({ id }) => id !== first.id);
	const second = others.find(({ id }) => id === ids.second);

	const unfolding = (place) => ({
		isOpen: choosing === place,
		onPress: () => setChoosing(choosing === place ? null : place),
	});
	function choose(id) {
		setIds({ ...ids, [choosing]: id });
		setChoosing(null);
	}

	return (
		<Sheet title="Trends" className="gap-2 px-4 pt-1">
			<View className="flex-row flex-wrap gap-2">
				<Pill label={first.name} spokenLabel={`Showing ${first.name}`} selected {...unfolding('first')} />
				<Pill
					label={second?.name ?? 'Compare'}
					spokenLabel={second && `Beside ${second.name}`}
					selected={Boolean(second)}
					{...unfolding('second')}
				/>
			</View>
			{choosing === 'first' && (
				<SubjectChoices label="What to show" subjects={subjects} chosen={first} onChoose={choose} />
			)}
			{choosing === 'second' && (
				<SubjectChoices
					label="What to show beside it"
					subjects={[NOTHING, ...others]}
					chosen={second ?? NOTHING}
					onChoose={choose}
				/>
			)}
			<Segments asTabs label="Time shown" options={PERIODS} value={period} onChange={setPeriod} />
			<PeriodTrends key={period} period={period} first={first} second={second} />
		</Sheet>
	);
}
