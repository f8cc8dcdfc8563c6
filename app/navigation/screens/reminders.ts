import type { RemindersRoutes } from '@/lib/routes/reminders';

import AnniversariesPage from '../../pages/AnniversariesPage';
import NotificationsPage from '../../pages/NotificationsPage';
import AnniversarySheet from '../../sheets/AnniversarySheet';
import type { ScreenList } from './screenList';

export const remindersScreens: ScreenList<RemindersRoutes> = {
  Anniversaries: { load: () => AnniversariesPage, address: 'anniversaries' },
  Notifications: { load: () => NotificationsPage, address: 'settings/notifications' },
  Anniversary: { load: () => AnniversarySheet, isSheet: true }
};
