import { create } from 'zustand';

const darkMode = window.matchMedia('(prefers-color-scheme: dark)');

const schemeOf = ({ matches }) => (matches ? 'dark' : 'light');

// react-native-web's hook reads the query on every render, and Chromium drops a change that was read before its event.
export const useColorScheme = create(() => schemeOf(darkMode));

darkMode.addEventListener('change', (change) => useColorScheme.setState(schemeOf(change)));
