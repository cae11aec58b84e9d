import { useState } from 'react';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Failure } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { repairSession } from '@/services/account/startSession';

// It also shows in the root's error boundary, where there is no query client.
export default function RepairOffer({ onRepaired }) {
	const [{ isBusy, error }, setAttempt] = useState({});

	function repair() {
		setAttempt({ isBusy: true });
		repairSession()
			.then(onRepaired)
			.then(
				() => setAttempt({}),
				(failure) => setAttempt({ error: failure }),
			);
	}

	return (
		<Card>
			<Text>
				A repair sets the damaged part aside, keeps every entry that can still be read, and fetches the rest
				from your account.
			</Text>
			<Failure error={error} />
			<Button busy={isBusy} onPress={repair}>
				Repair my diary
			</Button>
		</Card>
	);
}
