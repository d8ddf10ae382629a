import type { PermissionName, PermissionStatus } from '@fishing-chart/app/device/permissions';
import { observer } from 'mobx-react-lite';
import type { SimulatedPhone } from '../simulatedPhone';
import { Section, Toggle } from './controls';

const PERMISSIONS: { name: PermissionName; label: string }[] = [
  { name: 'location', label: 'Location' },
  { name: 'notifications', label: 'Notifications' },
  { name: 'camera', label: 'Camera' },
];

export const PermissionsSection = observer(function PermissionsSection({
  phone,
}: {
  phone: SimulatedPhone;
}) {
  const { simulator } = phone;
  return (
    <Section title="Permissions">
      {PERMISSIONS.map(({ name, label }) => (
        <label key={name}>
          {label}
          <select
            value={simulator.state.permissions[name]}
            onChange={(event) =>
              simulator.setPermission(name, event.target.value as PermissionStatus)
            }
          >
            <option value="granted">Granted</option>
            <option value="denied">Not asked yet</option>
            <option value="blocked">Refused</option>
          </select>
        </label>
      ))}
      <Toggle
        label="Precise location"
        value={simulator.state.isLocationPrecise}
        onChange={(isLocationPrecise) => simulator.update({ isLocationPrecise })}
      />
    </Section>
  );
});
