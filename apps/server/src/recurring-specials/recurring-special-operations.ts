import {
  MAX_RECURRING_SPECIALS,
  type RecurringSpecial,
  type RecurringSpecialCreation,
  type RecurringSpecialInput,
  type RecurringSpecialUpdate,
  type User,
} from '@restaurant-finder/domain';
import { sql, type SqlBool } from 'kysely';

import { ApiError } from '../api/api-error';
import { requireOwnedVenue } from '../auth/authorization';
import type { Database } from '../database/connection';
import type { NewRow } from '../database/tables';
import type { Dependencies } from '../dependencies';
import { refreshListings } from '../listings/refresh-listings';
import { getCreationId } from '../management/creation-id';
import { selectHiddenReason } from '../moderation/hidden-reason';

const COLUMNS = [
  'id',
  'version',
  'title',
  'startTime',
  'endTime',
  'days',
  selectHiddenReason('recurringSpecials').as('hiddenReason'),
] as const;

function toColumns({
  title,
  startTime,
  endTime,
  days,
}: RecurringSpecialInput): Omit<NewRow<'recurringSpecials'>, 'venueId'> {
  const sortedDays = days.toSorted((first, second) => first.weekday - second.weekday);
  return { title, startTime, endTime, days: JSON.stringify(sortedDays) };
}

function loadRules(database: Database, venueId: string): Promise<RecurringSpecial[]> {
  return database
    .selectFrom('recurringSpecials')
    .select(COLUMNS)
    .where('venueId', '=', venueId)
    .orderBy('startTime')
    .orderBy('title')
    .execute();
}

async function getVenueId(database: Database, id: string): Promise<string> {
  const { venueId } = await database
    .selectFrom('recurringSpecials')
    .select('venueId')
    .where('id', '=', id)
    .executeTakeFirstOrThrow(
      () => new ApiError('NOT_FOUND', `Recurring special ${id} does not exist`),
    );
  return venueId;
}

/** Runs `edit` with the venue locked, and then updates the occurrences. */
function editRules<Result>(
  { database, clock }: Dependencies,
  user: User,
  venueId: string,
  edit: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    await requireOwnedVenue(transaction, user, venueId);
    const result = await edit(transaction);
    await refreshListings(transaction, [venueId], clock.now());
    return result;
  });
}

export async function listRecurringSpecials(
  { database }: Dependencies,
  user: User,
  venueId: string,
): Promise<RecurringSpecial[]> {
  await requireOwnedVenue(database, user, venueId);
  return loadRules(database, venueId);
}

export function createRecurringSpecial(
  dependencies: Dependencies,
  user: User,
  { venueId, idempotencyKey, ...rule }: RecurringSpecialCreation,
): Promise<RecurringSpecial> {
  const id = getCreationId(venueId, idempotencyKey);
  return editRules(dependencies, user, venueId, async (transaction) => {
    const savedRules = await loadRules(transaction, venueId);
    if (savedRules.filter((savedRule) => savedRule.id !== id).length >= MAX_RECURRING_SPECIALS) {
      throw new ApiError(
        'RECURRING_SPECIAL_LIMIT_REACHED',
        `A venue has at most ${MAX_RECURRING_SPECIALS} recurring specials`,
      );
    }
    return transaction
      .insertInto('recurringSpecials')
      .values({ ...toColumns(rule), id, venueId })
      .onConflict((conflict) => conflict.column('id').doUpdateSet(toColumns(rule)))
      .returning(COLUMNS)
      .executeTakeFirstOrThrow();
  });
}

/** An outdated `version` is accepted if the rule equals the saved one, as it does in a retry. */
export async function updateRecurringSpecial(
  dependencies: Dependencies,
  user: User,
  { id, version, ...rule }: RecurringSpecialUpdate,
): Promise<RecurringSpecial> {
  const venueId = await getVenueId(dependencies.database, id);
  const { title, startTime, endTime, days } = toColumns(rule);
  const isUnchanged = sql<SqlBool>`(title, start_time, end_time, days) = (${title}, ${startTime}, ${endTime}, ${days})`;
  return editRules(dependencies, user, venueId, (transaction) =>
    transaction
      .updateTable('recurringSpecials')
      .set((row) => ({ ...toColumns(rule), version: row('version', '+', 1) }))
      .where('id', '=', id)
      .where((row) => row.or([row('version', '=', version), isUnchanged]))
      .returning(COLUMNS)
      .executeTakeFirstOrThrow(
        () => new ApiError('STALE_VERSION', `version ${version} is outdated`),
      ),
  );
}

export async function deleteRecurringSpecial(
  dependencies: Dependencies,
  user: User,
  id: string,
): Promise<void> {
  const venueId = await getVenueId(dependencies.database, id);
  await editRules(dependencies, user, venueId, (transaction) =>
    transaction.deleteFrom('recurringSpecials').where('id', '=', id).execute(),
  );
}
