import { EmergencyScreen } from './EmergencyScreen';

export const emergencyScreens = {
  Emergency: { screen: EmergencyScreen, options: { title: 'Emergency' } },
};
