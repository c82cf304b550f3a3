const { IOSConfig, withXcodeProject } = require('expo/config-plugins');
const { copyFileSync, readdirSync } = require('node:fs');
const { join } = require('node:path');

const SOURCE_DIRECTORY = join(__dirname, '../ios-widget');
const TARGET_NAME = 'ExpoWidgetsTarget';
const PRIVACY_MANIFEST = 'PrivacyInfo.xcprivacy';

function getTargetUuid(project) {
  const targetUuid = project.findTargetKey(TARGET_NAME);
  if (targetUuid) return targetUuid;
  // Mods run in the reverse of their order in `plugins`.
  throw new Error(`Xcode target ${TARGET_NAME} not found: list with-ios-widget before expo-widgets in "plugins".`);
}

function addSwiftSources(project, targetUuid, targetDirectory) {
  for (const fileName of readdirSync(SOURCE_DIRECTORY).filter((name) => name.endsWith('.swift'))) {
    copyFileSync(join(SOURCE_DIRECTORY, fileName), join(targetDirectory, fileName));
    IOSConfig.XcodeUtils.addBuildSourceFileToGroup({ filepath: fileName, groupName: TARGET_NAME, project, targetUuid });
  }
}

/** The extension is a separate executable that links React Native, so it needs the manifest as well. */
function addPrivacyManifest(project, targetUuid, targetDirectory, appDirectory) {
  copyFileSync(join(appDirectory, PRIVACY_MANIFEST), join(targetDirectory, PRIVACY_MANIFEST));
  if (!project.buildPhase('Resources', targetUuid)) {
    project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid);
  }
  IOSConfig.XcodeUtils.addResourceFileToGroup({
    filepath: PRIVACY_MANIFEST,
    groupName: TARGET_NAME,
    isBuildFile: true,
    project,
    targetUuid,
  });
}

/** Adds the Swift sources in `ios-widget` to the extension target that expo-widgets creates. */
module.exports = function withIosWidget(config) {
  return withXcodeProject(config, (modConfig) => {
    const { platformProjectRoot, projectName } = modConfig.modRequest;
    const project = modConfig.modResults;
    const targetUuid = getTargetUuid(project);
    const targetDirectory = join(platformProjectRoot, TARGET_NAME);
    addSwiftSources(project, targetUuid, targetDirectory);
    addPrivacyManifest(project, targetUuid, targetDirectory, join(platformProjectRoot, projectName));
    return modConfig;
  });
};
