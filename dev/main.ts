import concurrently from 'concurrently';

import { createValhallaRouter } from '../apps/server/src/routing/valhalla-router';
import { DEMO_ACCOUNTS } from './demo-data/accounts';
import { seedDemoData } from './demo-data/seed-demo-data';
import { createFakeMailer } from './fakes/fake-mailer';
import { loadEnvFiles } from './load-env-files';
import { type DevSettings, getReachableHost, readDevSettings } from './server/dev-settings';
import { startDevServer } from './server/start-dev-server';

const RENEWAL_INTERVAL_MS = 15 * 60_000;

function printAddresses(settings: DevSettings, host: string): void {
  console.log(`
  Preview  http://localhost:${settings.PREVIEW_PORT}
  Metro    http://${host}:${settings.METRO_PORT}  (for a development build on a phone)
  API      http://${host}:${settings.PORT}/api/openapi.json

  Demo accounts (the sign-in code appears in this terminal):
    ${DEMO_ACCOUNTS.guest.email}        guest with bookings and favourites
    ${DEMO_ACCOUNTS.operator.email}     operator of Zur Alten Kelter and four more venues
    ${DEMO_ACCOUNTS.secondOperator.email}    operator of the other venues
    ${DEMO_ACCOUNTS.applicant.email}      applicant with a draft
    ${DEMO_ACCOUNTS.moderator.email}  moderator
`);
}

/** Resolves when both bundlers have exited. concurrently forwards SIGINT and SIGTERM to them. */
async function runBundlers(settings: DevSettings, host: string): Promise<void> {
  const env = {
    EXPO_PUBLIC_API_URL: `http://${host}:${settings.PORT}`,
    REACT_NATIVE_PACKAGER_HOSTNAME: host,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    BROWSER: 'none',
  };
  const { result } = concurrently(
    [
      {
        name: 'metro',
        cwd: 'apps/mobile',
        env,
        command: `expo start --dev-client --port ${settings.METRO_PORT}`,
      },
      {
        name: 'preview',
        cwd: 'dev/preview',
        env,
        command: `expo start --web --port ${settings.PREVIEW_PORT}`,
      },
    ],
    { killOthersOn: ['failure'] },
  );
  await result.catch(() => {
    process.exitCode = 1;
  });
}

async function runDevelopment(): Promise<void> {
  loadEnvFiles();
  const settings = readDevSettings(process.env);

  const server = await startDevServer({
    databaseUrl: settings.DATABASE_URL,
    photoDirectory: settings.PHOTO_DIRECTORY,
    host: settings.HOST,
    port: settings.PORT,
    mailer: createFakeMailer(({ to, subject, text }) => {
      console.log(`\n[mail] To ${to}: ${subject}\n${text}\n`);
    }),
    router: settings.VALHALLA_URL ? createValhallaRouter(settings.VALHALLA_URL) : undefined,
  });
  console.log('Seeding the demo data…');
  await seedDemoData(server.dependencies, settings.DEMO_PHOTO_DIRECTORY);
  const renewalTimer = setInterval(() => {
    seedDemoData(server.dependencies, settings.DEMO_PHOTO_DIRECTORY).catch(console.error);
  }, RENEWAL_INTERVAL_MS);

  const host = getReachableHost(settings.HOST);
  printAddresses(settings, host);
  await runBundlers(settings, host);
  clearInterval(renewalTimer);
  await server.close();
}

try {
  await runDevelopment();
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
