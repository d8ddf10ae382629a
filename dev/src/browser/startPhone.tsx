import { App } from '@fishing-chart/app/App';
import { RootStore } from '@fishing-chart/app/shell/RootStore';
import { observer } from 'mobx-react-lite';
import { createRoot } from 'react-dom/client';
import { createBrowserDevice } from './device/createBrowserDevice';
import { Panel } from './panel/Panel';
import { PhoneStorage } from './PhoneStorage';
import type { SimulatedPhone } from './simulatedPhone';
import { Simulator } from './Simulator';

/** In the background no screen is mounted, as when Android destroys the activity. */
const Display = observer(function Display({ phone }: { phone: SimulatedPhone }) {
  if (phone.simulator.state.isForeground) return <App root={phone.root} />;
  return <p className="notice">The app is in the background.</p>;
});

export function startPhone(phoneId: string): void {
  const storage = new PhoneStorage(phoneId);
  const simulator = new Simulator(storage);
  const device = createBrowserDevice(storage, simulator);
  const phone = { simulator, device, root: RootStore.start(device) };
  window.phone = phone;
  setInterval(() => {
    simulator.advanceBoat(1, phone.root.accountStores?.activeRoute.progress?.nextTurn);
  }, 1000);

  createRoot(document.getElementById('root')!).render(<Display phone={phone} />);

  // The panel shares this frame's stores but is drawn beside the frame, in the parent page.
  const panelSlot = window.frameElement?.nextElementSibling;
  if (panelSlot) {
    const container = panelSlot.ownerDocument.createElement('div');
    panelSlot.replaceChildren(container);
    createRoot(container).render(<Panel phone={phone} />);
  }
}
