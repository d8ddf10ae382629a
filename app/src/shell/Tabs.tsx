import {
  createMaterialTopTabNavigator,
  type MaterialTopTabNavigationOptions,
} from '@react-navigation/material-top-tabs';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Wind from 'lucide-react-native/icons/wind';
import { UnsavedCatchOpener } from '../features/catches/form/UnsavedCatchOpener';
import { ConditionsScreen } from '../features/conditions/screen/ConditionsScreen';
import { FirstRunOpener } from '../features/downloads/FirstRunOpener';
import { IncomingDocumentOpener } from '../features/import/IncomingDocumentOpener';
import { MessagesScreen } from '../features/messages/MessagesScreen';
import { MessagesTabBadge } from '../features/messages/UnreadBadge';
import { IncomingLinkOpener } from '../features/sharing/IncomingLinkOverlay';
import { StatsScreen } from '../features/stats/StatsScreen';
import { Icon, type IconComponent } from '../ui/Icon';
import { ChartTab } from './ChartTab';
import { SpotsTab } from './SpotsTab';
import { TabBar } from './TabBar';

function createTabOptions(icon: IconComponent): MaterialTopTabNavigationOptions {
  return {
    tabBarIcon: ({ focused }) => <Icon icon={icon} color={focused ? 'accent' : 'textMuted'} />,
  };
}

export const Tabs = createMaterialTopTabNavigator({
  tabBarPosition: 'bottom',
  tabBar: (props) => <TabBar {...props} />,
  // Of openers that navigate at the same moment, the last one's screen is shown.
  layout: ({ children }) => (
    <>
      {children}
      <FirstRunOpener />
      <UnsavedCatchOpener />
      <IncomingDocumentOpener />
      <IncomingLinkOpener />
    </>
  ),
  screenOptions: { swipeEnabled: false, animationEnabled: false, lazy: true },
  screens: {
    Chart: { screen: ChartTab, options: createTabOptions(MapIcon) },
    Spots: { screen: SpotsTab, options: createTabOptions(MapPin) },
    Conditions: { screen: ConditionsScreen, options: createTabOptions(Wind) },
    Messages: {
      screen: MessagesScreen,
      options: { ...createTabOptions(MessageSquare), tabBarBadge: () => <MessagesTabBadge /> },
    },
    Stats: { screen: StatsScreen, options: createTabOptions(ChartColumn) },
  },
});
