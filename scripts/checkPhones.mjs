// Checks the native projects that a release is built from, and what its bundles hold.
import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { cpSync, globSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { fonts, palettes } from '../src/lib/theme.ts';
import { ensureReleaseKey } from './releaseKey.mjs';

// A guard against bundling something large by accident.
const MAX_BUNDLE_BYTES = 10_000_000;

const MADE_UP = {
  APP_ID: 'com.example.journal',
  APPLE_TEAM_ID: 'ABCDE12345',
  ANDROID_KEYSTORE_PASSWORD: 'made-up-password'
};

// Prebuild runs in a copy, so that a developer's own native folders are left alone.
const copy = mkdtempSync(path.join(tmpdir(), 'phones-'));

function readOnlyMatch(pattern) {
  const [file, ...others] = globSync(pattern);
  assert(file && !others.length, `Expected one file at ${pattern}`);
  return readFileSync(file);
}

const android = (file) => String(readOnlyMatch(`${copy}/android/app/src/main/${file}`));
const ios = (file) => String(readOnlyMatch(`${copy}/ios/*/${file}`));
const findAll = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);

function prebuild() {
  for (const name of ['package.json', 'app.config.js', 'assets', 'modules', 'plugins', 'src/lib'])
    cpSync(name, path.join(copy, name), { recursive: true });
  symlinkSync(path.resolve('node_modules'), path.join(copy, 'node_modules'));
  execFileSync('expo', ['prebuild', '--no-install'], {
    cwd: copy,
    env: { ...process.env, ...MADE_UP, APP_VARIANT: 'release' }
  });
}

function checkPermissions() {
  const manifest = android('AndroidManifest.xml');
  const libraries = globSync('node_modules/{*,@*/*}/android/src/main/AndroidManifest.xml').map(
    (file) => readFileSync(file)
  );
  const removed = findAll(
    manifest,
    /<uses-permission android:name="([^"]+)"[^>]*tools:node="remove"/g
  );
  const asked = findAll(
    [manifest, ...libraries].join(''),
    /<uses-permission\s+android:name="([^"]+)"/g
  ).filter((name) => !removed.includes(name));
  assert.deepEqual(
    [...new Set(asked)].sort(),
    [
      'POST_NOTIFICATIONS',
      'READ_CALENDAR',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'WRITE_CALENDAR'
    ].map((name) => `android.permission.${name}`)
  );
  assert(removed.includes('android.permission.INTERNET'), 'A release must not reach the network.');

  assert.deepEqual(findAll(ios('*.entitlements'), /<key>(.+?)</g), []);
  assert.deepEqual(findAll(ios('Info.plist'), /<key>NS(\w+)UsageDescription/g).sort(), [
    'Calendars',
    'CalendarsFullAccess',
    'LocalNetwork'
  ]);
  // That last key is the development client's, whose build phase takes it out of a release.
  assert.match(ios('project.pbxproj'), /Strip Local Network Keys for Release/);
  assert.doesNotMatch(ios('Info.plist'), /UIBackgroundModes/);
  console.log('The manifests ask for the calendar and for reminders, and nothing else.');
}

function checkCloudBackup() {
  assert.match(android('AndroidManifest.xml'), /android:allowBackup="false"/);
  assert.match(
    String(execFileSync('expo-modules-autolinking', ['resolve', '-p', 'apple', '--json'])),
    /BackupExclusionModule/
  );
  console.log('Both projects opt out of the phone’s cloud backup.');
}

function checkSigning() {
  const { APP_ID, APPLE_TEAM_ID, ANDROID_KEYSTORE_PASSWORD } = MADE_UP;
  const project = ios('project.pbxproj');
  assert.deepEqual(findAll(project, /PRODUCT_BUNDLE_IDENTIFIER = "?([\w.]+)/g), [APP_ID, APP_ID]);
  assert.deepEqual(findAll(project, /DEVELOPMENT_TEAM = (\w+)/g), [APPLE_TEAM_ID, APPLE_TEAM_ID]);
  const gradle = String(readOnlyMatch(`${copy}/android/app/build.gradle`));
  assert.deepEqual(findAll(gradle, /applicationId ['"]([\w.]+)/g), [APP_ID]);
  assert.deepEqual(findAll(gradle, /release \{[^}]*signingConfigs\.(\w+)/g), ['release']);
  assert.match(gradle, /storeFile file\(System\.getenv\('ANDROID_KEYSTORE'\)\)/);
  assert(!gradle.includes(ANDROID_KEYSTORE_PASSWORD), 'A password was written into the project.');
  console.log('The app id, Apple team and Android key come from the environment.');
}

function checkReleaseKey() {
  const folder = path.join(copy, 'key');
  const ensure = (env) => ensureReleaseKey({ PATH: process.env.PATH, ...env }, folder);
  assert.throws(() => ensure({ ANDROID_KEYSTORE: path.join(copy, 'none') }), /does not exist/);
  assert.throws(() => ensure({ ANDROID_KEYSTORE: copy }), /Set ANDROID_KEYSTORE_PASSWORD/);
  assert.throws(() => ensure({ JAVA_HOME: copy }), /Set JAVA_HOME/);
  if (spawnSync('keytool', ['-help']).status !== 0)
    return console.log('There is no keytool here, so making a release key was not checked.');
  const key = ensure();
  const made = readFileSync(key.ANDROID_KEYSTORE);
  assert.deepEqual([ensure(), ensure(key), readFileSync(key.ANDROID_KEYSTORE)], [key, key, made]);
  rmSync(key.ANDROID_KEYSTORE);
  assert.throws(ensure, /Put it back/);
  console.log('A release key is made once, and never replaced.');
}

function checkLook() {
  const pages = [palettes.light.page, palettes.dark.page];
  const readColors = (name) =>
    ['values', 'values-night'].flatMap((folder) =>
      findAll(android(`res/${folder}/colors.xml`), new RegExp(`"${name}">(#\\w+)`, 'g'))
    );
  assert.deepEqual(readColors('splashscreen_background'), pages);
  assert.deepEqual(readColors('colorAccent'), [palettes.light.accent, palettes.dark.accent]);
  assert.match(android('res/values/styles.xml'), /@color\/colorAccent/);
  assert.match(android('java/**/MainActivity.kt'), /SplashScreenManager\.registerOnActivity/);
  assert.match(
    android('AndroidManifest.xml'),
    /notifications\.default_notification_icon" android:resource="@drawable\/notification_icon"/
  );
  assert(android('res/drawable-xxhdpi/notification_icon.png'));

  const toByte = (part) =>
    Math.round(part * 255)
      .toString(16)
      .padStart(2, '0')
      .toUpperCase();
  const toHex = ({ red, green, blue }) => `#${[red, green, blue].map(toByte).join('')}`;
  const { colors } = JSON.parse(ios('*/SplashScreenBackground.colorset/Contents.json'));
  assert.deepEqual(
    colors.map(({ color }) => toHex(color.components)),
    pages
  );
  assert.match(ios('SplashScreen.storyboard'), /SplashScreenLogo[^]*SplashScreenBackground/);
  console.log('The splash has the page colours, and notifications have their icon.');
}

/** From the `name` table of a TrueType file: name 6, as stored for platform 3. */
function readPostScriptName(font) {
  const table = font.subarray(font.readUInt32BE(font.indexOf('name') + 8));
  const read = (at) => table.readUInt16BE(at);
  const records = Array.from({ length: read(2) }, (_, index) => 6 + index * 12);
  const record = records.find((at) => read(at) === 3 && read(at + 6) === 6);
  const start = read(4) + read(record + 10);
  return table
    .subarray(start, start + read(record + 8))
    .swap16()
    .toString('utf16le');
}

function checkFonts() {
  const names = Object.values(fonts).sort();
  const files = findAll(ios('project.pbxproj'), /path = "([^"]+\.ttf)"/g).filter((file) =>
    ios('Info.plist').includes(`<string>${path.basename(file)}</string>`)
  );
  const onIos = files.map((file) => readPostScriptName(readFileSync(path.join(copy, 'ios', file))));
  const onAndroid = findAll(android('java/**/MainApplication.kt'), /addCustomFont\(this, "(.+)"/g);
  assert.deepEqual([onIos.sort(), onAndroid.sort()], [names, names]);
  console.log('Both projects hold the fonts, under the names that the app uses.');
}

function checkBundle(platform) {
  const bundle = readOnlyMatch(`dist/phones/_expo/static/js/${platform}/*.hbc`);
  const holds = (text) => bundle.includes(text) || bundle.includes(Buffer.from(text, 'utf16le'));
  assert(holds('Export backup'), 'The bundle’s strings cannot be read.');
  // Words of the simulated phone, of rrule, of the demo and of the browser's font loading.
  const browserOnly = [
    'Simulated phone',
    'simulatedPhone',
    'fail-after-insert',
    'bysetpos',
    'Water the ferns',
    'Inter_400Regular'
  ];
  assert.deepEqual(browserOnly.filter(holds), []);
  assert(bundle.length <= MAX_BUNDLE_BYTES, `The ${platform} bundle is ${bundle.length} bytes.`);
  console.log(`The ${platform} bundle is ${(bundle.length / 1e6).toFixed(2)} MB.`);
}

try {
  prebuild();
  checkPermissions();
  checkCloudBackup();
  checkSigning();
  checkReleaseKey();
  checkLook();
  checkFonts();
} finally {
  rmSync(copy, { recursive: true });
}
['ios', 'android'].forEach(checkBundle);
