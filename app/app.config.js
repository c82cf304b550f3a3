/** Extends app.json with the values that come from the build's environment. */
module.exports = function extendConfig({ config }) {
  const { EAS_BUILD, EXPO_PUBLIC_API_URL, GOOGLE_SERVICES_FILE } = process.env;
  // Without this check the build succeeds, and the installed app cannot reach its server.
  if (EAS_BUILD && !EXPO_PUBLIC_API_URL?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// URL in an EAS build, but is ${EXPO_PUBLIC_API_URL}.`);
  }
  return { ...config, android: { ...config.android, googleServicesFile: GOOGLE_SERVICES_FILE } };
};
