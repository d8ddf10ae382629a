import type { SimulatedPhone } from '../simulatedPhone';
import { AccountsSection } from './AccountsSection';
import { BoatSection } from './BoatSection';
import { InboxSection } from './InboxSection';
import { CameraSection } from './CameraSection';
import { DocumentsSection } from './DocumentsSection';
import { LinksSection } from './LinksSection';
import { NotificationsSection } from './NotificationsSection';
import { PermissionsSection } from './PermissionsSection';
import { PhoneSection } from './PhoneSection';
import { TourSection } from './TourSection';

export function Panel({ phone }: { phone: SimulatedPhone }) {
  return (
    <>
      <AccountsSection phone={phone} />
      <TourSection />
      <BoatSection phone={phone} />
      <PhoneSection phone={phone} />
      <InboxSection />
      <NotificationsSection phone={phone} />
      <LinksSection phone={phone} />
      <PermissionsSection phone={phone} />
      <CameraSection phone={phone} />
      <DocumentsSection phone={phone} />
    </>
  );
}
