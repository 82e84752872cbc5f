import { mkdir } from 'node:fs/promises';

import { systemClock } from './clock';
import { type Config, parseConfig } from './config';
import { createServer } from './create-server';
import { connectDatabase } from './database/connection';
import { migrateDatabase } from './database/migrate';
import type { Dependencies } from './dependencies';
import { createSmtpMailer } from './mail/smtp-mailer';
import { createExpoPushSender } from './notifications/expo-push-sender';
import { createDiskPhotoStore } from './photos/photo-store';
import { straightLineRouter } from './routing/straight-line-router';
import { createValhallaRouter } from './routing/valhalla-router';
import { townFileGeocoder } from './towns/geocoder';

function createDependencies(config: Config): Dependencies {
  return {
    ...connectDatabase(config.DATABASE_URL, config.DATABASE_POOL_SIZE),
    clock: systemClock,
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    pushSender: createExpoPushSender(config.EXPO_ACCESS_TOKEN),
    photoStore: createDiskPhotoStore(config.PHOTO_DIRECTORY),
    geocoder: townFileGeocoder,
    router: config.VALHALLA_URL ? createValhallaRouter(config.VALHALLA_URL) : straightLineRouter,
    authSecret: config.AUTH_SECRET,
    legalLinks: { imprintUrl: config.IMPRINT_URL ?? null, privacyUrl: config.PRIVACY_URL ?? null },
  };
}

async function startServer(config: Config): Promise<void> {
  await mkdir(config.PHOTO_DIRECTORY, { recursive: true }).catch((error: Error) => {
    throw new Error(`PHOTO_DIRECTORY cannot be created: ${error.message}`);
  });
  const dependencies = createDependencies(config);
  await migrateDatabase(dependencies);

  const app = await createServer(dependencies, {
    log: { level: config.LOG_LEVEL },
    trustedProxies: config.TRUSTED_PROXIES,
    requestsPerMinute: config.REQUESTS_PER_MINUTE,
    jobLeaseSeconds: config.JOB_LEASE_SECONDS,
  });

  let shutdown: Promise<void> | undefined;
  for (const signal of ['SIGTERM', 'SIGINT']) {
    process.on(signal, () => {
      shutdown ??= app.close().then(() => dependencies.pool.end());
    });
  }
  await app.listen({ host: config.HOST, port: config.PORT });
}

try {
  await startServer(parseConfig(process.env));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
