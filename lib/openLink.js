import { Linking } from 'react-native';
import { showFailure } from '@/lib/toast';

/** Opens a web or phone link in its own app, and says `message` if this device has none. */
export const openLink = (url, message) =>
	Linking.openURL(url).catch(() => showFailure({ isForHer: true, message }));
