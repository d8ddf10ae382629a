import { AreaDownloadScreen } from './AreaDownloadScreen';

export const downloadScreens = {
  AreaDownload: { screen: AreaDownloadScreen, options: { title: 'Download charts' } },
};
