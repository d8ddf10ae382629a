import { SECOND_MS } from '../time/durations';
import {
  getLatestEditMs,
  isSameValue,
  type Fields,
  type FieldVersion,
  type RecordState,
} from './recordState';

interface MergeResult {
  merged: RecordState;
  /** Whether `merged` holds anything that the remote state lacks. */
  needsPush: boolean;
  /** Remote values that lost to a concurrent local write. */
  lostRemoteFields: Fields;
  /** The fields that were given different values less than a second apart. */
  conflictNames: string[];
}

/** Orders the life of a record: live, deleted, restored, deleted again. */
function getLifecycleRank({ generation, fields }: RecordState): number {
  return generation * 2 + (fields ? 0 : 1);
}

/** Whether `version` reflects an edit that `other` does not. */
function hasUnseenEdit(version: FieldVersion, other: FieldVersion): boolean {
  return Object.entries(version).some(([replicaId, editMs]) => editMs > (other[replicaId] ?? 0));
}

function mergeVersions(a: FieldVersion, b: FieldVersion): FieldVersion {
  const merged = { ...a };
  for (const [replicaId, editMs] of Object.entries(b)) {
    merged[replicaId] = Math.max(editMs, a[replicaId] ?? 0);
  }
  return merged;
}

/** An arbitrary order that all replicas share. */
function isGreaterValue(a: unknown, b: unknown): boolean {
  return (JSON.stringify(a) ?? '') > (JSON.stringify(b) ?? '');
}

/**
 * Merges two states of one record. `merged` is the same in any order and under any repetition,
 * which is what makes retries and resends harmless.
 */
export function mergeRecord(local: RecordState, remote: RecordState): MergeResult {
  const rankDifference = getLifecycleRank(local) - getLifecycleRank(remote);
  if (rankDifference > 0) {
    return {
      merged: local,
      needsPush: true,
      lostRemoteFields: remote.fields ?? {},
      conflictNames: [],
    };
  }
  if (rankDifference < 0 || !local.fields || !remote.fields) {
    return { merged: remote, needsPush: false, lostRemoteFields: {}, conflictNames: [] };
  }

  const fields = { ...remote.fields };
  const fieldVersions = { ...remote.fieldVersions };
  const lostRemoteFields: Fields = {};
  const conflictNames: string[] = [];
  let needsPush = false;

  for (const [name, localValue] of Object.entries(local.fields)) {
    const remoteValue = remote.fields[name];
    const localVersion = local.fieldVersions[name] ?? {};
    const remoteVersion = remote.fieldVersions[name] ?? {};
    const hasLocalEdit = hasUnseenEdit(localVersion, remoteVersion);
    const hasRemoteEdit = hasUnseenEdit(remoteVersion, localVersion);
    if (hasLocalEdit) {
      fieldVersions[name] = mergeVersions(remoteVersion, localVersion);
      needsPush = true;
    }
    if (isSameValue(localValue, remoteValue)) continue;

    // An edit is always timed after the value that it replaced, so time alone picks the winner.
    const localLeadMs = getLatestEditMs(localVersion) - getLatestEditMs(remoteVersion);
    if (hasLocalEdit && hasRemoteEdit && Math.abs(localLeadMs) < SECOND_MS)
      conflictNames.push(name);
    if (localLeadMs > 0 || (localLeadMs === 0 && isGreaterValue(localValue, remoteValue))) {
      fields[name] = localValue;
      needsPush = true;
      if (hasRemoteEdit) lostRemoteFields[name] = remoteValue;
    }
  }
  return {
    merged: { ...local, fields, fieldVersions },
    needsPush,
    lostRemoteFields,
    conflictNames,
  };
}
