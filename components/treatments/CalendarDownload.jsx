import { useState } from 'react';
import { ActionRow, List, SwitchRow } from '@/components/ui/list';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { useCalendarFile } from '@/hooks/treatments/useCalendarFile';

export default function CalendarDownload({ treatments }) {
	const [namesMedicines, setNamesMedicines] = useState(false);
	const download = useCalendarFile(treatments);
	return (
		<Section title="In your own calendar">
			<List>
				<ActionRow
					icon="calendar"
					tone="treatment"
					title="Download a calendar file"
					detail="With an alert for each dose"
					endIcon="download"
					onPress={() => download({ namesMedicines })}
				/>
				<SwitchRow title="Say which medicine" checked={namesMedicines} onChange={setNamesMedicines} />
			</List>
			<Text variant="caption">
				A browser cannot send reminders, but your calendar can. Add the file as a calendar of its own, so that
				it is easy to replace after a change.
			</Text>
		</Section>
	);
}
