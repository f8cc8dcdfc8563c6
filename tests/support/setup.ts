/* eslint-disable @typescript-eslint/no-require-imports -- jest.mock factories cannot use imports */
import { files } from './files';
import { resetPhone } from './phone';
import { disk } from './sqlite';

jest.mock('../../node_modules/expo-sqlite/build/ExpoSQLite', () => ({
  __esModule: true,
  default: require('./sqlite').nativeSQLite
}));
jest.mock('../../node_modules/expo-sqlite/build/SQLiteDevToolsClient', () => ({
  registerDatabaseForDevToolsAsync() {},
  unregisterDatabaseForDevToolsAsync() {}
}));
jest.mock('expo-calendar', () =>
  require('@/device/simulated/calendarLibrary').imitateCalendarLibrary(require('./phone').simulated)
);
jest.mock('expo-notifications', () => require('./notifications').notifications);
jest.mock('expo-file-system', () => require('./files').fileSystem);
jest.mock('expo-sharing', () => require('./files').sharing);
jest.mock('expo-document-picker', () => require('./files').documentPicker);
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', languageTag: 'en-GB', regionCode: 'GB' }],
  getCalendars: () => [{ firstWeekday: 2, uses24hourClock: true }]
}));
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-mmkv', () => {
  const store = jest.requireActual('react-native-mmkv').createMMKV();
  return { createMMKV: () => store };
});
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest')
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);
// Nothing is laid out under jest, so every list is told that it fills a phone with 50-point rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: sized(844),
    measureFirstChildLayout: sized(844),
    measureItemLayout: sized(50)
  };
});
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() }
}));

beforeEach(() => {
  disk.wipe();
  resetPhone();
  files.wipe();
  require('react-native-mmkv').createMMKV().clearAll();
  globalThis.setTimeZone('Europe/Berlin');
});
