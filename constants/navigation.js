// Sheets are cards that slide up. A native modal would cover the app's dialogs and toasts.
export const SHEET_OPTIONS = { headerShown: false, animation: 'slide_from_bottom', gestureEnabled: false };

export const HEADER_OPTIONS = {
	headerTitleAlign: 'center',
	headerShadowVisible: false,
	headerTitleStyle: { fontSize: 18 },
};

// On a wide screen, content and the tabs keep to a column.
export const COLUMN_WIDTH = 640;
