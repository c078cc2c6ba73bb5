// Adds the sync server's address to app.json. Without one, the build has no cloud sync.
module.exports = ({ config }) => {
  const apiBaseUrl = process.env.STACKTALLY_API_URL;
  if (!apiBaseUrl) return config;
  if (URL.parse(apiBaseUrl)?.protocol !== 'https:') {
    throw new Error(`STACKTALLY_API_URL must be an https URL, received "${apiBaseUrl}"`);
  }
  return { ...config, extra: { ...config.extra, apiBaseUrl } };
};
