export type Fields = Record<string, unknown>;

/**
 * The version vector of one field: for each replica id, the server time of that replica's latest
 * edit that the value reflects. A field that is unchanged since its creation has none.
 */
export type FieldVersion = Record<string, number>;

/** Everything that replicas exchange about one record. */
export interface RecordState {
  id: string;
  /** How many times the record has been restored after a delete. */
  generation: number;
  /** Null in a tombstone. */
  fields: Fields | null;
  fieldVersions: Record<string, FieldVersion>;
}

export function createTombstone(id: string, generation: number): RecordState {
  return { id, generation, fields: null, fieldVersions: {} };
}

export function getLatestEditMs(version: FieldVersion = {}): number {
  return Math.max(0, ...Object.values(version));
}

/** Key order is stable, because every stored value is the output of its schema. */
export function isSameValue(a: unknown, b: unknown): boolean {
  return a === b || JSON.stringify(a) === JSON.stringify(b);
}

/** The names in `changes` whose values differ from those in `fields`. */
export function listChangedFields(fields: Fields, changes: Fields): string[] {
  return Object.keys(changes).filter((name) => !isSameValue(fields[name], changes[name]));
}
