import { useKeepAwake } from 'expo-keep-awake';

/** Keeps the screen on while a component is mounted. A browser may refuse, and then has nothing to release. */
export const useScreenAwake = () => useKeepAwake(undefined, { suppressDeactivateWarnings: true });
