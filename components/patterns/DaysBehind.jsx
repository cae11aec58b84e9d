import { router } from 'expo-router';
import { Field } from '@/components/ui/field';
import { ActionRow, List } from '@/components/ui/list';
import { shortDay } from '@/lib/format';

export default function DaysBehind({ groups }) {
	return groups
		.filter(({ days }) => days.length > 0)
		.map(({ title, days }) => (
			<Field key={title} label={title}>
				<List>
					{days.map(({ date, outcomeDate, inWords }) => (
						<ActionRow
							key={date}
							title={
								date === outcomeDate ? shortDay(date) : `${shortDay(date)} into ${shortDay(outcomeDate)}`
							}
							value={inWords}
							onPress={() => router.navigate(`/day/${outcomeDate}`)}
						/>
					))}
				</List>
			</Field>
		));
}
