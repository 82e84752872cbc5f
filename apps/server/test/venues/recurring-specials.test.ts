import { expect, test } from 'vitest';

import { setUpServer } from '../set-up-server';
import { buildWeeklyHours, createBookingParties } from '../support';

const server = await setUpServer();
const LUNCH = {
  title: 'Mittagstisch',
  startTime: '12:00',
  endTime: '14:00',
  days: [
    { weekday: 0, dish: 'Linsen', priceCents: 990 },
    { weekday: 4, dish: 'Forelle', priceCents: 1290 },
  ],
};

async function createLunch(venueValues = {}) {
  const { operator, venue } = await createBookingParties(server, venueValues);
  const rule = await operator.api.recurringSpecials.create({ ...LUNCH, venueId: venue.id });
  const listSpecials = async () => (await server.api.venues.get({ id: venue.id })).specials;
  return { api: operator.api.recurringSpecials, venue, rule, listSpecials };
}

test("creates a special with each weekday's dish and price, across daylight saving", async () => {
  server.clock.set('2027-03-25T12:00Z');

  const { listSpecials } = await createLunch();

  expect(await listSpecials()).toMatchObject([
    {
      title: 'Forelle',
      details: 'Mittagstisch',
      priceCents: 1290,
      startsAt: '2027-03-26T11:00:00.000Z',
    },
    {
      title: 'Linsen',
      priceCents: 990,
      startsAt: '2027-03-29T10:00:00.000Z',
      endsAt: '2027-03-29T12:00:00.000Z',
    },
  ]);
});

test.each([
  ['a closing day', { weekly: buildWeeklyHours('11:00', '22:00', [4]) }],
  [
    'a day that opens later',
    {
      weekly: [
        ...buildWeeklyHours('11:00', '22:00', [4]),
        ...buildWeeklyHours('14:00', '22:00', [0]),
      ],
    },
  ],
  [
    'a closure',
    { exceptions: [{ startDate: '2027-01-18', endDate: '2027-01-18', intervals: [] }] },
  ],
])('skips %s', async (_title, schedule) => {
  const { listSpecials } = await createLunch({ schedule });

  expect(await listSpecials()).toMatchObject([{ title: 'Forelle' }]);
});

test('keeps creating occurrences in later weeks', async () => {
  const { listSpecials } = await createLunch();
  server.clock.set('2027-02-04T12:00Z');

  await server.runJobs();

  expect((await listSpecials()).map((special) => special.startsAt.slice(0, 10))).toEqual([
    '2027-02-05',
    '2027-02-08',
  ]);
});

test('applies an edit to the occurrences', async () => {
  const { api, rule, listSpecials } = await createLunch();

  await api.update({ ...rule, days: [{ weekday: 4, dish: 'Zander', priceCents: 1490 }] });

  expect(await listSpecials()).toMatchObject([{ title: 'Zander', priceCents: 1490 }]);
});

test('rejects an edit from an outdated copy', async () => {
  const { api, rule } = await createLunch();
  await api.update({ ...rule, title: 'Tagesgericht' });

  await expect(api.update(rule)).rejects.toMatchObject({ code: 'STALE_VERSION' });
});

test('accepts the retry of an edit', async () => {
  const { api, rule } = await createLunch();
  const edit = { ...rule, title: 'Tagesgericht' };
  await api.update(edit);

  expect(await api.update(edit)).toMatchObject({ title: 'Tagesgericht' });
});

test('removes the occurrences with their rule', async () => {
  const { api, rule, listSpecials } = await createLunch();

  await api.delete({ id: rule.id });

  expect(await listSpecials()).toEqual([]);
});
