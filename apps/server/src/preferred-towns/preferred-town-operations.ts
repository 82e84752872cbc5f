import {
  MAX_PREFERRED_TOWNS,
  type PreferredTowns,
  type Town,
  type User,
} from '@restaurant-finder/domain';

import { ApiError } from '../api/api-error';
import { toSinglePage } from '../api/paging';
import { lockUser } from '../auth/authorization';
import type { Database } from '../database/connection';
import type { Dependencies } from '../dependencies';
import { addVenueCounts } from '../listings/listing-queries';

interface TownSelection {
  towns: Town[];
  activeTownId: string | null;
}

async function loadSelection(database: Database, userId: string): Promise<TownSelection> {
  const rows = await database
    .selectFrom('preferredTowns')
    .innerJoin('users', 'users.id', 'preferredTowns.userId')
    .select(['town', 'activeTownId'])
    .where('userId', '=', userId)
    .orderBy('sortOrder')
    .execute();
  return { towns: rows.map((row) => row.town), activeTownId: rows[0]?.activeTownId ?? null };
}

async function storeSelection(
  transaction: Database,
  userId: string,
  { towns, activeTownId }: TownSelection,
): Promise<void> {
  const rows = towns.map(({ id, name, state, district, lat, lng, bbox }) => ({
    userId,
    townId: id,
    town: JSON.stringify({ id, name, state, district, lat, lng, bbox }),
  }));
  await transaction.deleteFrom('preferredTowns').where('userId', '=', userId).execute();
  if (rows.length > 0) await transaction.insertInto('preferredTowns').values(rows).execute();
  await transaction.updateTable('users').set({ activeTownId }).where('id', '=', userId).execute();
}

export async function listPreferredTowns(
  dependencies: Dependencies,
  user: User,
): Promise<PreferredTowns> {
  const { towns, activeTownId } = await loadSelection(dependencies.database, user.id);
  return { ...toSinglePage(await addVenueCounts(dependencies, towns)), activeTownId };
}

async function updateSelection(
  dependencies: Dependencies,
  user: User,
  update: (selection: TownSelection) => TownSelection,
): Promise<PreferredTowns> {
  await dependencies.database.transaction().execute(async (transaction) => {
    await lockUser(transaction, user.id);
    await storeSelection(transaction, user.id, update(await loadSelection(transaction, user.id)));
  });
  return listPreferredTowns(dependencies, user);
}

function removeDuplicates(towns: Town[]): Town[] {
  return [...new Map(towns.map((town) => [town.id, town])).values()];
}

function hasTown(towns: Town[], townId: string | null): boolean {
  return towns.some((town) => town.id === townId);
}

export function addPreferredTown(
  dependencies: Dependencies,
  user: User,
  town: Town,
): Promise<PreferredTowns> {
  return updateSelection(dependencies, user, (selection) => {
    const towns = removeDuplicates([...selection.towns, town]);
    if (towns.length > MAX_PREFERRED_TOWNS) {
      throw new ApiError('TOWN_LIMIT_REACHED', `A user has at most ${MAX_PREFERRED_TOWNS} towns`);
    }
    return { ...selection, towns };
  });
}

export function removePreferredTown(
  dependencies: Dependencies,
  user: User,
  townId: string,
): Promise<PreferredTowns> {
  return updateSelection(dependencies, user, ({ towns, activeTownId }) => ({
    towns: towns.filter((town) => town.id !== townId),
    activeTownId: activeTownId === townId ? null : activeTownId,
  }));
}

export function setActiveTown(
  dependencies: Dependencies,
  user: User,
  townId: string | null,
): Promise<PreferredTowns> {
  return updateSelection(dependencies, user, ({ towns }) => {
    if (townId !== null && !hasTown(towns, townId))
      throw new ApiError('NOT_FOUND', 'townId is not a preferred town');
    return { towns, activeTownId: townId };
  });
}

/** The account keeps all its towns. Of the device's towns, the active one is added first. */
export function mergePreferredTowns(
  dependencies: Dependencies,
  user: User,
  device: TownSelection,
): Promise<PreferredTowns> {
  return updateSelection(dependencies, user, (account) => {
    const activeTowns = device.towns.filter((town) => town.id === device.activeTownId);
    const towns = removeDuplicates([...account.towns, ...activeTowns, ...device.towns]).slice(
      0,
      MAX_PREFERRED_TOWNS,
    );
    return {
      towns,
      activeTownId: hasTown(towns, device.activeTownId)
        ? device.activeTownId
        : account.activeTownId,
    };
  });
}
