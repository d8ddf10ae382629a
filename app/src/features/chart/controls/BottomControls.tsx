import Locate from 'lucide-react-native/icons/locate';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Navigation2 from 'lucide-react-native/icons/navigation-2';
import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { observer } from 'mobx-react-lite';
import { StyleSheet, View } from 'react-native';
import { useDeviceStores } from '../../../shell/storeContexts';
import { IconButton } from '../../../ui/IconButton';
import { useChartContext } from '../extensions/chartContext';
import { observeDerived } from '../observeDerived';
import { ChartControl, CONTROL_INSET } from './ChartControl';
import { ScaleBar } from './ScaleBar';
import { ToolsButton } from './ToolsMenu';

const FollowButton = observer(function FollowButton() {
  const { chartCamera, position } = useDeviceStores();
  if (observeDerived(() => position.lastFix === null)) return null;
  if (!chartCamera.isFollowing) {
    return (
      <ChartControl
        icon={Locate}
        label="Follow the boat"
        onPress={() => chartCamera.followBoat()}
      />
    );
  }
  return (
    <ChartControl
      icon={chartCamera.isCourseUp ? Navigation2 : LocateFixed}
      label={chartCamera.isCourseUp ? 'Switch to north-up' : 'Switch to course-up'}
      color="accent"
      onPress={() => chartCamera.toggleCourseUp()}
    />
  );
});

const SecondaryButtons = observer(function SecondaryButtons() {
  const buttons = useChartContext().registry.listButtons('secondary');
  return buttons.map(({ icon, label, onPress }) => (
    <ChartControl key={label} icon={icon} label={label} color="accent" onPress={onPress} />
  ));
});

const PrimaryButtons = observer(function PrimaryButtons() {
  const buttons = useChartContext().registry.listButtons('primary');
  return buttons.map(({ icon, label, onPress }) => (
    <IconButton
      key={label}
      icon={icon}
      label={label}
      size="large"
      color="onAccent"
      background="accent"
      style={styles.primaryButton}
      onPress={onPress}
    />
  ));
});

function ZoomButtons() {
  const { chartCamera } = useDeviceStores();
  return (
    <View>
      <ChartControl icon={ZoomIn} label="Zoom in" onPress={() => chartCamera.zoomBy(1)} />
      <ChartControl icon={ZoomOut} label="Zoom out" onPress={() => chartCamera.zoomBy(-1)} />
    </View>
  );
}

/**
 * Occupies the bottom corners, which leaves the middle of the chart clear above an open panel.
 * `isCompact` makes it one row high, without the zoom buttons and the scale. Tools and the
 * primary button keep their positions, so that a second tap hits the same button.
 */
export function BottomControls({ isCompact }: { isCompact: boolean }) {
  const movableButtons = (
    <>
      <FollowButton />
      <SecondaryButtons />
    </>
  );
  return (
    <View style={styles.row}>
      {isCompact ? movableButtons : <ZoomButtons />}
      <View style={styles.gap}>{!isCompact && <ScaleBar />}</View>
      <ToolsButton />
      <View style={styles.corner}>
        {!isCompact && movableButtons}
        <PrimaryButtons />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingHorizontal: CONTROL_INSET,
    pointerEvents: 'box-none',
  },
  corner: { alignItems: 'center', pointerEvents: 'box-none' },
  primaryButton: { margin: CONTROL_INSET },
  gap: { flex: 1, padding: CONTROL_INSET, pointerEvents: 'none' },
});
