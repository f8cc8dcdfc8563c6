// Checks what a release build would ask of a phone, and what its bundles hold.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, globSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

// A guard against bundling something large by accident.
const MAX_BUNDLE_BYTES = 10_000_000;

function readOnly(pattern) {
  const [file, ...others] = globSync(pattern);
  assert(file && !others.length, `Expected one file at ${pattern}`);
  return readFileSync(file);
}

const findAll = (text, pattern) => [...String(text).matchAll(pattern)].map((match) => match[1]);

function checkManifests(folder) {
  const manifest = String(readOnly(`${folder}/android/app/src/main/AndroidManifest.xml`));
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
    ['POST_NOTIFICATIONS', 'READ_CALENDAR', 'RECEIVE_BOOT_COMPLETED', 'WRITE_CALENDAR'].map(
      (name) => `android.permission.${name}`
    )
  );
  assert(removed.includes('android.permission.INTERNET'), 'A release must not reach the network.');
  assert.match(manifest, /android:allowBackup="false"/);

  assert.deepEqual(findAll(readOnly(`${folder}/ios/*/*.entitlements`), /<key>(.+?)</g), []);
  const plist = String(readOnly(`${folder}/ios/*/Info.plist`));
  assert.deepEqual(findAll(plist, /<key>NS(\w+)UsageDescription/g).sort(), [
    'Calendars',
    'CalendarsFullAccess',
    'LocalNetwork'
  ]);
  // That last key is the development client's, whose build phase takes it out of a release.
  assert.match(
    String(readOnly(`${folder}/ios/*.xcodeproj/project.pbxproj`)),
    /Strip Local Network Keys for Release/
  );
  assert.doesNotMatch(plist, /UIBackgroundModes/);
  assert.match(
    String(execFileSync('expo-modules-autolinking', ['resolve', '-p', 'apple', '--json'])),
    /BackupExclusionModule/
  );
  console.log('The manifests ask for the calendar and for notifications, and nothing else.');
}

function checkBundle(platform, { assets }) {
  const bundle = readOnly(`dist/phones/_expo/static/js/${platform}/*.hbc`);
  const holds = (text) => bundle.includes(text) || bundle.includes(text, 0, 'utf16le');
  assert(holds('Export backup'), 'The bundle’s strings cannot be read.');
  assert.deepEqual(
    ['Simulated phone', 'simulatedPhone', 'fail-after-insert', 'Water the ferns'].filter(holds),
    []
  );
  assert.equal(
    assets.filter(({ ext }) => ext === 'ttf').length,
    4,
    'Expected three text fonts and the icons.'
  );
  assert(bundle.length <= MAX_BUNDLE_BYTES, `The ${platform} bundle is ${bundle.length} bytes.`);
  console.log(`The ${platform} bundle is ${(bundle.length / 1e6).toFixed(2)} MB.`);
}

// In a copy, so that a developer's own native folders are left alone.
const copy = mkdtempSync(path.join(tmpdir(), 'phones-'));
try {
  for (const name of ['package.json', 'app.config.js', 'assets', 'modules', 'src/lib'])
    cpSync(name, path.join(copy, name), { recursive: true });
  symlinkSync(path.resolve('node_modules'), path.join(copy, 'node_modules'));
  execFileSync('expo', ['prebuild', '--no-install'], {
    cwd: copy,
    env: { ...process.env, APP_VARIANT: 'release' }
  });
  checkManifests(copy);
} finally {
  rmSync(copy, { recursive: true });
}

for (const [platform, files] of Object.entries(
  JSON.parse(readOnly('dist/phones/metadata.json')).fileMetadata
))
  checkBundle(platform, files);
