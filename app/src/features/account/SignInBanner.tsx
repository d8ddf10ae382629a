import { useNavigation } from '@react-navigation/native';
import { observer } from 'mobx-react-lite';
import { useDeviceStores } from '../../shell/storeContexts';
import { Banner } from '../../ui/Banner';
import { ChartBanner } from '../chart/extensions/chartExtensions';

export function SignInBanner() {
  const navigation = useNavigation();
  return (
    <Banner
      tone="warning"
      message="Sync is paused. Your work is safe on this phone."
      action={{ label: 'Sign in again', onPress: () => navigation.navigate('SignIn') }}
    />
  );
}

export const ChartSignInBanner = observer(function ChartSignInBanner() {
  const { session } = useDeviceStores();
  // With no signal the user cannot act on it, and it would only cover the chart.
  if (!session.needsSignIn || !session.isConnected) return null;
  return (
    <ChartBanner>
      <SignInBanner />
    </ChartBanner>
  );
});
