import { capitalised } from '@evenkeel/core/words';
import { Platform } from 'react-native';

/** What her list of devices calls this phone. The server names a browser. */
export function deviceName() {
	if (Platform.OS === 'ios') return Platform.isPad ? 'iPad' : 'iPhone';
	if (Platform.OS !== 'android') return undefined;
	const { Brand: brand = 'Android', Model: model = 'phone' } = Platform.constants;
	const hasBrand = model.toLowerCase().startsWith(brand.toLowerCase());
	return capitalised(hasBrand ? model : `${brand} ${model}`).slice(0, 60);
}
