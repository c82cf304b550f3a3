import { createRequire } from 'node:module';
import { join } from 'node:path';
import { beforeAll, describe, expect, test } from 'vitest';
import { runPrebuild } from './support/prebuild.ts';

const { AndroidConfig } = createRequire(import.meta.url)('expo/config-plugins');

const MAIN = 'app/src/main';

let prebuild;
let manifest;

beforeAll(async () => {
  prebuild = await runPrebuild('android');
  const manifestPath = join(prebuild.outputDirectory, MAIN, 'AndroidManifest.xml');
  ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath));
  return prebuild.removeOutput;
});

const getName = (element) => element.$['android:name'];
const isRemoved = (element) => element.$['tools:node'] === 'remove';

describe.each(['SmallDepartures', 'MediumDepartures', 'LargeDepartures'])('the %s widget', (name) => {
  test('has a receiver for updates and clicks', () => {
    const receiver = manifest.application[0].receiver.find((element) => getName(element) === `.widget.${name}`);
    expect(receiver['intent-filter'][0].action.map(getName)).toEqual([
      'android.appwidget.action.APPWIDGET_UPDATE',
      'app.traintimes.ar.WIDGET_CLICK',
    ]);
  });

  test('updates every 30 minutes', () => {
    const provider = prebuild.readFile(`${MAIN}/res/xml/widgetprovider_${name.toLowerCase()}.xml`);
    expect(provider).toContain('android:updatePeriodMillis="1800000"');
  });

  test('has a preview image', () => {
    expect(prebuild.listFiles(`${MAIN}/res/drawable/${name.toLowerCase()}_preview.png`)).toHaveLength(1);
  });
});

test('requests no microphone, biometric or background location permission', () => {
  const requested = manifest['uses-permission'].filter((element) => !isRemoved(element));
  expect(requested.map(getName).sort()).toEqual([
    'android.permission.ACCESS_COARSE_LOCATION',
    'android.permission.ACCESS_FINE_LOCATION',
    'android.permission.CAMERA',
    'android.permission.INTERNET',
    'android.permission.VIBRATE',
    'com.android.vending.BILLING',
  ]);
});

test("removes the microphone, storage and overlay permissions from the libraries' manifests", () => {
  expect(manifest['uses-permission'].filter(isRemoved).map(getName).sort()).toEqual([
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.RECORD_AUDIO',
    'android.permission.SYSTEM_ALERT_WINDOW',
    'android.permission.WRITE_EXTERNAL_STORAGE',
  ]);
});

test('has an adaptive icon with a monochrome layer', () => {
  const icon = prebuild.readFile(`${MAIN}/res/mipmap-anydpi-v26/ic_launcher.xml`);
  expect(icon).toMatch(/<background .*<foreground .*<monochrome /s);
});

test('has a notification icon at every density', () => {
  expect(prebuild.listFiles(`${MAIN}/res/drawable-*/notification_icon.png`)).toHaveLength(5);
});

test('has light and dark splash screens', () => {
  expect(prebuild.listFiles(`${MAIN}/res/drawable{,-night}-xxhdpi/splashscreen_logo.png`)).toHaveLength(2);
});
