import * as fc from 'fast-check';

import { getLocalDate, getLocalTime, toLocalMoment } from '@/utils/dates';
import { followPhoneZone } from '@/utils/timeZone';

import { sampling } from '../support/property';

// Each date is within a day of one of that zone's clock changes, where it has any.
test.each([
  ['Europe/Berlin', ['2027-03-27', '2027-10-30']],
  ['America/Santiago', ['2027-04-03', '2027-09-04']],
  ['Australia/Lord_Howe', ['2027-04-03', '2027-10-02']],
  ['Asia/Kathmandu', ['2026-12-31']],
  ['Pacific/Kiritimati', ['2028-02-28']],
  ['Pacific/Pago_Pago', ['2026-12-31']]
])('the clock in %s is that of an app started there', (zone, dates) => {
  globalThis.setTimeZone(zone);
  followPhoneZone();
  fc.assert(
    fc.property(fc.constantFrom(...dates), fc.noBias(fc.nat(48 * 60)), (from, minutes) => {
      const moment = new Date(Date.parse(from) + minutes * 60_000);
      const shown = new Date(+moment - moment.getTimezoneOffset() * 60_000).toISOString();
      expect(`${getLocalDate(moment)}T${getLocalTime(moment)}`).toBe(shown.slice(0, 16));

      const asked = moment.toISOString().slice(0, 16);
      expect(toLocalMoment(...asked.split('T'))).toEqual(new Date(asked));
    }),
    sampling(500)
  );
});
