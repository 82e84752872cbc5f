import { act, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { getPositionAt, renderApp, server, setTime } from './support';
import { pressButton, pressControl } from './support/interactions';

const AFTERNOON = {
  startsAt: new Date('2027-01-14T14:00+01:00'),
  endsAt: new Date('2027-01-14T16:00+01:00'),
};

async function openEmptySpecials() {
  const venue = await server.createVenue();
  const app = await renderApp({ path: '/whats-on' });
  await screen.findByText('Gerade keine Aktionen');
  return { app, venue };
}

test('a special shows its venue, price and time left', async () => {
  const venue = await server.createVenue(getPositionAt(850));
  await server.createSpecial(venue.id, { title: 'Mittagstisch', priceCents: 1190 });
  await setTime('2027-01-14T13:20:00+01:00');

  await renderApp({ path: '/whats-on' });

  expect(await screen.findByRole('link', { name: /Mittagstisch/ })).toHaveTextContent(
    /Noch 40 Min\..*Zur Alten Kelter · 850 m11,90\s€/,
  );
});

test('the specials reload at the top of the hour', async () => {
  await setTime('2027-01-14T13:59:00+01:00');
  const { venue } = await openEmptySpecials();
  await server.createSpecial(venue.id, { title: 'Kaffeezeit', ...AFTERNOON });

  await setTime('2027-01-14T14:00:00+01:00');

  expect(await screen.findByText('Kaffeezeit')).toBeOnTheScreen();
});

test('the specials reload on return to the foreground', async () => {
  const { app, venue } = await openEmptySpecials();
  app.setForeground(false);
  await server.createSpecial(venue.id, { title: 'Mittagstisch' });

  app.setForeground(true);

  expect(await screen.findByText('Mittagstisch')).toBeOnTheScreen();
});

test('the specials reload on pull', async () => {
  const { venue } = await openEmptySpecials();
  await server.createSpecial(venue.id, { title: 'Mittagstisch' });

  await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

  expect(await screen.findByText('Mittagstisch')).toBeOnTheScreen();
});

test('offline, a special disappears when it ends', async () => {
  const venue = await server.createVenue();
  await server.createSpecial(venue.id, { title: 'Mittagstisch' });
  const app = await renderApp({ path: '/whats-on' });
  await screen.findByText('Mittagstisch');
  app.setOnline(false);

  await setTime('2027-01-14T14:00:00+01:00');

  await waitFor(() => expect(screen.queryByText('Mittagstisch')).toBeNull());
});

test('without an active special, the empty state leads to those later today', async () => {
  const venue = await server.createVenue();
  await server.createSpecial(venue.id, { title: 'Kaffeezeit', ...AFTERNOON });
  await renderApp({ path: '/whats-on' });

  await pressButton('Später heute ansehen');

  expect(await screen.findByRole('link', { name: /Kaffeezeit/ })).toHaveTextContent(/14:00–16:00/);
});

test('events are grouped by their date in Berlin', async () => {
  const venue = await server.createVenue();
  for (const startTime of ['2027-01-14T19:00', '2027-01-15T00:30', '2027-01-15T20:00']) {
    await server.createEvent(venue.id, {
      title: `Um ${startTime}`,
      startsAt: new Date(`${startTime}+01:00`),
    });
  }
  await renderApp({ path: '/whats-on' });

  await pressControl('tab', 'Events');

  await screen.findByText('Um 2027-01-15T20:00');
  expect(screen.getAllByText(/^(Heute|Morgen|Um .*)$/).map((text) => text.props.children)).toEqual([
    'Heute',
    'Um 2027-01-14T19:00',
    'Morgen',
    'Um 2027-01-15T00:30',
    'Um 2027-01-15T20:00',
  ]);
});

test('an event opens its venue', async () => {
  const venue = await server.createVenue();
  await server.createEvent(venue.id, { title: 'Weinprobe' });
  await renderApp({ path: '/whats-on' });
  await pressControl('tab', 'Events');

  await pressControl('link', /Weinprobe/);

  expect(await screen.findByText(/Kelterweg 4/)).toBeOnTheScreen();
});

test('a wider radius finds a distant event', async () => {
  const venue = await server.createVenue(getPositionAt(30_000));
  await server.createEvent(venue.id, { title: 'Weinprobe' });
  await renderApp({ path: '/whats-on' });
  await pressControl('tab', 'Events');

  await pressButton('Im Umkreis von 50 km suchen');

  expect(await screen.findByText('Weinprobe')).toBeOnTheScreen();
});
