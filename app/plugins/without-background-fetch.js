const { withInfoPlist } = require('expo/config-plugins');

/** Removes the iOS background mode that expo-task-manager adds. The app defines tasks only on Android. */
module.exports = function withoutBackgroundFetch(config) {
  return withInfoPlist(config, (modConfig) => {
    const { UIBackgroundModes = [], ...infoPlist } = modConfig.modResults;
    const otherModes = UIBackgroundModes.filter((mode) => mode !== 'fetch');
    modConfig.modResults = otherModes.length > 0 ? { ...infoPlist, UIBackgroundModes: otherModes } : infoPlist;
    return modConfig;
  });
};
