const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';

// Android's AsyncStorage stops at 6 MB, and a ten-year diary is about 10. This is a ceiling, and reserves no space.
const MEGABYTES = 512;

module.exports = function withDiaryStorageSize(config) {
	return withGradleProperties(config, (project) => {
		const others = project.modResults.filter(({ key }) => key !== KEY);
		return { ...project, modResults: [...others, { type: 'property', key: KEY, value: String(MEGABYTES) }] };
	});
};
