const { palettes } = require('./src/lib/theme.ts');

const APP_ID = 'app.guidedjournalplanner';

// Only a development build reaches the network, to load its code from the developer's computer.
const isDevelopmentBuild = process.env.APP_VARIANT === 'development';

module.exports = {
  name: 'Guided Journal',
  slug: 'guided-journal-planner',
  version: require('./package.json').version,
  scheme: 'guidedjournal',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/icon-foreground.png',
      monochromeImage: './assets/icon-foreground.png',
      backgroundColor: palettes.light.accent
    },
    blockedPermissions: [
      'SYSTEM_ALERT_WINDOW',
      'READ_EXTERNAL_STORAGE',
      'WRITE_EXTERNAL_STORAGE',
      ...(isDevelopmentBuild ? [] : ['INTERNET'])
    ].map((name) => `android.permission.${name}`)
  },
  web: { output: 'single', favicon: './assets/icon.png' },
  plugins: [
    [
      'expo-calendar',
      {
        calendarPermission: 'Show your family calendar here, and add your events to it.',
        remindersPermission: false
      }
    ],
    ['expo-notifications', { enableRemoteNotifications: false }]
  ]
};
