import type { Insertable, Selectable } from 'kysely';

import type { AccountTables } from './accounts';
import type { BookingTables } from './bookings';
import type { ListingTables } from './listings';
import type { ModerationTables } from './moderation';
import type { VenueTables } from './venues';

/** Kysely maps these camel-case names to the snake-case names of the migrations. */
export interface Tables
  extends AccountTables, VenueTables, ListingTables, BookingTables, ModerationTables {}

export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;
export type NewRow<Table extends keyof Tables> = Insertable<Tables[Table]>;
