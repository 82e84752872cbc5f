import type { Locale, Role, Town } from '@restaurant-finder/domain';
import type { Generated, GeneratedAlways, JSONColumnType } from 'kysely';

export interface AccountTables {
  users: {
    id: Generated<string>;
    email: string;
    displayName: Generated<string>;
    phone: string | null;
    locale: Generated<Locale>;
    role: Generated<Role>;
    activeTownId: string | null;
    createdAt: Date;
  };
  signInCodes: { emailHash: Buffer; codeHash: Buffer; attemptCount: number; expiresAt: Date };
  sessions: {
    id: Generated<string>;
    userId: string;
    tokenHash: Buffer;
    createdAt: Date;
    lastUsedAt: Date;
  };
  pushTokens: { token: string; sessionId: string; platform: 'ios' | 'android' };
  rateLimits: { keyHash: Buffer; requestCount: number; resetsAt: Date };
  preferredTowns: {
    userId: string;
    townId: string;
    town: JSONColumnType<Town>;
    sortOrder: GeneratedAlways<number>;
  };
  favourites: {
    userId: string;
    venueId: string;
    sortOrder: GeneratedAlways<number>;
    createdAt: Date;
  };
  feedback: {
    id: Generated<string>;
    userId: string | null;
    text: string;
    appVersion: string;
    createdAt: Date;
  };
}
