import { useWindowDimensions } from 'react-native';

/** Her text size, where 1 is the usual one. */
export const useTextScale = () => useWindowDimensions().fontScale;
