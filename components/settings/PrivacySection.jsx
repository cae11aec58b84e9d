import { router } from 'expo-router';
import { ActionRow, List, SwitchRow } from '@/components/ui/list';
import { Section } from '@/components/ui/section';
import { useLockSettings } from '@/hooks/privacy/useAppLock';

function coverDetail({ blocksScreenshots }, isLockOn) {
	const notes = [blocksScreenshots && 'Also blocks screenshots', isLockOn && 'Always on with the app lock'];
	return notes.filter(Boolean).join('. ');
}

export default function PrivacySection() {
	const { canLock, isLockOn, setLockOn, cover, setCoverOn } = useLockSettings();
	return (
		<Section title="Privacy">
			<List>
				<SwitchRow
					icon="lock"
					tone="treatment"
					title="App lock"
					detail={canLock === false ? 'Needs a screen lock on this device' : 'Face, fingerprint or passcode'}
					checked={isLockOn}
					disabled={!canLock && !isLockOn}
					onChange={setLockOn}
				/>
				{cover && (
					<SwitchRow
						icon="eye-off"
						tone="treatment"
						title="Hide in the app switcher"
						detail={coverDetail(cover, isLockOn)}
						checked={cover.isOn}
						disabled={isLockOn}
						onChange={setCoverOn}
					/>
				)}
				<ActionRow
					icon="shield"
					tone="treatment"
					title="How your data is kept"
					onPress={() => router.navigate('/privacy')}
				/>
			</List>
		</Section>
	);
}
