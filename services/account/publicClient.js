import { createPublicClient } from '@/api/clients';
import { insecureAddressError } from '@/api/insecureAddress';
import { apiUrl } from '@/device/apiUrl';
import { tokens } from '@/device/tokens';

// Only the development server may use plain HTTP, to reach a phone on the same network.
export const addressError = __DEV__ ? null : insecureAddressError(apiUrl);

export const publicClient = addressError
	? () => Promise.reject(addressError)
	: createPublicClient({ baseURL: apiUrl, usesCookie: tokens.usesCookie });
