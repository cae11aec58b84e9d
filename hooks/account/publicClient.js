import { createPublicClient } from '@/api/clients';
import { refusalOfAddress } from '@/api/encryption';
import { apiUrl } from '@/device/apiUrl';
import { tokens } from '@/device/tokens';

// Only the development server may use plain HTTP, to reach a phone on the same network.
export const addressRefusal = __DEV__ ? null : refusalOfAddress(apiUrl);

export const publicClient = addressRefusal
	? () => Promise.reject(addressRefusal)
	: createPublicClient({ baseURL: apiUrl, usesCookie: tokens.usesCookie });
