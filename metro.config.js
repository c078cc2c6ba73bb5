const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);

// The MCP SDK's default build imports node:process; its browser export does not.
config.resolver.unstable_conditionNames = [...config.resolver.unstable_conditionNames, 'browser'];

// These subpaths have a package.json of their own, whose `main` is a CommonJS build. Without this,
// the bundle holds zod and react-hook-form twice, once in each module format.
const ES_MODULE_SUBPATHS = new Set(['zod/v4', '@hookform/resolvers/zod']);

config.resolver.resolveRequest = (context, moduleName, platform) => {
  const mainFields = ES_MODULE_SUBPATHS.has(moduleName) ? ['module'] : context.mainFields;
  return context.resolveRequest({ ...context, mainFields }, moduleName, platform);
};

module.exports = config;
