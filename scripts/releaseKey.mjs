// Android updates an app only from the key that signed it. Any other key needs an uninstall, which
// deletes the journal. So the key is kept outside the project, where no clean-up or new clone loses it.
import { spawnSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { chmodSync, existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { homedir } from 'node:os';
import path from 'node:path';

const ALIAS = 'release';

function toVariables(file, password, alias, keyPassword) {
  return {
    ANDROID_KEYSTORE: file,
    ANDROID_KEYSTORE_PASSWORD: password,
    ANDROID_KEY_ALIAS: alias || ALIAS,
    ANDROID_KEY_PASSWORD: keyPassword || password
  };
}

function getGivenKey(env) {
  const file = path.resolve(env.ANDROID_KEYSTORE);
  const password = env.ANDROID_KEYSTORE_PASSWORD;
  if (!existsSync(file)) throw new Error(`ANDROID_KEYSTORE names ${file}, which does not exist.`);
  if (!password) throw new Error('Set ANDROID_KEYSTORE_PASSWORD as well as ANDROID_KEYSTORE.');
  return toVariables(file, password, env.ANDROID_KEY_ALIAS, env.ANDROID_KEY_PASSWORD);
}

function createKey(env, file, passwordFile) {
  const password = randomBytes(24).toString('hex');
  mkdirSync(path.dirname(file), { recursive: true, mode: 0o700 });
  const { status } = spawnSync(
    env.JAVA_HOME ? path.join(env.JAVA_HOME, 'bin', 'keytool') : 'keytool',
    [
      ['-genkeypair', '-keyalg', 'RSA', '-keysize', '2048', '-validity', '36500'],
      ['-alias', ALIAS, '-dname', 'CN=Guided Journal'],
      ['-keystore', file, '-storetype', 'PKCS12', '-storepass:env', 'STORE_PASSWORD']
    ].flat(),
    { env: { ...env, STORE_PASSWORD: password } }
  );
  if (status !== 0)
    throw new Error('keytool could not make a release key. Set JAVA_HOME to a JDK and try again.');
  chmodSync(file, 0o600);
  writeFileSync(passwordFile, password, { mode: 0o600 });
}

/** The variables that Gradle signs with: the key that `env` names, or else this computer's own. */
export function ensureReleaseKey(env, folder = path.join(homedir(), '.guided-journal')) {
  if (env.ANDROID_KEYSTORE) return getGivenKey(env);
  const file = path.join(folder, 'release.keystore');
  const passwordFile = path.join(folder, 'release.password');
  const missing = [file, passwordFile].filter((each) => !existsSync(each));
  if (missing.length === 1)
    throw new Error(`${missing[0]} is missing. Put it back: a new key can’t update the app.`);
  if (missing.length) createKey(env, file, passwordFile);
  return toVariables(file, readFileSync(passwordFile, 'utf8').trim());
}
