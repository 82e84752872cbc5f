import { expect, test } from 'vitest';

import { listOperations } from '../http/contract-inputs';
import { setUpServer } from '../set-up-server';
import {
  createEvent,
  createOperator,
  createOperatorRequest,
  createPendingBooking,
  createPhoto,
  createReport,
  createSpecial,
  createUser,
  createVenue,
  uploadPhoto,
} from '../support';
import { callOperation } from './call-operation';
import { type Access, buildInputsByAccess, WEEKLY_LUNCH } from './operation-access';

const server = await setUpServer();

const EXPECTED_OUTCOMES: Record<Access, Record<string, string>> = {
  public: {
    signedOut: 'allowed',
    guest: 'allowed',
    applicant: 'allowed',
    otherOperator: 'allowed',
    moderator: 'allowed',
    owner: 'allowed',
  },
  signedIn: {
    signedOut: 'UNAUTHORIZED',
    guest: 'allowed',
    applicant: 'allowed',
    otherOperator: 'allowed',
    moderator: 'allowed',
    owner: 'allowed',
  },
  owner: {
    signedOut: 'UNAUTHORIZED',
    guest: 'denied',
    applicant: 'denied',
    otherOperator: 'denied',
    moderator: 'denied',
    owner: 'allowed',
  },
  moderator: {
    signedOut: 'UNAUTHORIZED',
    guest: 'denied',
    applicant: 'denied',
    otherOperator: 'denied',
    moderator: 'allowed',
    owner: 'denied',
  },
};

/** Refusals by a rule of the product, which is applied only after the authorization. */
const RULE_ERROR_CODES = [
  'CODE_EXPIRED',
  'TOO_MANY_REQUESTS',
  'REQUEST_ALREADY_OPEN',
  'ALREADY_DECIDED',
];

async function createScenario() {
  const { operator: owner, venue, booking } = await createPendingBooking(server);
  const applicant = await createUser(server);
  const otherOperator = await createOperator(server);
  await createVenue(server, { ownerId: otherOperator.id });
  const fixture = {
    venueId: venue.id,
    bookingId: booking.id,
    photoId: (await createPhoto(server, venue.id)).id,
    specialId: (await createSpecial(server, venue.id)).id,
    eventId: (await createEvent(server, venue.id)).id,
    recurringSpecialId: (
      await owner.api.recurringSpecials.create({ venueId: venue.id, ...WEEKLY_LUNCH })
    ).id,
    requestId: (await createOperatorRequest(server, applicant.id)).id,
    reportId: (await createReport(server, venue.id)).id,
  };
  // The owner calls last, so that the content still exists for the others.
  const callers = {
    signedOut: { api: server.api, token: undefined },
    guest: await createUser(server),
    applicant,
    otherOperator,
    moderator: await createUser(server, { role: 'moderator' }),
    owner,
  };
  return { fixture, callers };
}

type Callers = Awaited<ReturnType<typeof createScenario>>['callers'];

async function collectOutcomes(
  callers: Callers,
  call: (caller: Callers[keyof Callers]) => Promise<unknown>,
) {
  const outcomes: Record<string, string> = {};
  for (const [name, caller] of Object.entries(callers)) {
    outcomes[name] = await call(caller).then(
      () => 'allowed',
      ({ code }: { code: string }) => {
        if (RULE_ERROR_CODES.includes(code)) return 'allowed';
        return ['FORBIDDEN', 'NOT_FOUND'].includes(code) ? 'denied' : code;
      },
    );
  }
  return outcomes;
}

test.each(listOperations().map(({ name }) => name))(
  '%s admits only its intended callers',
  async (operationName) => {
    const { fixture, callers } = await createScenario();
    const entry = Object.entries(buildInputsByAccess(fixture)).find(
      ([, inputs]) => operationName in inputs,
    );
    if (!entry) throw new Error(`${operationName} is missing from operation-access.ts`);
    const [access, inputs] = entry;

    const outcomes = await collectOutcomes(callers, ({ api }) =>
      callOperation(api, operationName, inputs[operationName]),
    );

    expect(outcomes).toEqual(EXPECTED_OUTCOMES[access as Access]);
  },
);

test('the photo upload admits only the owner', async () => {
  const { fixture, callers } = await createScenario();

  const outcomes = await collectOutcomes(callers, ({ token }) =>
    uploadPhoto(server, token, fixture),
  );

  expect(outcomes).toEqual(EXPECTED_OUTCOMES.owner);
});

test("an operator cannot reach another venue's content through their own venue", async () => {
  const { fixture, callers } = await createScenario();
  const { api } = callers.otherOperator;
  const venueId = (await api.venues.listManaged()).items[0]!.id;
  const venueBefore = await server.api.venues.get({ id: fixture.venueId });
  const entry = {
    title: 'Fremd',
    priceCents: null,
    startsAt: '2027-01-15T17:00:00Z',
    endsAt: '2027-01-15T19:00:00Z',
  };

  await Promise.allSettled([
    api.managedSpecials.upsert({
      ...entry,
      venueId,
      version: 1,
      id: fixture.specialId,
      details: '',
    }),
    api.managedEvents.upsert({
      ...entry,
      venueId,
      version: 1,
      id: fixture.eventId,
      description: '',
      photoId: null,
    }),
  ]);
  await api.managedSpecials.delete({ venueId, id: fixture.specialId });
  await api.managedEvents.delete({ venueId, id: fixture.eventId });
  await api.photos.delete({ venueId, id: fixture.photoId });

  expect(await server.api.venues.get({ id: fixture.venueId })).toEqual(venueBefore);
});
