import { useState } from 'react';
import MyPlan from '@/components/course/MyPlan';
import MyPlanFields from '@/components/course/MyPlanFields';
import { Button } from '@/components/ui/button';
import { Sheet } from '@/components/ui/sheet';
import { goBack } from '@/lib/goBack';

export default function MyPlanSheet() {
	const [isWriting, setIsWriting] = useState(false);
	const footer = (
		<Button variant={isWriting ? 'primary' : 'secondary'} onPress={() => setIsWriting(!isWriting)}>
			{isWriting ? 'Done' : 'Write in my plan'}
		</Button>
	);
	return (
		<Sheet
			title="My plan"
			footer={footer}
			scrollProps={{ tabIndex: 0 }}
			onClose={() => goBack('/more/course')}
		>
			{isWriting ? <MyPlanFields /> : <MyPlan />}
		</Sheet>
	);
}
