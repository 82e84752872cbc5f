import { createFakeRouter, type FakeRouter } from '../../../../../dev/fakes/fake-router';
import * as serverSupport from '../../../../server/test/support';

/** Logs the server's errors, except the failure that a test asked the router for. */
const log = {
  level: 'error',
  stream: {
    write: (line: string) => line.includes('ROUTE_UNAVAILABLE') || process.stderr.write(line),
  },
};

export async function startBackend() {
  const router = createFakeRouter();
  return Object.assign(await serverSupport.startTestServer({ dependencies: { router }, log }), {
    router,
  });
}

export type Backend = Awaited<ReturnType<typeof startBackend>>;

/** App tests call each of these as `server.<name>(...args)`, without the first parameter. */
export const operations = {
  ...serverSupport,

  async createConfirmedBooking(backend: Backend) {
    const parties = await serverSupport.createPendingBooking(backend);
    await parties.operator.api.bookings.setStatus({ id: parties.booking.id, status: 'confirmed' });
    return parties;
  },
  async reset(backend: Backend) {
    await backend.reset();
    Object.assign(backend.router, { fixedRoute: undefined, isFailing: false });
    return { url: backend.url, now: backend.clock.now().toISOString() };
  },
  setTime: (backend: Backend, instant: string) => backend.clock.set(instant),
  runJobs: (backend: Backend) => backend.runJobs(),
  getSignInCode: (backend: Backend, email: string) => backend.mailer.getSignInCode(email),
  listSentMails: (backend: Backend) => backend.mailer.sentMails,
  listPushMessages: (backend: Backend) => backend.pushSender.sentMessages,
  configureRouter(
    backend: Backend,
    settings: Partial<Pick<FakeRouter, 'fixedRoute' | 'isFailing'>>,
  ) {
    Object.assign(backend.router, settings);
  },
  async runSql(backend: Backend, statement: string, parameters: unknown[] = []) {
    return (await backend.dependencies.pool.query(statement, parameters)).rows;
  },
};
