import { atomWithLazy } from 'jotai/utils';

import { getPreference } from '@/device/preferences';

/** What stands in the quick row, by the date on which it was typed. */
export const quickTaskTextsAtom = atomWithLazy(() => getPreference('quickTaskDrafts'));
