import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useDeviceStores } from '../../shell/storeContexts';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { SectionHeader } from '../../ui/SectionHeader';
import { useTheme } from '../../ui/useTheme';
import { DeleteAccountRow } from '../account/DeleteAccountRow';
import { ProfileRow } from '../account/ProfileRow';
import { SignInBanner } from '../account/SignInBanner';
import { SignOutRow } from '../account/SignOutRow';
import { AppearanceSetting } from '../appearance/AppearanceSetting';
import { LegalRows } from '../legal/legalLinks';
import { SafeDepthRow } from './SafeDepthRow';
import { UnitSettings } from './UnitSettings';

/** `children` are the rows of other features. */
export const SettingsScreen = observer(function SettingsScreen({
  children,
}: {
  children?: ReactNode;
}) {
  const { session } = useDeviceStores();
  const { colors } = useTheme();

  return (
    <Screen layout="rows">
      {session.needsSignIn && (
        <Column padding="lg">
          <SignInBanner />
        </Column>
      )}
      <ProfileRow />

      <SectionHeader title="Charts and data" />
      <SafeDepthRow />
      {children}

      <SectionHeader title="Display" />
      <Column padding="lg" style={{ backgroundColor: colors.surface }}>
        <UnitSettings />
        <AppearanceSetting />
      </Column>

      <SectionHeader title="About" />
      <LegalRows />

      <SectionHeader title="Account" />
      <SignOutRow />
      <DeleteAccountRow />
    </Screen>
  );
});
