import assert from 'node:assert/strict';
import { cpSync, existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, test } from 'node:test';

import plist from 'plist';

import { requireFromMobile, runAutolinking, runExpo } from './support/expo.js';
import { MOBILE_DIRECTORY, ROOT_DIRECTORY } from './support/paths.js';

const { AndroidConfig } = requireFromMobile('expo/config-plugins');

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'ACCESS_NETWORK_STATE',
  'ACCESS_WIFI_STATE',
  'CHANGE_WIFI_MULTICAST_STATE',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_CONNECTED_DEVICE',
  'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
  'FOREGROUND_SERVICE_MEDIA_PROJECTION',
  'FOREGROUND_SERVICE_MICROPHONE',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'RECORD_AUDIO',
  'REQUEST_IGNORE_BATTERY_OPTIMIZATIONS',
  'VIBRATE',
  'WAKE_LOCK',
].map((name) => `android.permission.${name}`);
const EXPECTED_USAGE_KEYS = [
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
];

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'roomchoir-prebuild-'));
const projectDirectory = path.join(temporaryDirectory, 'mobile');
const readProjectFile = (name) => readFileSync(path.join(projectDirectory, name), 'utf8');
const readPlist = (name) => plist.parse(readProjectFile(`ios/Roomchoir/${name}`));
const getName = (element) => element.$['android:name'];
let manifests;

/** The app's manifest and those of the linked libraries, which Gradle merges into it. */
async function readManifests() {
  const { modules } = await runAutolinking('resolve', 'android');
  const { dependencies } = await runAutolinking('react-native-config', 'android');
  const manifestPaths = [
    path.join(projectDirectory, 'android/app'),
    ...modules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android.sourceDir),
  ].map((directory) => path.join(directory, 'src/main/AndroidManifest.xml'));
  const documents = manifestPaths.filter(existsSync).map(AndroidConfig.Manifest.readAndroidManifestAsync);
  return (await Promise.all(documents)).map(({ manifest }) => manifest);
}

function listOwnComponents() {
  return manifests
    .flatMap(({ application }) => application ?? [])
    .flatMap(({ service = [], receiver = [], activity = [] }) => [...service, ...receiver, ...activity])
    .filter((component) => getName(component).startsWith('expo.modules.roomchoir.'));
}

before(async () => {
  mkdirSync(projectDirectory);
  symlinkSync(path.join(ROOT_DIRECTORY, 'node_modules'), path.join(temporaryDirectory, 'node_modules'));
  for (const name of ['app.json', 'package.json', 'index.js', 'assets', 'locales', 'modules']) {
    cpSync(path.join(MOBILE_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  await runExpo(['prebuild', '--no-install'], projectDirectory);
  manifests = await readManifests();
});
after(() => rmSync(temporaryDirectory, { recursive: true }));

test('the Android app asks for each permission that it needs, and no other', () => {
  const permissions = manifests.flatMap((manifest) => manifest['uses-permission'] ?? []);
  const removedNames = permissions.filter((permission) => permission.$['tools:node'] === 'remove').map(getName);
  const names = new Set(permissions.map(getName).filter((name) => !removedNames.includes(name)));
  assert.deepEqual([...names].sort(), EXPECTED_ANDROID_PERMISSIONS);
});

const EXPECTED_SERVICE_TYPES = {
  RoomchoirService: 'connectedDevice|mediaPlayback',
  CaptureService: 'mediaProjection|microphone',
};
for (const [className, types] of Object.entries(EXPECTED_SERVICE_TYPES)) {
  test(`${className} declares the foreground service types that it takes`, () => {
    const service = listOwnComponents().find((component) => getName(component).endsWith(`.${className}`));
    assert.equal(service.$['android:foregroundServiceType'], types);
  });
}

test('only the tile is exported, and only to the system', () => {
  const exportedComponents = listOwnComponents().filter((component) => component.$['android:exported'] !== 'false');
  assert.deepEqual(
    exportedComponents.map((component) => component.$['android:permission']),
    ['android.permission.BIND_QUICK_SETTINGS_TILE'],
  );
});

test('the Android app runs from API 24 and targets API 36', () => {
  const properties = readProjectFile('android/gradle.properties');
  assert.match(properties, /^android\.minSdkVersion=24$/m);
  assert.match(properties, /^android\.targetSdkVersion=36$/m);
});

test("Android's own backup gets none of the app's data", () => {
  assert.equal(manifests[0].application[0].$['android:allowBackup'], 'false');
});

test('the iPhone app explains each permission that it needs, and no other', () => {
  const keys = Object.keys(readPlist('Info.plist')).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(keys.sort(), EXPECTED_USAGE_KEYS);
});

test("the iPhone's permission texts are translated", () => {
  for (const language of ['nl', 'de', 'fr']) {
    const strings = readProjectFile(`ios/Roomchoir/Supporting/${language}.lproj/InfoPlist.strings`);
    assert.deepEqual(strings.match(/NS\w+/g).sort(), EXPECTED_USAGE_KEYS);
  }
});

test('the iPhone app has the scene life cycle, without which a build by Xcode 27 does not launch', () => {
  assert.ok('UIApplicationSceneManifest' in readPlist('Info.plist'));
  assert.match(readProjectFile('ios/Roomchoir/AppDelegate.swift'), /ExpoReactNativeFactoryProvider/);
});

test('the iPhone app runs in the background only for audio', () => {
  assert.deepEqual(readPlist('Info.plist').UIBackgroundModes, ['audio']);
});

test('the iPhone app may browse for its Bonjour service', () => {
  assert.ok(readPlist('Info.plist').NSBonjourServices.includes('_roomchoir._udp'));
});

test("the iPhone app's only entitlement is the Wi-Fi name", () => {
  assert.deepEqual(readPlist('Roomchoir.entitlements'), { 'com.apple.developer.networking.wifi-info': true });
});
