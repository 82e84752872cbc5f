import { isOpenAtLocalMinute, toLocalMinute } from '@restaurant-finder/domain';
import fc from 'fast-check';
import ReferenceOpeningHours from 'opening_hours';
import { expect, test } from 'vitest';

import { parseOpeningHours } from '../../src/osm-import/parse-opening-hours';

const listRows = (text: string) =>
  parseOpeningHours(text)?.weekly.map(
    ({ weekday, opens, closes }) => `${weekday} ${opens}-${closes}`,
  );

test.each([
  [
    'Su-Mo 9:00-12:00, 14:00-24:00',
    ['0 09:00-12:00', '0 14:00-00:00', '6 09:00-12:00', '6 14:00-00:00'],
  ],
  ['Mo-We 10:00-18:00; Tu off', ['0 10:00-18:00', '2 10:00-18:00']],
  ['Mo,Tu 10:00-12:00, Tu 18:00-26:00', ['0 10:00-12:00', '1 10:00-12:00', '1 18:00-02:00']],
])('converts "%s"', (text, expectedRows) => {
  expect(listRows(text)).toEqual(expectedRows);
});

test('keeps hours past midnight where a later rule covers the next day', () => {
  expect(listRows('Sa 18:00-03:00; Su off')).toEqual(['5 18:00-03:00']);
});

test.each([
  ['Mo-Fr 08:00-18:00', null],
  ['Mo-Fr 08:00-18:00; PH off', []],
  ['Mo-Sa 08:00-18:00; Su,PH 09:00-12:00', [{ opens: '09:00', closes: '12:00' }]],
])('derives the holiday hours of "%s"', (text, expectedHoliday) => {
  expect(parseOpeningHours(text)?.holiday).toEqual(expectedHoliday);
});

test.each([
  'Mo-Su 18:00+',
  'Apr-Sep Mo-Su 10:00-20:00',
  'Mo-Su 10:00-20:00; Dec 24 off',
  'Mo-Fr 10:00-20:00 "nach Vereinbarung"',
  'Tu-Su 17:00-22:00; PH 12:00-22:00; Mo off',
  'Mo 10:00-36:00',
  'off',
])('cannot express "%s"', (text) => {
  expect(parseOpeningHours(text)).toBeNull();
});

test('agrees with the opening_hours library on generated daytime rules', () => {
  const days = fc.constantFrom('Mo-Fr', 'Sa,Su', 'Fr-Tu', 'We', 'Mo-Su', 'PH', 'Su,PH');
  const times = fc.constantFrom('08:00-12:00', '11:00-14:00,17:00-24:00', '00:00-24:00', 'off');
  const rule = fc.tuple(days, times, fc.constantFrom('; ', ', '));
  const value = fc.array(rule, { minLength: 1, maxLength: 4 }).map((rules) =>
    rules
      .map(([day, time, separator]) => `${day} ${time}${separator}`)
      .join('')
      .slice(0, -2),
  );
  const location = {
    lat: 49.4,
    lon: 8.7,
    address: { country_code: 'de', state: 'Baden-Württemberg' },
  };

  fc.assert(
    fc.property(value, (text) => {
      const schedule = parseOpeningHours(text);
      fc.pre(schedule !== null);
      const reference = new ReferenceOpeningHours(text, location);
      // 2027-05-17 and 2027-05-27 are public holidays.
      for (let day = 17; day <= 27; day++) {
        for (const time of ['03:00', '09:00', '13:00', '15:00', '20:00']) {
          const date = `2027-05-${day}`;
          const isOpen = isOpenAtLocalMinute(
            { ...schedule, state: 'BW' },
            toLocalMinute({ date, time }),
          );
          expect(isOpen).toBe(reference.getState(new Date(`${date}T${time}`)));
        }
      }
    }),
    { seed: 1 },
  );
});
