import { router } from 'expo-router';
import DayFlags from '@/components/checkIn/DayFlags';
import SymptomRatings from '@/components/checkIn/SymptomRatings';
import DiaryOnItsWay from '@/components/sync/DiaryOnItsWay';
import { Button } from '@/components/ui/button';
import { DrawnLater } from '@/components/ui/drawn-later';
import { KeepClear } from '@/components/ui/keep-clear';
import { List, Row } from '@/components/ui/list';
import { Text } from '@/components/ui/text';
import { useHasWholeDiary } from '@/hooks/sync/useHasWholeDiary';
import { subjectOf } from '@/lib/subjects';

function NothingOffered() {
	return useHasWholeDiary() ? (
		<Text variant="muted">Your list is empty. Choose Edit list to add some.</Text>
	) : (
		<DiaryOnItsWay />
	);
}

export default function SymptomsStep({ form, date, saved, questions: { offered, unlisted, flags } }) {
	return (
		<>
			<KeepClear className="-my-1 flex-row flex-wrap items-center justify-between gap-x-3">
				<Text variant="question" className="shrink">
					Any symptoms?
				</Text>
				<Button variant="ghost" size="small" className="px-0" onPress={() => router.navigate('/symptoms')}>
					Edit list
				</Button>
			</KeepClear>
			{unlisted.length > 0 && (
				<List>
					{unlisted.map(({ id, name, count }) => (
						<Row key={id} {...subjectOf(id)} title={name} value={`You logged ${count}`} />
					))}
				</List>
			)}
			{offered.length > 0 ? (
				<SymptomRatings form={form} saved={saved} offered={offered} />
			) : (
				<NothingOffered />
			)}
			<DrawnLater>
				<DayFlags form={form} date={date} saved={saved} flags={flags} />
			</DrawnLater>
		</>
	);
}
