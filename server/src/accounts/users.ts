import type { User } from '@fishing-chart/core/api/accounts';
import type { Insertable, Selectable } from 'kysely';
import type { Database } from '../database/database';
import type { AccountTables } from './tables';

export type UserRow = Selectable<AccountTables['users']>;

export function toUser(row: UserRow): User {
  return {
    id: row.id,
    displayName: row.display_name,
    email: row.email,
    phone: row.phone,
    createdAtMs: row.created_at.getTime(),
  };
}

export function findUser(
  database: Database,
  column: 'id' | 'email' | 'phone',
  value: string,
): Promise<UserRow | undefined> {
  return database.selectFrom('users').selectAll().where(column, '=', value).executeTakeFirst();
}

/** Resolves undefined if the e-mail address or phone number already has an account. */
export function insertUser(
  database: Database,
  values: Insertable<AccountTables['users']>,
): Promise<UserRow | undefined> {
  return database
    .insertInto('users')
    .values(values)
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();
}
