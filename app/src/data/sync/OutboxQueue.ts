import { RefusedError } from '../apiErrors';
import {
  deleteEntries,
  enqueueEntries,
  findEntries,
  listSendableEntries,
  rejectEntry,
  type OutboxEntry,
} from '../records/outbox';
import type { RecordStore, RecordTransaction } from '../records/RecordStore';
import type { Noun } from '../records/recordTable';

/** Sends something other than a record through the outbox, such as a message or a photo. */
export interface QueueHandler<Payload, Reply> {
  /** Differs from every record kind. */
  kind: string;
  noun: Noun;
  /**
   * Must be idempotent, because a lost reply repeats it. A `RefusedError` that is not transient
   * rejects the entry; any other error is retried.
   */
  send: (id: string, payload: Payload) => Promise<Reply>;
  /** Commits together with the removal of the entry. */
  onSent?: (transaction: RecordTransaction, id: string, reply: Reply) => Promise<void>;
}

/** The outbox entries of one handler. They are sent one at a time, oldest first. */
export class OutboxQueue<Payload, Reply = void> {
  constructor(
    private readonly store: RecordStore,
    private readonly handler: QueueHandler<Payload, Reply>,
  ) {}

  /** Replaces any entry with this id, which is also how a rejected one is sent again. */
  enqueue(transaction: RecordTransaction, id: string, payload: Payload): Promise<void> {
    return enqueueEntries(transaction, this.handler.kind, [{ id, payload }]);
  }

  async cancel(transaction: RecordTransaction, id: string): Promise<void> {
    const entry = (await findEntries(transaction, this.handler.kind, [id])).get(id);
    if (entry) await deleteEntries(transaction, [entry.sequence]);
    transaction.summary.settledKinds.add(this.handler.kind);
  }

  /** Those of `ids` that are unsent. `RecordStore.watchCommits` reports when that may change. */
  findUnsent(ids: readonly string[]): Promise<Map<string, OutboxEntry<Payload>>> {
    return findEntries(this.store.database, this.handler.kind, ids);
  }

  /** Called by `SyncEngine`, never concurrently. */
  async sendAll(): Promise<void> {
    for (;;) {
      const [entry] = await listSendableEntries<Payload>(
        this.store.database,
        [this.handler.kind],
        1,
      );
      if (!entry) return;
      await this.sendEntry(entry);
    }
  }

  private async sendEntry({ sequence, id, payload }: OutboxEntry<Payload>): Promise<void> {
    try {
      const reply = await this.handler.send(id, payload);
      await this.store.runTransaction(async (transaction) => {
        await deleteEntries(transaction, [sequence]);
        await this.handler.onSent?.(transaction, id, reply);
        transaction.summary.settledKinds.add(this.handler.kind);
      });
    } catch (error) {
      if (!(error instanceof RefusedError) || error.isTransient) throw error;
      await this.store.runTransaction(async (transaction) => {
        await rejectEntry(transaction, sequence, error.message);
        transaction.summary.settledKinds.add(this.handler.kind);
      });
    }
  }
}
