import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

/** Holds back any way of leaving a screen, the phone's back button too, while it has unsaved changes. */
export function useLeaveQuestion(hasChanges) {
	const navigation = useNavigation();
	const [heldAction, setHeldAction] = useState(null);
	usePreventRemove(hasChanges, ({ data }) => setHeldAction(data.action));
	const stay = () => setHeldAction(null);

	function leave() {
		stay();
		navigation.dispatch(heldAction);
	}
	return { isAsking: Boolean(heldAction), stay, leave };
}
