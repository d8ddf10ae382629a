import type { NotifierRestriction } from '@fishing-chart/app/device/notifier';
import { formatTime } from '@fishing-chart/core/format/time';
import { observer } from 'mobx-react-lite';
import type { SimulatedPhone } from '../simulatedPhone';
import { Section, Toggle } from './controls';

const RESTRICTIONS: { restriction: NotifierRestriction; label: string }[] = [
  { restriction: 'sound_blocked', label: 'Alarm channel blocked' },
  { restriction: 'exact_alarms_denied', label: 'Exact alarms denied' },
  { restriction: 'battery_optimized', label: 'Battery saving' },
];

export const NotificationsSection = observer(function NotificationsSection({
  phone,
}: {
  phone: SimulatedPhone;
}) {
  const { notifier } = phone.device;
  const [nextAlarm] = notifier.scheduledAlarms.values();

  function setRestriction(restriction: NotifierRestriction, isActive: boolean) {
    notifier.setRestriction(restriction, isActive);
    // On a phone, the return from the system settings causes this.
    void phone.root.deviceStores?.watchDiagnostics.checkSettings();
  }

  return (
    <Section title="Notifications">
      {[...notifier.shownAlarms.values()].map(({ id, title, body, hasDismissAction }) => (
        <p key={id} role="alert">
          <mark>{title}</mark> {body}{' '}
          {hasDismissAction && (
            <button onClick={() => notifier.pressDismissAction()}>Silence</button>
          )}
        </p>
      ))}
      {[...notifier.shownWarnings.values()].map(({ id, title, body }) => (
        <p key={id}>
          <strong>{title}</strong> {body}
        </p>
      ))}
      <p>Background service: {notifier.serviceTitle ?? 'stopped'}</p>
      {nextAlarm && (
        <p>
          Scheduled for {formatTime(nextAlarm.timeMs)}, if the app stops: “{nextAlarm.title}”
        </p>
      )}
      {RESTRICTIONS.map(({ restriction, label }) => (
        <Toggle
          key={restriction}
          label={label}
          value={notifier.restrictions.has(restriction)}
          onChange={(isActive) => setRestriction(restriction, isActive)}
        />
      ))}
      <Toggle
        label="Refuse the background service"
        value={notifier.isServiceRefused}
        onChange={(isRefused) => notifier.setServiceRefused(isRefused)}
      />
    </Section>
  );
});
