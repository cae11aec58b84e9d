import { useReducedMotion } from '@/hooks/useReducedMotion';

/** Sheets are cards that slide up, or fade in. A native modal would cover the app's dialogs and toasts. */
export const useSheetOptions = () => ({
	headerShown: false,
	gestureEnabled: false,
	animation: useReducedMotion() ? 'fade' : 'slide_from_bottom',
});
