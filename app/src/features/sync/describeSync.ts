import { formatCount } from '@fishing-chart/core/format/quantities';
import type { SyncState, SyncSummary } from './SyncStatusStore';

interface SyncDescription {
  tone: 'done' | 'working' | 'waiting' | 'attention';
  title: string;
  message: string;
}

/** Describes a conflict or a rejection, or returns null if there is neither. */
export function describeSyncProblem({
  conflicts,
  rejections,
}: SyncSummary): SyncDescription | null {
  if (conflicts.length > 0) {
    return {
      tone: 'attention',
      title: 'Choose which edit to keep',
      message: 'Two of your devices changed the same thing at the same moment.',
    };
  }
  if (rejections.length > 0) {
    return {
      tone: 'attention',
      title: rejections.length === 1 ? 'A change wasn’t accepted' : 'Some changes weren’t accepted',
      message: 'Nothing is lost, and everything else still syncs.',
    };
  }
  return null;
}

export function describeSync(state: SyncState, summary: SyncSummary): SyncDescription {
  if (state === 'needsSignIn') {
    return {
      tone: 'attention',
      title: 'Paused until you sign in',
      message: 'Your work is safe on this phone. Sign in again in Settings to send it.',
    };
  }
  const problem = describeSyncProblem(summary);
  if (problem) return problem;

  const { unsyncedCount } = summary;
  const waiting =
    unsyncedCount > 0 ? `${formatCount(unsyncedCount, 'change')} waiting` : 'Nothing waiting';
  switch (state) {
    case 'offline':
      return {
        tone: 'waiting',
        title: `${waiting} for signal`,
        message: 'Your work is safe on this phone. It syncs by itself when you’re back in range.',
      };
    case 'failing':
      return {
        tone: 'attention',
        title: 'Couldn’t sync',
        message: `${waiting}. The app keeps trying. If this goes on, check the phone has free space.`,
      };
    default:
      return state === 'syncing' || unsyncedCount > 0
        ? {
            tone: 'working',
            title: 'Syncing…',
            message: `${waiting} to be sent. You can carry on using the app meanwhile.`,
          }
        : {
            tone: 'done',
            title: 'Everything is synced',
            message: 'Sign in on any other phone and it will all be there.',
          };
  }
}
