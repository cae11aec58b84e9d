import { QueryClient } from '@tanstack/react-query';

// Offline, a call fails at once with a clear message. The default would hold it and send it later unseen.
export const queryClient = new QueryClient({
	defaultOptions: { queries: { networkMode: 'always', retry: false }, mutations: { networkMode: 'always' } },
});
