// Every npm script comes through here, so that each one works on a fresh clone.
import path from 'node:path';

import { ensureReleaseKey } from './releaseKey.mjs';
import { ensureNode, ensurePackages, root, run } from './setup.mjs';

const [name, ...extra] = process.argv.slice(2);

function buildWeb() {
  run('expo', ['export', '--platform', 'web', '--output-dir', 'dist/web']);
}

function serve(query) {
  buildWeb();
  run('node', ['scripts/serve.mjs', query]);
}

function getSigning() {
  try {
    const key = ensureReleaseKey(process.env);
    console.log(`Signing with ${key.ANDROID_KEYSTORE}. Keep a copy of it and of its password.`);
    return key;
  } catch (error) {
    console.error(error.message);
    process.exit(1);
  }
}

/** Native folders are made afresh, so that a release never keeps a development permission. */
function buildForPhone(platform, releaseFlags) {
  const isDevelopment = extra.includes('--dev');
  const env = {
    ...process.env,
    ...(platform === 'android' && !isDevelopment && getSigning()),
    APP_VARIANT: isDevelopment ? 'development' : 'release'
  };
  const flags = isDevelopment ? [] : [...releaseFlags, '--no-bundler'];
  run('expo', ['prebuild', '--clean', '--platform', platform], { env });
  run('expo', [`run:${platform}`, ...flags, ...extra.filter((flag) => flag !== '--dev')], { env });
}

const tasks = {
  start: () => serve('/'),
  demo: () => serve('/?phone=demo'),
  dev: () => run('expo', ['start', '--web', ...extra]),
  'build:web': buildWeb,
  ios: () => buildForPhone('ios', ['--configuration', 'Release']),
  android: () => buildForPhone('android', ['--variant', 'release']),
  format() {
    run('eslint', ['.', '--fix']);
    run('prettier', ['--write', '--log-level', 'warn', '.']);
  },
  test() {
    run('eslint', ['.', '--max-warnings', '0']);
    run('prettier', ['--check', '.']);
    run('tsc');
    run('depcruise', ['index.ts', 'app', 'src']);
    run('knip');
    run('jest', extra);
  },
  'test:browser'() {
    buildWeb();
    run('playwright', ['test', ...extra]);
  },
  'check:phones'() {
    run('expo', ['export', '-p', 'ios', '-p', 'android', '--output-dir', 'dist/phones']);
    run('node', ['--disable-warning=MODULE_TYPELESS_PACKAGE_JSON', 'scripts/checkPhones.mjs']);
  },
  bench() {
    ensurePackages(path.join(root, 'bench'));
    buildWeb();
    run('node', ['bench/run.mjs', ...extra]);
  }
};

process.env.EXPO_OFFLINE = '1';
process.env.EXPO_NO_TELEMETRY = '1';
ensureNode();
ensurePackages(root);
tasks[name]();
