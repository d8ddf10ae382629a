import type { FieldsOf, RecordKind } from '@fishing-chart/core/api/recordKinds';
import type { SyncRecord } from '@fishing-chart/core/api/sync';
import type { Fields } from '@fishing-chart/core/sync/recordState';

type Signer<Values> = (id: string, fields: Values) => string;
type DeleteListener = (userId: string, ids: string[]) => Promise<void>;

/** How other server modules take part in sync. */
export class RecordHooks {
  private readonly signers = new Map<string, Signer<Fields>>();
  private readonly deleteListeners: { kind: RecordKind; listener: DeleteListener }[] = [];

  /** The signature is stored with each accepted write and reaches all of the owner's devices. */
  setSigner<Kind extends RecordKind>(kind: Kind, signer: Signer<FieldsOf<Kind>>): void {
    this.signers.set(kind, signer as Signer<Fields>);
  }

  /** `listener` runs after the commit, at most once: it is not called again if it fails. */
  addDeleteListener(kind: RecordKind, listener: DeleteListener): void {
    this.deleteListeners.push({ kind, listener });
  }

  signRecord({ kind, id, fields }: SyncRecord): string | null {
    return fields && (this.signers.get(kind)?.(id, fields) ?? null);
  }

  async notifyDeletes(userId: string, written: SyncRecord[]): Promise<void> {
    for (const { kind, listener } of this.deleteListeners) {
      const tombstones = written.filter((record) => record.kind === kind && !record.fields);
      const ids = tombstones.map(({ id }) => id);
      if (ids.length > 0) await listener(userId, ids);
    }
  }
}
