import type { AlarmKind } from '@fishing-chart/core/alarm/watchState';

/** Shown on the lock screen, so none of it holds a position. */
export const ALARM_TEXTS: Record<AlarmKind | 'stopped' | 'test', { title: string; body: string }> =
  {
    drift: { title: 'Anchor dragging', body: 'Your boat has left the anchor circle.' },
    gps_lost: { title: 'GPS lost', body: 'The anchor watch can’t tell where your boat is.' },
    stopped: {
      title: 'Anchor watch has stopped',
      body: 'Check your position, and open the app to resume the watch.',
    },
    test: { title: 'Sound test', body: 'This is how the anchor alarm sounds.' },
  };
