import { globSync, readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { APP_DIRECTORY, ROOT_DIRECTORY, runPrebuild } from './support/prebuild.ts';

const require = createRequire(import.meta.url);
const plist = require('@expo/plist').default;
const { IOSConfig } = require('expo/config-plugins');

const APP = 'TrainTimes';
const EXTENSION = 'ExpoWidgetsTarget';

let prebuild;
let project;

beforeAll(async () => {
  prebuild = await runPrebuild('ios');
  project = IOSConfig.XcodeUtils.getPbxproj(join(prebuild.outputDirectory, '..'));
  return prebuild.removeOutput;
});

const readPlist = (path) => plist.parse(prebuild.readFile(path));

function listPhaseFiles(targetName, phaseType, phaseName) {
  const { value: phaseUuid } = project
    .pbxTargetByName(targetName)
    .buildPhases.find(({ comment }) => comment === phaseName);
  return project.hash.project.objects[phaseType][phaseUuid].files.map(({ comment }) => comment.split(' in ')[0]);
}

function listAppearances(assetName, key) {
  const contents = JSON.parse(prebuild.readFile(`${APP}/Images.xcassets/${assetName}/Contents.json`));
  return [...new Set(contents[key].map(({ appearances }) => appearances?.[0].value ?? 'light'))];
}

describe('the widget extension', () => {
  test('is embedded in the app', () => {
    expect(listPhaseFiles(APP, 'PBXCopyFilesBuildPhase', 'Embed Foundation Extensions')).toEqual([
      `${EXTENSION}.appex`,
    ]);
  });

  test('compiles each Swift source once', () => {
    const expectedFiles = ['index.swift', ...readdirSync(join(APP_DIRECTORY, 'ios-widget'))];
    expect(listPhaseFiles(EXTENSION, 'PBXSourcesBuildPhase', 'Sources').sort()).toEqual(expectedFiles.sort());
  });

  test('has the widget from ios-widget in place of the generated one', () => {
    expect(prebuild.readFile(`${EXTENSION}/DeparturesWidget.swift`)).toContain('provider: DeparturesProvider()');
  });

  test('exports the widget and the Live Activity', () => {
    expect(prebuild.readFile(`${EXTENSION}/index.swift`)).toMatch(/DeparturesWidget\(\)\s+WidgetLiveActivity\(\)/);
  });
});

describe.each([APP, EXTENSION])('the %s target', (target) => {
  test('belongs to the app group', () => {
    const entitlements = readPlist(`${target}/${target}.entitlements`);
    expect(entitlements['com.apple.security.application-groups']).toEqual(['group.app.traintimes.ar']);
    expect(readPlist(`${target}/Info.plist`).ExpoWidgetsAppGroupIdentifier).toBe('group.app.traintimes.ar');
  });

  test('ships a privacy manifest that declares no tracking', () => {
    expect(listPhaseFiles(target, 'PBXResourcesBuildPhase', 'Resources')).toContain('PrivacyInfo.xcprivacy');
    expect(readPlist(`${target}/PrivacyInfo.xcprivacy`).NSPrivacyTracking).toBe(false);
  });
});

test('the privacy manifest has the required-reason API categories that the libraries declare', () => {
  const listCategories = (manifest) => manifest.NSPrivacyAccessedAPITypes.map((type) => type.NSPrivacyAccessedAPIType);
  const libraryManifests = globSync(join(ROOT_DIRECTORY, 'node_modules/**/PrivacyInfo.xcprivacy'));
  const expected = libraryManifests.flatMap((path) => listCategories(plist.parse(readFileSync(path, 'utf8'))));
  expect(new Set(listCategories(readPlist(`${APP}/PrivacyInfo.xcprivacy`)))).toEqual(new Set(expected));
});

test('Live Activities can be updated by push', () => {
  expect(readPlist(`${APP}/${APP}.entitlements`)).toHaveProperty('aps-environment');
  expect(readPlist(`${APP}/Info.plist`)).toMatchObject({
    NSSupportsLiveActivities: true,
    NSSupportsLiveActivitiesFrequentUpdates: true,
    ExpoWidgets_EnablePushNotifications: true,
  });
});

test('notifications can be time-sensitive', () => {
  expect(readPlist(`${APP}/${APP}.entitlements`)['com.apple.developer.usernotifications.time-sensitive']).toBe(true);
});

test('asks only for the camera, motion and location while in use, each with its reason', () => {
  const permissions = Object.entries(readPlist(`${APP}/Info.plist`)).filter(([key]) =>
    key.endsWith('UsageDescription'),
  );
  expect(Object.fromEntries(permissions)).toEqual({
    NSCameraUsageDescription: expect.stringContaining('trains'),
    NSMotionUsageDescription: expect.stringContaining('trains'),
    NSLocationWhenInUseUsageDescription: expect.stringContaining('nearest station'),
  });
});

test('declares no background mode', () => {
  expect(readPlist(`${APP}/Info.plist`)).not.toHaveProperty('UIBackgroundModes');
});

test('has light, dark and tinted icons', () => {
  expect(listAppearances('AppIcon.appiconset', 'images')).toEqual(['light', 'dark', 'tinted']);
});

test('has light and dark splash screens', () => {
  expect(listAppearances('SplashScreenLogo.imageset', 'images')).toEqual(['light', 'dark']);
  expect(listAppearances('SplashScreenBackground.colorset', 'colors')).toEqual(['light', 'dark']);
});
