import type { ChangeEvent } from 'react';
import type { SimulatedPhone } from '../simulatedPhone';
import { Section } from './controls';

export function DocumentsSection({ phone }: { phone: SimulatedPhone }) {
  const { documents, links } = phone.device;

  function openWithApp({ target }: ChangeEvent<HTMLInputElement>) {
    const file = target.files?.[0];
    if (file) links.deliverUrl(documents.registerFile(file));
    target.value = '';
  }

  return (
    <Section title="Open a file with the app">
      <input type="file" aria-label="File of marks" onChange={openWithApp} />
    </Section>
  );
}
