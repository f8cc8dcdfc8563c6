import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

// Public test data is not part of the project. Tests that use it run only where it is present.
const folder = process.env.TEST_DATA ?? path.join(__dirname, '../../../shared/data');

export const hasSharedData = existsSync(folder);

export function readSharedData(name: string) {
  return readFileSync(path.join(folder, name));
}
