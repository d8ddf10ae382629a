import type { Spot } from '@fishing-chart/core/api/spot';
import Navigation from 'lucide-react-native/icons/navigation';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDeviceStores } from '../../shell/storeContexts';
import { Button } from '../../ui/Button';
import { GoSheet } from './GoSheet';

/** Disabled without location permission; Spot Detail gives the reason above it. */
export const GoButton = observer(function GoButton({ spot }: { spot: Spot }) {
  const { position } = useDeviceStores();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        label="Go"
        icon={Navigation}
        size="large"
        style={styles.button}
        disabled={position.permission !== 'granted'}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <GoSheet spot={spot} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
});

const styles = StyleSheet.create({ button: { flex: 1 } });
