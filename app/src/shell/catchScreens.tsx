import type { StaticScreenProps } from '@react-navigation/native';
import { CatchCameraScreen } from '../features/catches/camera/CatchCameraScreen';
import { LogCatchScreen } from '../features/catches/form/LogCatchScreen';
import { CatchLogScreen } from '../features/catches/log/CatchLogScreen';
import { CatchScreen } from '../features/catches/log/CatchScreen';
import { MeasureScreen } from '../features/catches/measure/MeasureScreen';
import { ShareCatchButton } from '../features/messages/cards/ShareCatchButton';

function CatchPage({ route }: StaticScreenProps<{ catchId: string }>) {
  return (
    <CatchScreen
      catchId={route.params.catchId}
      renderActions={(fish) => <ShareCatchButton fish={fish} />}
    />
  );
}

export const catchScreens = {
  LogCatch: { screen: LogCatchScreen, options: { title: 'Log catch' } },
  CatchCamera: { screen: CatchCameraScreen, options: { title: 'Photo' } },
  // Dragging a mark must not start iOS's swipe back.
  Measure: { screen: MeasureScreen, options: { title: 'Measure (beta)', gestureEnabled: false } },
  CatchLog: { screen: CatchLogScreen, options: { title: 'Catch log' } },
  Catch: { screen: CatchPage, options: { title: 'Catch' } },
};
