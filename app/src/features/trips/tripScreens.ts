import { TripScreen } from './TripScreen';
import { TripsScreen } from './TripsScreen';

export const tripScreens = {
  Trips: { screen: TripsScreen, options: { title: 'Trips' } },
  Trip: { screen: TripScreen, options: { title: 'Trip' } },
};
