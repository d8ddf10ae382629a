import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import type { SimulatedPhone } from '../simulatedPhone';
import { Section } from './controls';

function openOnOtherPhone(url: string): void {
  const otherWindow = Array.from(window.parent.frames).find((frame) => frame !== window);
  if (otherWindow) otherWindow.phone.device.links.deliverUrl(url);
  else alert('Open a second phone first.');
}

export const LinksSection = observer(function LinksSection({ phone }: { phone: SimulatedPhone }) {
  const [typedUrl, setTypedUrl] = useState('');
  const sharedText = phone.simulator.outgoingTexts.at(-1);
  const sharedUrl = sharedText?.match(/https?:\/\/\S+/)?.[0];

  return (
    <Section title="Sharing and links">
      <p>{sharedText ?? 'What the app shares appears here.'}</p>
      {sharedUrl && (
        <button onClick={() => openOnOtherPhone(sharedUrl)}>Open on the other phone</button>
      )}
      <label>
        Link
        <input type="url" value={typedUrl} onChange={(event) => setTypedUrl(event.target.value)} />
      </label>
      <button onClick={() => phone.device.links.deliverUrl(typedUrl.trim())}>
        Open on this phone
      </button>
    </Section>
  );
});
