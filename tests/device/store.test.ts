import { requireOptionalNativeModule } from 'expo';

import { prepareStore } from '@/device/store';

jest.mock('expo', () => {
  const backupExclusion = { exclude: jest.fn() };
  return {
    ...jest.requireActual('expo'),
    requireOptionalNativeModule: (name) => (name === 'BackupExclusion' ? backupExclusion : null)
  };
});

test('the database’s folder is handed to the module that keeps it out of iCloud Backup', async () => {
  await prepareStore();
  expect(requireOptionalNativeModule('BackupExclusion').exclude).toHaveBeenCalledWith('/SQLite');
});
