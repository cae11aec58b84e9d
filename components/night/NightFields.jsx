import { sleepingHoursOf } from '@evenkeel/core/night/sleepingHours';
import { List, Row, SwitchRow } from '@/components/ui/list';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { TimePicker } from '@/components/ui/time-picker';
import { useProfileChange, useUser } from '@/hooks/diary/useUser';

export default function NightFields() {
	const user = useUser();
	const changeProfile = useProfileChange();
	const { from, until } = sleepingHoursOf(user);
	const isOn = Boolean(user.nightScreen);
	return (
		<Section
			title="At night"
			hint="In your sleeping hours Evenkeel is dim and warm, and Today has three large buttons."
		>
			<List>
				<SwitchRow
					icon="moon"
					tone="sleep"
					title="Night screen"
					checked={isOn}
					onChange={(nightScreen) => changeProfile({ nightScreen })}
				/>
				{isOn && (
					<Row icon="sunset" tone="sleep" title="From">
						<TimePicker
							label="Sleeping hours from"
							value={from}
							onChange={(sleepsFrom) => changeProfile({ sleepsFrom })}
						/>
					</Row>
				)}
				{isOn && (
					<Row icon="sunrise" tone="sleep" title="Until">
						<TimePicker
							label="Sleeping hours until"
							value={until}
							onChange={(sleepsUntil) => changeProfile({ sleepsUntil })}
						/>
					</Row>
				)}
			</List>
			{isOn && from === until && (
				<Text variant="error">Choose two different times, or the night screen will not show.</Text>
			)}
		</Section>
	);
}
