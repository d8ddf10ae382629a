import type { SimulatedPhone } from '../simulatedPhone';
import { BoatSection } from './BoatSection';
import { LinksSection } from './LinksSection';
import { PermissionsSection } from './PermissionsSection';
import { PhoneSection } from './PhoneSection';

export function Panel({ phone }: { phone: SimulatedPhone }) {
  return (
    <>
      <BoatSection phone={phone} />
      <PhoneSection phone={phone} />
      <PermissionsSection phone={phone} />
      <LinksSection phone={phone} />
    </>
  );
}
