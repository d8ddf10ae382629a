import { ImportScreen } from './ImportScreen';

export const importScreens = {
  ImportMarks: { screen: ImportScreen, options: { title: 'Import marks' } },
};
