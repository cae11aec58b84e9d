const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const STAND_INS = new Map([['@/device/billing', path.join(__dirname, 'dev/stand-ins/billing.js')]]);

// Swapped when a module is resolved. A flag in the code would be cached, and could reach a later release build.
const resolveToStandIn = (context, moduleName, platform) =>
	context.resolveRequest(context, STAND_INS.get(moduleName) ?? moduleName, platform);

const config = getDefaultConfig(__dirname);
if (process.env.APP_VARIANT === 'demo') config.resolver.resolveRequest = resolveToStandIn;

module.exports = withNativeWind(config, {
	input: './global.css',
	inlineRem: 16,
	disableTypeScriptGeneration: true,
});
