// Travel while the app stays alive. All names and events are made up.
import { DateTime } from 'luxon';

import { connectFamily } from '../journeys/steps/calendar';
import { save } from '../journeys/steps/common';
import { addAnniversary } from '../journeys/steps/reminders';
import { phone } from '../support/phone';
import { user } from '../support/phoneUser';

const FIELDS = ['FullYear', 'Month', 'Date', 'Hours', 'Minutes'];

/** As on Hermes: the phone and Intl change zone, while Date's own fields stay in the first one. */
async function flyFromBerlinTo(zone) {
  await user.background();
  for (const field of FIELDS) {
    jest.spyOn(Date.prototype, `get${field}`).mockImplementation(function () {
      const { offset } = DateTime.fromMillis(+this, { zone: 'Europe/Berlin' });
      return new Date(+this + offset * 60_000)[`getUTC${field}`]();
    });
  }
  globalThis.setTimeZone(zone);
  await user.foreground();
}

afterEach(() => {
  for (const field of FIELDS) Date.prototype[`get${field}`].mockRestore();
});

test('Today, events and reminders follow the phone’s new zone, though the engine keeps the old', async () => {
  await user.setClock('2027-03-10T20:00');
  const family = await connectFamily(user);
  phone.addEvent(family, { title: 'Fair', allDay: true, start: '2027-03-11', end: '2027-03-11' });
  phone.addEvent(family, {
    title: 'Call Gran',
    allDay: false,
    start: '2027-03-10T23:30:00Z',
    end: '2027-03-11T00:00:00Z'
  });
  await user.launch('/anniversaries');
  await addAnniversary(user, { name: 'Mum', month: 'Jun', day: 10, leadDays: 3 });
  await user.tap('Back');

  await flyFromBerlinTo('Pacific/Auckland');
  await user.sees('11 March · Today');
  await user.counts('button', 'Fair · Family', 1);
  await user.counts('button', 'Call Gran · Family · 12:30', 1);
  await user.eventually(() =>
    expect(phone.reminders().find(({ title }) => title === 'Mum’s birthday').fireAt).toBe(
      '2027-06-06T21:00:00.000Z'
    )
  );

  await user.followLink('/event/new?date=2027-03-12');
  await user.type('Title', 'Beach');
  await save(user);
  await user.eventually(() =>
    expect(phone.events().at(-1)).toMatchObject({
      title: 'Beach',
      start: '2027-03-12',
      end: '2027-03-12'
    })
  );
});
