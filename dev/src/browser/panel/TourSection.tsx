import { Section } from './controls';

export function TourSection() {
  return (
    <Section title="Things to try">
      <ol>
        <li>
          Sign in, download Auckland, then turn <strong>Signal</strong> off.
        </li>
        <li>
          Tap a spot, then Go, and turn on <strong>Follow the route</strong>.
        </li>
        <li>
          Stop, arm the anchor watch in Tools, then <strong>Drift</strong>.
        </li>
        <li>Share a spot with a second phone.</li>
      </ol>
    </Section>
  );
}
