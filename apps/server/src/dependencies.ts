import type { LegalLinks } from '@restaurant-finder/domain';

import type { Clock } from './clock';
import type { DatabaseConnection } from './database/connection';
import type { Mailer } from './mail/mailer';
import type { PushSender } from './notifications/push-sender';
import type { PhotoStore } from './photos/photo-store';
import type { Router } from './routing/router';
import type { Geocoder } from './towns/geocoder';

/** Everything that an entry point chooses, and the first parameter of each operation. */
export interface Dependencies extends DatabaseConnection {
  clock: Clock;
  mailer: Mailer;
  pushSender: PushSender;
  photoStore: PhotoStore;
  geocoder: Geocoder;
  router: Router;
  /** The HMAC key for sign-in codes and rate-limit keys. */
  authSecret: string;
  legalLinks: LegalLinks;
}
