import { AnchorWatchScreen } from './AnchorWatchScreen';

export const anchorWatchScreens = {
  AnchorWatch: { screen: AnchorWatchScreen, options: { title: 'Anchor watch' } },
};
