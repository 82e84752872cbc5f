import { type RawBuilder, sql, type SqlBool } from 'kysely';

/** Tests `column` against `ids` with one parameter, however many ids there are. */
export function isAnyOf(column: string, ids: readonly string[]): RawBuilder<SqlBool> {
  return sql`${sql.ref(column)} = any(${ids}::uuid[])`;
}
