import { ChooseSetSpotsScreen } from './ChooseSetSpotsScreen';
import { SetScreen } from './SetScreen';
import { SetsScreen } from './SetsScreen';

export const setScreens = {
  Sets: { screen: SetsScreen },
  Set: { screen: SetScreen },
  ChooseSetSpots: { screen: ChooseSetSpotsScreen, options: { title: 'Choose spots' } },
};
