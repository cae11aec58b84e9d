import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { failureMessage } from '@/lib/failureMessage';

function show(type, message, action) {
	const needsTime = type === 'error' || action;
	Toast.show({ type, text1: message, props: { action }, visibilityTime: needsTime ? 8000 : 3000 });
	AccessibilityInfo.announceForAccessibility(message);
}

/** @param {{ label: string, onPress: Function }} [action] */
export const showToast = (message, action) => show('success', message, action);

export const showFailure = (error) => show('error', failureMessage(error));
