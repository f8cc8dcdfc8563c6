const { getAndroidPreset, getIOSPreset } = require('jest-expo/config/getPlatformPreset');

// The tests close the app themselves, the way a phone kills it.
process.env.RNTL_SKIP_AUTO_CLEANUP = 'true';

const untranspiled =
  'react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|nativewind|jotai|kysely|fast-check|pure-rand|@shopify/flash-list';

/** Tests run the code as it ships, through the React Compiler. */
function withCompiler(transform) {
  const [babel, options] = Object.values(transform).find(Array.isArray);
  const caller = { ...options.caller, supportsReactCompiler: true };
  return {
    '^(?!.*node_modules).*/(app|src)/.*\\.tsx?$': [babel, { ...options, caller }],
    ...transform
  };
}

function project({ watchPlugins, passWithNoTests, ...preset }, testMatch) {
  return {
    ...preset,
    testMatch,
    transform: withCompiler(preset.transform),
    roots: ['<rootDir>/app', '<rootDir>/src', '<rootDir>/tests'],
    resolver: 'react-native-reanimated/jest/resolver',
    testEnvironment: '<rootDir>/tests/support/environment.js',
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      '^@/(.*)$': '<rootDir>/src/$1',
      '/installUIRuntimeBindings(\\.\\w+)?$': '<rootDir>/tests/support/gestures.ts'
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${untranspiled}))`,
      ...preset.transformIgnorePatterns.slice(1)
    ],
    setupFiles: [...preset.setupFiles, 'react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: [...(preset.setupFilesAfterEnv ?? []), '<rootDir>/tests/support/setup.ts']
  };
}

// Screens and device code run under both presets; rules that know no platform run once.
const onBoth = '<rootDir>/tests/{screens,calendar,device}/**/*.test.{ts,tsx}';

module.exports = {
  testTimeout: 90_000,
  // A worker keeps the modules of each file that it ran. At 2 GB it takes so long to free them that
  // jest reports it as hung.
  workerIdleMemoryLimit: '800MB',
  workerGracefulExitTimeout: 5000,
  projects: [
    project(getIOSPreset(), [onBoth, '<rootDir>/tests/{rules,storage}/**/*.test.ts']),
    project(getAndroidPreset(), [onBoth])
  ]
};
