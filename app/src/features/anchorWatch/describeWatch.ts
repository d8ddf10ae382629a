import { listSoundingAlarms, type WatchState } from '@fishing-chart/core/alarm/watchState';
import type { FormattedQuantity } from '@fishing-chart/core/format/quantities';
import { ALARM_TEXTS } from './alarmText';
import type { WatchProblem } from './WatchDiagnostics';

interface ProblemText {
  title: string;
  message: string;
  /** The label of a button for `WatchDiagnostics.resolveProblem`. */
  actionLabel?: string;
}

export const PROBLEM_TEXTS: Record<WatchProblem, ProblemText> = {
  location_denied: {
    title: 'Location is off',
    message: 'The anchor watch can’t work without your position.',
    actionLabel: 'Turn on',
  },
  location_approximate: {
    title: 'Precise location is off',
    message: 'An approximate position can be kilometres out.',
    actionLabel: 'Settings',
  },
  no_current_fix: {
    title: 'Waiting for GPS',
    message: 'There is no fresh position. Give the phone a clear view of the sky.',
  },
  poor_accuracy: {
    title: 'GPS is weak',
    message: 'The alarm may be late, or false. Move the phone or widen the radius.',
  },
  notifications_denied: {
    title: 'Notifications are off',
    message: 'The alarm makes no sound. It only shows a banner while the app is open.',
    actionLabel: 'Allow',
  },
  sound_blocked: {
    title: 'Alarm sound is off',
    message: 'This phone’s notification settings silence the anchor alarm.',
    actionLabel: 'Settings',
  },
  exact_alarms_denied: {
    title: 'Alarms and reminders are off',
    message: 'If the phone stops the watch, the warning may come late.',
    actionLabel: 'Settings',
  },
  battery_optimized: {
    title: 'Battery saving is on',
    message: 'The phone may stop the watch while you sleep. Turn it off for this app.',
    actionLabel: 'Settings',
  },
  background_refused: {
    title: 'Keep the app open',
    message: 'This phone won’t run the watch in the background, or with the screen off.',
    actionLabel: 'Settings',
  },
  write_failed: {
    title: 'The watch couldn’t be saved',
    message: 'It is running, but won’t resume if the app restarts. Free up some space.',
  },
};

interface WatchSummary {
  tone: 'success' | 'warning' | 'danger';
  title: string;
  detail: string;
}

/** Always meters, like the radius that it is compared with. */
export function formatMeters(distanceM: number): FormattedQuantity {
  const value = distanceM.toFixed(0);
  return { value, unit: 'm', text: `${value} m` };
}

function describeDistance({ circle, distanceM, gpsStatus, isDriftSounding }: WatchState): string {
  if (gpsStatus !== 'ok') return ALARM_TEXTS.gps_lost.body;
  const radiusText = `Radius ${formatMeters(circle.radiusM).text}`;
  if (distanceM === null) return radiusText;
  const distanceText = `${formatMeters(distanceM).text} from anchor`;
  if (!isDriftSounding) return `${distanceText} · ${radiusText}`;
  const hasReturned = distanceM <= circle.radiusM;
  return hasReturned ? `Back inside, ${distanceText}` : distanceText;
}

/** Says that all is well only when nothing is known that could silence the alarm. */
export function summarizeWatch(state: WatchState, [problem]: WatchProblem[]): WatchSummary {
  const { circle, gpsStatus, limitM } = state;
  const detail = describeDistance(state);
  const [alarm] = listSoundingAlarms(state);
  if (alarm) return { tone: 'danger', title: ALARM_TEXTS[alarm].title, detail };
  if (gpsStatus !== 'ok') return { tone: 'danger', title: 'GPS lost, silenced', detail };
  if (limitM > circle.radiusM) return { tone: 'danger', title: 'Outside circle, silenced', detail };
  if (problem) return { tone: 'warning', title: `Armed. ${PROBLEM_TEXTS[problem].title}`, detail };
  return { tone: 'success', title: 'Anchor watch armed', detail };
}
