import { getPathFromState, getStateFromPath, type LinkingOptions } from '@react-navigation/native';

import type { StackRoutes } from '@/lib/routes';
import { getDateFault } from '@/rules/addresses';

import { stackScreens } from './screens';

const config = {
  initialRouteName: 'Tabs',
  screens: {
    Tabs: {
      screens: {
        Today: { path: 'day/:date?', alias: [''] },
        Calendar: 'calendar/:month?',
        Reviews: 'reviews',
        History: 'history',
        Settings: 'settings'
      }
    },
    ...Object.fromEntries(
      stackScreens.flatMap(({ name, address }) => (address ? [[name, address]] : []))
    ),
    NotFound: '*'
  }
} satisfies LinkingOptions<StackRoutes>['config'];

const NOT_FOUND = { routes: [{ name: 'Tabs' }, { name: 'NotFound' }] };

type LinkedState = ReturnType<typeof getStateFromPath>;

/** An event's sheet opens over the month that holds its date. */
function putCalendarUnderEvent(state: LinkedState): LinkedState {
  const sheet = state?.routes.find(({ name }) => name === 'Event');
  if (!sheet) return state;
  const { date } = sheet.params as StackRoutes['Event'];
  const params = date && !getDateFault(date) ? { month: date.slice(0, 7) } : undefined;
  return {
    index: 1,
    routes: [{ name: 'Tabs', state: { routes: [{ name: 'Calendar', params }] } }, sheet]
  };
}

export const linking: LinkingOptions<StackRoutes> = {
  prefixes: ['guidedjournal://'],
  // A development build is opened through a link of its own.
  filter: (url) => !url.includes('expo-development-client'),
  config,
  getStateFromPath(path, options) {
    try {
      return putCalendarUnderEvent(getStateFromPath(path, options));
    } catch {
      // A stray percent sign cannot be decoded.
      return NOT_FOUND;
    }
  },
  // A sheet with no address of its own keeps the one of the screen under it.
  getPathFromState(state, options) {
    const routes = state.routes.filter(({ name }) => name in config.screens);
    if (!routes.length) return '/';
    const addressed = { ...state, routes, index: routes.length - 1 } as typeof state;
    return getPathFromState(addressed, options).replace(/^\/day(?=$|\?)/, '/');
  }
};
