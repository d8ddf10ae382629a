import type { Database } from '../database/database';

export interface DeletionHook {
  /** Runs in the deleting transaction, before the user's row goes. A rejection cancels it. */
  beforeDelete?(userId: string, transaction: Database): Promise<void>;
  /** Runs after the commit, for what is outside the database. */
  afterDelete?(userId: string): Promise<void> | void;
}

/** Rows that reference `users` with ON DELETE CASCADE need no hook. */
export class AccountDeletion {
  private readonly hooks: DeletionHook[] = [];

  constructor(private readonly database: Database) {}

  addHook(hook: DeletionHook): void {
    this.hooks.push(hook);
  }

  async deleteAccount(userId: string): Promise<void> {
    await this.database.transaction().execute(async (transaction) => {
      // The lock makes concurrent inserts that reference the user wait, and then fail.
      await transaction.selectFrom('users').where('id', '=', userId).forUpdate().execute();
      for (const hook of this.hooks) await hook.beforeDelete?.(userId, transaction);
      await transaction.deleteFrom('users').where('id', '=', userId).execute();
    });
    for (const hook of this.hooks) await hook.afterDelete?.(userId);
  }
}
