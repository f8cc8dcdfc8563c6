import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { familyCalendar } from '../journeys/familyCalendar';
import { connectFamily } from '../journeys/steps/calendar';
import { phone, simulated } from '../support/phone';
import { user } from '../support/phoneUser';

test.each(Object.entries(familyCalendar))('%s', (_name, journey) => journey(user));

test('the banner opens the phone’s Settings, and leaves once access is given there', async () => {
  jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  phone.setPermission('denied');
  await user.launch('/calendar/2027-03');
  await user.tap('Open Settings');
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  await user.background();
  phone.setPermission('granted');
  await user.foreground();
  await user.seesNo('permission is off');
  await user.sees('No phone calendar is shown yet');
});

test('pulling down refreshes, and launching asks for no permission', async () => {
  await user.launch();
  expect(simulated.state.permissions).toEqual({
    calendar: 'undetermined',
    notifications: 'undetermined'
  });
  const family = await connectFamily(user);
  await user.launch('/calendar/2027-03');
  phone.addEvent(family, { title: 'Fair', allDay: true, start: '2027-03-12', end: '2027-03-12' });
  const [scroller] = screen.root.queryAll(({ props }) => props.refreshControl);
  await act(async () => scroller.props.refreshControl.props.onRefresh());
  await user.counts('button', /^Fair/, 1);
});
