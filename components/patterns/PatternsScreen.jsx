import TrendsRow from '@/components/trends/TrendsRow';
import { WINDOWS, windowsFor } from '@evenkeel/core/patterns/rules';
import { router } from 'expo-router';
import { useState } from 'react';
import WindowPatterns from '@/components/patterns/WindowPatterns';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty-state';
import { Screen } from '@/components/ui/screen';
import { Segments } from '@/components/ui/segments';
import { useHasPlus, useUser } from '@/hooks/diary/useUser';

const NEVER_HAD_PLUS =
	'A week can show an early sign. A longer look can tell a steady pattern from chance. Your weekly patterns stay free.';
const PLUS_ENDED =
	'Your Plus has ended. Everything you logged is still here, and your weekly patterns stay free.';

function Upsell({ window }) {
	const { plusExpiresAt } = useUser();
	return (
		<EmptyState
			icon="lock"
			title={`See ${window} days with Plus`}
			message={plusExpiresAt ? PLUS_ENDED : NEVER_HAD_PLUS}
		>
			<Button onPress={() => router.navigate('/more/plan')}>See Plus</Button>
		</EmptyState>
	);
}

export default function PatternsScreen() {
	const [window, setWindow] = useState(WINDOWS[0]);
	const open = windowsFor(useHasPlus());
	const options = WINDOWS.map((days) => ({
		value: days,
		label: `${days} days`,
		...(!open.includes(days) && { icon: 'lock', spokenLabel: `${days} days, needs Plus` }),
	}));
	return (
		<Screen>
			<Segments asTabs label="How far back" options={options} value={window} onChange={setWindow} />
			{open.includes(window) ? <WindowPatterns window={window} /> : <Upsell window={window} />}
			<TrendsRow />
		</Screen>
	);
}
