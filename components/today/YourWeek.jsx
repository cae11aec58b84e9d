import TopPattern from '@/components/today/TopPattern';
import WeekStrip from '@/components/today/WeekStrip';
import { Field } from '@/components/ui/field';
import { List } from '@/components/ui/list';

export default function YourWeek({ today }) {
	return (
		<Field label="Your week">
			<List>
				<WeekStrip today={today} />
				<TopPattern />
			</List>
		</Field>
	);
}
