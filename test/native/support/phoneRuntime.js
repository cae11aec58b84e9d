// Jest runs on Node. This leaves it with what a phone has, so that a library which needs more fails here too.
delete Array.prototype.toSorted;
for (const name of ['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'])
	delete Intl[name];
for (const name of ['CompressionStream', 'DecompressionStream', 'WebAssembly', 'crypto'])
	delete globalThis[name];

// XMLHttpRequest, Response and AbortController become React Native's. Blob stays Node's, and the other three Expo's.
const { Blob, fetch, URL, URLSearchParams } = Object.getOwnPropertyDescriptors(globalThis);
require('react-native/Libraries/Core/setUpXHR');
Object.defineProperties(globalThis, { Blob, fetch, URL, URLSearchParams });
require('expo/virtual/streams');

// Jest reads every enumerable global once a file has ended, when this lazy one can no longer load its native module.
Object.defineProperty(globalThis, 'FileReader', { enumerable: false });
