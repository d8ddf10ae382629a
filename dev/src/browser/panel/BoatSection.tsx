import { getDestination } from '@fishing-chart/core/geo/greatCircle';
import { observer } from 'mobx-react-lite';
import type { SimulatedPhone } from '../simulatedPhone';
import { NumberInput, Section, Toggle } from './controls';

const CRUISING_SPEED_KN = 18;
/** Beyond the anchor watch's default radius. */
const DRIFT_DISTANCE_M = 150;

export const BoatSection = observer(function BoatSection({ phone }: { phone: SimulatedPhone }) {
  const { simulator } = phone;
  const { state } = simulator;

  function moveToChartCenter() {
    const center = phone.root.deviceStores?.chartCamera.center;
    if (center) simulator.update({ position: center });
  }

  function driftBoat() {
    simulator.update({
      position: getDestination(state.position, state.courseDeg, DRIFT_DISTANCE_M),
    });
  }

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
      <div className="button-row">
        <button onClick={moveToChartCenter}>Move to chart centre</button>
        <button onClick={driftBoat}>Drift {DRIFT_DISTANCE_M} m</button>
      </div>
    </Section>
  );
});
