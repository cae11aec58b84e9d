jest.mock('expo-file-system', () => require('./fakeFileSystem'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn(async () => ({ canceled: true })) }));

jest.mock('expo-local-authentication', () => ({
	SecurityLevel: { NONE: 0, SECRET: 1 },
	getEnrolledLevelAsync: jest.fn(async () => 1),
	authenticateAsync: jest.fn(async () => ({ success: true })),
}));

jest.mock('expo-screen-capture', () => ({
	preventScreenCaptureAsync: jest.fn(async () => {}),
	allowScreenCaptureAsync: jest.fn(async () => {}),
	enableAppSwitcherProtectionAsync: jest.fn(async () => {}),
	disableAppSwitcherProtectionAsync: jest.fn(async () => {}),
}));
