import { useNavigation } from 'expo-router';
import Facts from '@/components/privacy/Facts';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { PRIVACY_FACTS } from '@/constants/privacy';
import { useOperator } from '@/hooks/privacy/useOperator';

function operatorFact({ data: operator, isError }) {
	if (operator) {
		const text = `They are responsible for your data. For a question or a request about it, write to ${operator.email}.`;
		return { icon: 'at-sign', title: operator.name, text };
	}
	const text = isError
		? 'Open this page with a connection to see their name and email address.'
		: 'Looking them up…';
	return { icon: 'at-sign', title: 'Contact details', text };
}

export default function PrivacySheet() {
	const navigation = useNavigation();
	const operator = useOperator();

	// Opened by its address, it closes to the first screen open to her: Welcome, Onboarding or Today.
	function close() {
		if (navigation.canGoBack()) navigation.goBack();
		else navigation.replace(navigation.getState().routeNames[0]);
	}

	return (
		<Sheet title="Privacy" onClose={close} scrollProps={{ tabIndex: 0 }}>
			<Text variant="lead">
				Your diary is yours. Evenkeel has no ads and no trackers, and never sells your data.
			</Text>
			{Object.entries(PRIVACY_FACTS).map(([title, facts]) => (
				<Facts key={title} title={title} facts={facts} />
			))}
			<Facts title="Who runs Evenkeel" facts={[operatorFact(operator)]} />
		</Sheet>
	);
}
