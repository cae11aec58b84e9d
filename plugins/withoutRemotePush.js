const { withEntitlementsPlist } = require('expo/config-plugins');

// expo-notifications always adds Apple's push entitlement, and every notification here is local.
// Plugins apply last to first, so this one is listed before it.
module.exports = function withoutRemotePush(config) {
	return withEntitlementsPlist(config, (project) => {
		delete project.modResults['aps-environment'];
		return project;
	});
};
