import type { Position } from '@fishing-chart/core/geo/position';
import Anchor from 'lucide-react-native/icons/anchor';
import Move from 'lucide-react-native/icons/move';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDeviceStores } from '../../shell/storeContexts';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { observeDerived } from '../chart/observeDerived';
import { ClosedAreaWarning } from '../closedAreas/ClosedAreaWarning';
import { AnchorChart } from './AnchorChart';
import { AnchorReadouts } from './AnchorReadouts';
import { RadiusControl } from './RadiusControl';
import { WatchProblems } from './WatchProblems';

const SoundTestButton = observer(function SoundTestButton() {
  const { watchDiagnostics } = useDeviceStores();
  const props = watchDiagnostics.isTestingSound
    ? { label: 'Stop test', onPress: () => watchDiagnostics.stopSoundTest() }
    : { label: 'Test sound', onPress: () => watchDiagnostics.startSoundTest() };
  return <Button icon={Volume2} variant="secondary" style={styles.button} {...props} />;
});

export const AnchorWatchScreen = observer(function AnchorWatchScreen() {
  const { anchorWatch, position, watchDiagnostics } = useDeviceStores();
  const { circle, radiusM } = anchorWatch;
  // Before arming, the anchor follows the boat unless the user has moved it.
  const [draftAnchor, setDraftAnchor] = useState<Position>();
  const [isMovingAnchor, setIsMovingAnchor] = useState(false);
  const anchor =
    circle?.anchor ??
    draftAnchor ??
    observeDerived(
      () => position.lastFix && { lat: position.lastFix.lat, lon: position.lastFix.lon },
    );

  function moveAnchor(newAnchor: Position) {
    if (circle) anchorWatch.moveAnchor(newAnchor);
    else setDraftAnchor(newAnchor);
  }

  async function armWatch() {
    anchorWatch.arm(draftAnchor);
    setDraftAnchor(undefined);
    setIsMovingAnchor(false);
    await watchDiagnostics.requestNotifications();
  }

  const armButton = (
    <Button
      label="Arm"
      icon={Anchor}
      size="large"
      disabled={!watchDiagnostics.canArm}
      onPress={armWatch}
    />
  );
  return (
    <Screen footer={!circle && armButton}>
      {anchor && <ClosedAreaWarning position={anchor} activity="anchoring" />}
      <WatchProblems />
      {anchor && (
        <AnchorChart
          anchor={anchor}
          radiusM={radiusM}
          onPress={isMovingAnchor ? moveAnchor : undefined}
        />
      )}
      {isMovingAnchor && (
        <Banner
          message="Tap the chart where the anchor really lies."
          action={{ label: 'Done', onPress: () => setIsMovingAnchor(false) }}
        />
      )}
      {anchor && <AnchorReadouts anchor={anchor} />}
      <RadiusControl />
      <Row wrap gap="sm">
        <Button
          label="Move anchor"
          icon={Move}
          variant="secondary"
          style={styles.button}
          disabled={!anchor || isMovingAnchor}
          onPress={() => setIsMovingAnchor(true)}
        />
        <SoundTestButton />
      </Row>
      <Text variant="caption" color="textMuted">
        Before you sleep, plug the phone in, turn the volume up, and turn off silent mode, Do Not
        Disturb and low power mode. Then test the sound. The alarm is an aid, not a lookout.
      </Text>
    </Screen>
  );
});

const styles = StyleSheet.create({ button: { flexGrow: 1 } });
