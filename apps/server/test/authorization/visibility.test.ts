import { getPhotoPath, type ReportTargetType } from '@restaurant-finder/domain';
import { expect, test } from 'vitest';

import { setUpServer } from '../set-up-server';
import {
  createEvent,
  createMenu,
  createOwnedVenue,
  createReport,
  createSpecial,
  createUser,
  HEIDELBERG,
  uploadPhoto,
} from '../support';
import { callOperation } from './call-operation';
import { buildInputsByAccess, type Fixture } from './operation-access';

const server = await setUpServer();

/** Each title is a word that occurs nowhere else. */
async function createScenario() {
  const { operator, venue } = await createOwnedVenue(server, { name: 'Geheimlokal' });
  const venueId = venue.id;
  const photo = await uploadPhoto(server, operator.token, { venueId });
  const eventPhoto = await uploadPhoto(server, operator.token, { venueId, usage: 'event' });
  const special = await createSpecial(server, venueId, { title: 'Geheimaktion' });
  const event = await createEvent(server, venueId, {
    title: 'Geheimevent',
    photoId: eventPhoto.id,
  });
  await createMenu(server, venueId, [{ name: 'Geheimgericht' }]);
  const guest = await createUser(server);
  await guest.api.favourites.add({ venueId });

  /** Calls each operation that a guest may call, searches, and downloads the photos. */
  async function readAsGuest() {
    const inputs = buildInputsByAccess({ venueId } as Fixture);
    const calls = [
      ...Object.entries({ ...inputs.public, ...inputs.signedIn }).filter(
        ([name]) =>
          ![
            'account.delete',
            'account.export',
            'auth.signOut',
            'bookings.create',
            'favourites.remove',
          ].includes(name),
      ),
      ['venues.listNearby', { ...HEIDELBERG, query: 'geheimaktion' }] as const,
      ['venues.listNearby', { ...HEIDELBERG, query: 'geheimgericht' }] as const,
    ];
    const responses = await Promise.all(
      calls.map(([name, input]) => callOperation(guest.api, name, input).catch(() => null)),
    );
    for (const { id } of [photo, eventPhoto]) {
      const download = await fetch(server.url + getPhotoPath(id, 'full'), {
        headers: { authorization: `Bearer ${guest.token}` },
      });
      if (download.ok) responses.push(`download of ${id}`);
    }
    return JSON.stringify(responses);
  }

  const markers = {
    venue: ['Geheimlokal', 'Geheimgericht', 'Geheimaktion', 'Geheimevent', photo.id, eventPhoto.id],
    photo: [photo.id],
    special: ['Geheimaktion'],
    event: ['Geheimevent', eventPhoto.id],
  };
  const targetIds = { venue: venueId, photo: photo.id, special: special.id, event: event.id };
  return { operator, venueId, markers, targetIds, readAsGuest };
}

const findMarkers = (text: string, markers: string[]) =>
  markers.filter((marker) => text.includes(marker));

test('a guest receives all content of a published venue', async () => {
  const { markers, readAsGuest } = await createScenario();

  expect(findMarkers(await readAsGuest(), markers.venue)).toEqual(markers.venue);
});

test('a guest receives nothing of a draft', async () => {
  const { operator, venueId, markers, readAsGuest } = await createScenario();

  await operator.api.venues.setStatus({ id: venueId, status: 'draft' });

  expect(findMarkers(await readAsGuest(), markers.venue)).toEqual([]);
});

test.each<ReportTargetType>(['venue', 'photo', 'special', 'event'])(
  'a guest receives nothing of a hidden %s',
  async (targetType) => {
    const { venueId, markers, targetIds, readAsGuest } = await createScenario();
    const moderator = await createUser(server, { role: 'moderator' });
    const report = await createReport(server, venueId, {
      targetType,
      targetId: targetIds[targetType],
    });

    await moderator.api.moderation.decideReport({ id: report.id, action: 'hide', reason: 'Spam' });

    expect(findMarkers(await readAsGuest(), markers[targetType])).toEqual([]);
  },
);
