const { expo: appConfig } = require('../app.json');

// Asset paths are relative to the Expo root, which is one directory deeper here.
const devConfig = JSON.parse(JSON.stringify(appConfig).replaceAll('"./assets/', '"../assets/'));

module.exports = {
  ...devConfig,
  name: 'Stacktally Dev',
  slug: 'stacktally-dev',
  scheme: 'stacktally-dev',
  platforms: ['ios', 'android', 'web'],
  ios: { ...devConfig.ios, bundleIdentifier: 'app.stacktally.dev' },
  android: { ...devConfig.android, package: 'app.stacktally.dev' },
  web: { output: 'single', favicon: '../assets/favicon.png' },
};
