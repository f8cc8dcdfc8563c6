import type { JournalRoutes } from '@/lib/routes/journal';

import EntryPage from '../../pages/EntryPage';
import FreeWritePage from '../../pages/FreeWritePage';
import PastDayPage from '../../pages/PastDayPage';
import PromptsPage from '../../pages/PromptsPage';
import PromptSheet from '../../sheets/PromptSheet';
import type { ScreenList } from './screenList';

export const journalScreens: ScreenList<JournalRoutes> = {
  Entry: { load: () => EntryPage, address: 'journal/:date/:session' },
  FreeWrite: { load: () => FreeWritePage, address: 'free-write' },
  PastDay: { load: () => PastDayPage, address: 'history/:date' },
  Prompts: { load: () => PromptsPage, address: 'settings/prompts' },
  Prompt: { load: () => PromptSheet, isSheet: true }
};
