import type { Role } from '@restaurant-finder/domain';

import { getDemoId } from './demo-id';

export interface DemoAccount {
  id: string;
  email: string;
  displayName: string;
  phone: string;
  role: Role;
}

function defineAccount(
  mailbox: string,
  displayName: string,
  role: Role,
  index: number,
): DemoAccount {
  return {
    id: getDemoId('user', mailbox),
    email: `${mailbox}@example.org`,
    displayName,
    // The Bundesnetzagentur reserves 0171 39200xx for fiction.
    phone: `+49 171 392000${index}`,
    role,
  };
}

export const DEMO_ACCOUNTS = {
  guest: defineAccount('gast', 'Demo-Gast 1', 'guest', 1),
  secondGuest: defineAccount('gast2', 'Demo-Gast 2', 'guest', 2),
  thirdGuest: defineAccount('gast3', 'Demo-Gast 3', 'guest', 3),
  /** Owns the venues that have demo bookings, and a draft. */
  operator: defineAccount('betrieb', 'Demo-Betrieb 1', 'operator', 4),
  /** Owns all other venues. */
  secondOperator: defineAccount('betrieb2', 'Demo-Betrieb 2', 'operator', 5),
  /** Has an open application and a draft. */
  applicant: defineAccount('antrag', 'Demo-Antrag 1', 'guest', 6),
  rejectedApplicant: defineAccount('antrag2', 'Demo-Antrag 2', 'guest', 7),
  moderator: defineAccount('moderation', 'Demo-Moderation', 'moderator', 8),
};
