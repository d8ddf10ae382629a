import { RouteLegsScreen } from './RouteLegsScreen';

export const navigateScreens = {
  RouteLegs: { screen: RouteLegsScreen, options: { title: 'Legs' } },
};
