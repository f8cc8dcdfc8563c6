const { fonts, palettes } = require('./src/lib/theme.ts');

// Only a development build reaches the network, to load its code from the developer's computer.
const isDevelopmentBuild = process.env.APP_VARIANT === 'development';

// A development build installs beside the release, so that it can't take the place of a real journal.
const APP_ID = `${process.env.APP_ID || 'app.guidedjournalplanner'}${isDevelopmentBuild ? '.dev' : ''}`;
if (!/^[a-z][a-z\d]*(\.[a-z][a-z\d]*)+$/i.test(APP_ID))
  throw new Error('APP_ID takes letters, digits and dots, as in com.example.journal.');

const FONT_FILES = {
  heavy: '@expo-google-fonts/nunito/800ExtraBold/Nunito_800ExtraBold.ttf',
  medium: '@expo-google-fonts/nunito/600SemiBold/Nunito_600SemiBold.ttf',
  plain: '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  icons:
    '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf'
};

// iOS takes a font's name from its file. Android is given the same name, as a family with one face.
const embeddedFonts = Object.entries(FONT_FILES).map(([face, file]) => ({
  fontFamily: fonts[face],
  path: `./node_modules/${file}`,
  fontDefinitions: [{ weight: 400 }]
}));

// Asked for by Expo's template, or by the push, badge and install-referrer libraries that
// expo-notifications always links. The app uses none of them.
const UNUSED_PERMISSIONS = [
  ...[
    'SYSTEM_ALERT_WINDOW',
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
    'VIBRATE',
    'ACCESS_NETWORK_STATE',
    'WAKE_LOCK',
    'READ_APP_BADGE'
  ].map((name) => `android.permission.${name}`),
  'com.google.android.c2dm.permission.RECEIVE',
  'com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE',
  'com.sec.android.provider.badge.permission.READ',
  'com.sec.android.provider.badge.permission.WRITE',
  'com.htc.launcher.permission.READ_SETTINGS',
  'com.htc.launcher.permission.UPDATE_SHORTCUT',
  'com.sonyericsson.home.permission.BROADCAST_BADGE',
  'com.sonymobile.home.permission.PROVIDER_INSERT_BADGE',
  'com.anddoes.launcher.permission.UPDATE_COUNT',
  'com.majeur.launcher.permission.UPDATE_BADGE',
  'com.huawei.android.launcher.permission.CHANGE_BADGE',
  'com.huawei.android.launcher.permission.READ_SETTINGS',
  'com.huawei.android.launcher.permission.WRITE_SETTINGS',
  'com.oppo.launcher.permission.READ_SETTINGS',
  'com.oppo.launcher.permission.WRITE_SETTINGS',
  'me.everything.badger.permission.BADGE_COUNT_READ',
  'me.everything.badger.permission.BADGE_COUNT_WRITE'
];

module.exports = {
  name: isDevelopmentBuild ? 'Journal Dev' : 'Guided Journal',
  slug: 'guided-journal-planner',
  version: require('./package.json').version,
  scheme: 'guidedjournal',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, appleTeamId: process.env.APPLE_TEAM_ID || undefined },
  android: {
    package: APP_ID,
    allowBackup: false,
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
      backgroundColor: palettes.light.accent
    },
    blockedPermissions: [
      ...UNUSED_PERMISSIONS,
      ...(isDevelopmentBuild ? [] : ['android.permission.INTERNET'])
    ]
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  experiments: { reactCompiler: true },
  plugins: [
    [
      'expo-calendar',
      {
        calendarPermission: 'Show your family calendar here, and add your events to it.',
        remindersPermission: false
      }
    ],
    [
      'expo-notifications',
      {
        enableRemoteNotifications: false,
        icon: './assets/notification-icon.png',
        color: palettes.light.accent
      }
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 120,
        backgroundColor: palettes.light.page,
        dark: { image: './assets/splash.png', backgroundColor: palettes.dark.page }
      }
    ],
    [
      'expo-font',
      { ios: { fonts: embeddedFonts.map(({ path }) => path) }, android: { fonts: embeddedFonts } }
    ],
    ['./plugins/withAccentColor', { light: palettes.light.accent, dark: palettes.dark.accent }],
    './plugins/withReleaseKey'
  ]
};
