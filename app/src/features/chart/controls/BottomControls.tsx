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
      onPress={onPress}
    />
  ));
});

/** Hugs the bottom corners, which leaves the middle of the chart clear above an open panel. */
export function BottomControls() {
  const { chartCamera } = useDeviceStores();
  return (
    <View style={styles.row}>
      <View>
        <ChartControl icon={ZoomIn} label="Zoom in" onPress={() => chartCamera.zoomBy(1)} />
        <ChartControl icon={ZoomOut} label="Zoom out" onPress={() => chartCamera.zoomBy(-1)} />
      </View>
      <View style={styles.scale}>
        <ScaleBar />
      </View>
      <ToolsButton />
      <View>
        <FollowButton />
        <PrimaryButtons />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    padding: CONTROL_INSET,
    paddingTop: 0,
    pointerEvents: 'box-none',
  },
  scale: { flex: 1, padding: CONTROL_INSET, pointerEvents: 'none' },
});
