import { observer } from 'mobx-react-lite';
import { CAMERA_PICTURES } from '../device/SimulatedCamera';
import type { SimulatedPhone } from '../simulatedPhone';
import { Section } from './controls';

const PICTURE_NAMES = ['fish', 'ruler'] as const;

export const CameraSection = observer(function CameraSection({ phone }: { phone: SimulatedPhone }) {
  const { camera } = phone.device;
  return (
    <Section title="Camera picture">
      {PICTURE_NAMES.map((name) => (
        <label key={name}>
          {CAMERA_PICTURES[name].label}
          <input
            type="radio"
            checked={camera.pictureUrl === CAMERA_PICTURES[name].url}
            onChange={() => camera.showPicture(name)}
          />
        </label>
      ))}
      <input
        type="file"
        accept="image/*"
        aria-label="Your own picture"
        onChange={({ target }) => target.files?.[0] && camera.showFile(target.files[0])}
      />
    </Section>
  );
});
