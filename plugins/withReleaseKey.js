const { withAppBuildGradle } = require('expo/config-plugins');

// Gradle reads these when it runs, so that no password is written into the project.
const RELEASE_KEY = `signingConfigs {
        release {
            if (System.getenv('ANDROID_KEYSTORE')) {
                storeFile file(System.getenv('ANDROID_KEYSTORE'))
                storePassword System.getenv('ANDROID_KEYSTORE_PASSWORD')
                keyAlias System.getenv('ANDROID_KEY_ALIAS')
                keyPassword System.getenv('ANDROID_KEY_PASSWORD')
            }
        }`;

const PUBLIC_KEY_IN_RELEASE = /(release \{[^}]*signingConfig signingConfigs\.)debug/;

/** Expo's template signs releases with a key that everyone has. This signs them with a private one. */
module.exports = function withReleaseKey(config) {
  return withAppBuildGradle(config, (mod) => {
    const { contents } = mod.modResults;
    if (contents.includes(RELEASE_KEY)) return mod;
    if (!PUBLIC_KEY_IN_RELEASE.test(contents))
      throw new Error('The template’s signing has changed. Update plugins/withReleaseKey.js.');
    mod.modResults.contents = contents
      .replace(PUBLIC_KEY_IN_RELEASE, '$1release')
      .replace('signingConfigs {', RELEASE_KEY);
    return mod;
  });
};
