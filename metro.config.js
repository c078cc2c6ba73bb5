const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The MCP SDK's default build imports node:process; its browser export does not.
config.resolver.unstable_conditionNames = [...config.resolver.unstable_conditionNames, 'browser'];

module.exports = config;
