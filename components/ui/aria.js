import { Platform } from 'react-native';

// React Native turns only some aria- props into native ones, and which differs by component.
// These give the ones that it drops in the form that each platform reads.
const isWeb = Platform.OS === 'web';

/** `aria-label`, for a Switch. */
export const nameProps = (name) => (isWeb ? { 'aria-label': name } : { accessibilityLabel: name });

/** `aria-modal`, for a View. VoiceOver then skips the View's siblings. */
export const modalProps = isWeb ? {} : { accessibilityViewIsModal: true };

/** The rest of `aria-modal`, for what lies behind. Android has no modal views, and a browser needs no help. */
export const behindModalProps = (isCovered) => (isWeb ? {} : { 'aria-hidden': isCovered });

/** `aria-live`, for a Text. Only Android has live regions, so on iOS `LiveText` announces instead. */
export const liveProps = (manner) => (isWeb ? {} : { accessibilityLiveRegion: manner });

/** `aria-invalid`, for a TextInput. Phones have no such state, so they read the error after the field's name. */
export const errorProps = (error) =>
	isWeb ? { 'aria-invalid': Boolean(error) } : { accessibilityHint: error };
