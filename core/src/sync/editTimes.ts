import { getLatestEditMs, type RecordState } from './recordState';

export interface ClockReading {
  /** Server time minus device time. */
  offsetMs: number;
  /** Server time at which `offsetMs` was measured. */
  measuredAtMs: number;
}

export interface EditTime {
  deviceTimeMs: number;
  /** The latest reading before the edit, or null if the device had never synced. */
  reading: ClockReading | null;
}

/** Local edits that have no entry in `fieldVersions` yet, by field name. */
export type PendingEdits = Record<string, EditTime>;

/**
 * An edit happened between the reading before it and the reading after it. If the earlier offset
 * puts it outside that interval, the device clock was changed first and the later offset applies.
 */
export function toServerTimeMs({ deviceTimeMs, reading }: EditTime, current: ClockReading): number {
  if (reading) {
    const timeMs = deviceTimeMs + reading.offsetMs;
    if (timeMs >= reading.measuredAtMs && timeMs <= current.measuredAtMs) return timeMs;
  }
  return Math.min(deviceTimeMs + current.offsetMs, current.measuredAtMs);
}

/** Enters `edits` in the field versions, each later than the value that it replaced. */
export function versionEdits(
  state: RecordState,
  edits: PendingEdits,
  replicaId: string,
  current: ClockReading,
): RecordState {
  const fieldVersions = { ...state.fieldVersions };
  for (const [name, editTime] of Object.entries(edits)) {
    const earliestMs = getLatestEditMs(fieldVersions[name]) + 1;
    const editMs = Math.max(toServerTimeMs(editTime, current), earliestMs);
    fieldVersions[name] = { ...fieldVersions[name], [replicaId]: Math.round(editMs) };
  }
  return { ...state, fieldVersions };
}
