import { observer } from 'mobx-react-lite';
import type { SimulatedPhone } from '../simulatedPhone';
import { NumberInput, Section, Toggle } from './controls';

const CRUISING_SPEED_KN = 18;

export const BoatSection = observer(function BoatSection({ phone }: { phone: SimulatedPhone }) {
  const { simulator } = phone;
  const { state } = simulator;
  return (
    <Section title="Boat">
      <NumberInput
        label="Latitude"
        value={state.position.lat}
        onChange={(lat) => simulator.update({ position: { ...state.position, lat } })}
      />
      <NumberInput
        label="Longitude"
        value={state.position.lon}
        onChange={(lon) => simulator.update({ position: { ...state.position, lon } })}
      />
      <NumberInput
        label="Course (°T)"
        value={state.courseDeg}
        onChange={(courseDeg) => simulator.update({ courseDeg })}
      />
      <NumberInput
        label="Speed (kn)"
        value={state.speedKn}
        onChange={(speedKn) => simulator.update({ speedKn })}
      />
      <NumberInput
        label="Accuracy (m)"
        value={state.accuracyM}
        onChange={(accuracyM) => simulator.update({ accuracyM })}
      />
      <Toggle
        label="Follow the route"
        value={state.isFollowingRoute}
        onChange={(isFollowingRoute) =>
          simulator.update({ isFollowingRoute, speedKn: state.speedKn || CRUISING_SPEED_KN })
        }
      />
      <Toggle
        label="GPS"
        value={state.isGpsOn}
        onChange={(isGpsOn) => simulator.update({ isGpsOn })}
      />
    </Section>
  );
});
