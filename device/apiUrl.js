import Constants from 'expo-constants';

/** The server's address, from `API_URL` at build time. Without one, the web app calls its own origin. */
export const apiUrl = Constants.expoConfig.extra?.apiUrl || globalThis.location?.origin;
