import { createPublicClient } from '@/api/clients';
import { apiUrl } from '@/device/apiUrl';
import { tokens } from '@/device/tokens';

export const publicClient = createPublicClient({ baseURL: apiUrl, usesCookie: tokens.usesCookie });
