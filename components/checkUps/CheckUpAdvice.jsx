import { phq4Of } from '@evenkeel/core/checkUps/checkUps';
import { listed } from '@evenkeel/core/words';
import { router } from 'expo-router';
import Helplines from '@/components/assistant/Helplines';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';

const FEELINGS = { anxiety: 'worry', depression: 'low mood' };

export default function CheckUpAdvice({ checkUp }) {
	const feelings = phq4Of(checkUp).positive.map((pair) => FEELINGS[pair]);
	return (
		<>
			{feelings.length > 0 && (
				<Notice
					tone="mood"
					icon="heart"
					title="It may help to talk to someone"
					message={`It sounds as if you have been carrying a lot of ${listed(feelings)}. This is not a diagnosis, but it is worth telling a doctor or nurse. There is good help.`}
				>
					<Text className="mb-1">If it ever feels too much, or you think of harming yourself:</Text>
					<Helplines purpose="crisis" isCalm />
					<Button variant="ghost" icon="globe" onPress={() => router.navigate('/urgent-help')}>
						Numbers for another country
					</Button>
				</Notice>
			)}
			{checkUp.intimate?.includes('bleedingAfterSex') && (
				<Notice
					tone="period"
					icon="droplet"
					title="Please see a doctor about the bleeding"
					message="Bleeding after sex often has a simple cause, and it should always be checked."
				/>
			)}
		</>
	);
}
