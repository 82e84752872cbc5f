import { type RawBuilder, sql } from 'kysely';

/** Selects the moderator's reason for hiding the current row of `table`, or null. */
export function selectHiddenReason(table: string): RawBuilder<string | null> {
  return sql`(
    select hidden_reason from reports
    where target_id = ${sql.ref(`${table}.id`)} and reports.status = 'hidden'
  )`;
}
