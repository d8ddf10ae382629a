import { observer } from 'mobx-react-lite';
import type { SimulatedPhone } from '../simulatedPhone';
import { NumberInput, Section, Toggle } from './controls';

export const PhoneSection = observer(function PhoneSection({ phone }: { phone: SimulatedPhone }) {
  const { simulator } = phone;
  const { state } = simulator;
  return (
    <Section title="Phone">
      <Toggle
        label="Signal"
        value={state.hasSignal}
        onChange={(hasSignal) => simulator.update({ hasSignal })}
      />
      <Toggle
        label="App in background"
        value={!state.isForeground}
        onChange={(isBackground) => simulator.update({ isForeground: !isBackground })}
      />
      <NumberInput
        label="Free space (MB)"
        value={state.freeBytes / 1e6}
        onChange={(freeMb) => simulator.update({ freeBytes: freeMb * 1e6 })}
      />
      {state.isKeptAwake && <p>The app is keeping the screen awake.</p>}
      <button onClick={() => location.reload()}>Restart the app</button>
    </Section>
  );
});
