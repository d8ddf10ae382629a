import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { Viewfinder as ViewfinderHandle } from '../../../device/camera';
import { useDeviceStores } from '../../../shell/storeContexts';
import { Button } from '../../../ui/Button';
import { EmptyState } from '../../../ui/EmptyState';
import { LoadingState } from '../../../ui/LoadingState';
import { Screen } from '../../../ui/Screen';
import { useTheme } from '../../../ui/useTheme';
import { useCameraPermission } from './useCameraPermission';

interface CameraCaptureProps {
  buttonLabel: string;
  isHeldFlat?: boolean;
  /** Shown above the button. */
  guidance?: ReactNode;
  onCapture: (bytes: Uint8Array) => unknown;
}

/** A screen with a viewfinder and its shutter, or else a prompt for the camera permission. */
export function CameraCapture({
  buttonLabel,
  isHeldFlat = false,
  guidance,
  onCapture,
}: CameraCaptureProps) {
  const { Viewfinder } = useDeviceStores().device.camera;
  const { colors } = useTheme();
  const { status, requestPermission } = useCameraPermission();
  const [cameraState, setCameraState] = useState<'starting' | 'ready' | 'failed'>('starting');
  const viewfinderRef = useRef<ViewfinderHandle>(null);

  if (!status) return <LoadingState message="Starting the camera…" />;
  if (status !== 'granted') {
    return (
      <EmptyState
        icon={Camera}
        title="This needs the camera"
        message="It’s used only to photograph and measure your catch."
      >
        <Button
          label={status === 'blocked' ? 'Open settings' : 'Allow camera'}
          onPress={requestPermission}
        />
      </EmptyState>
    );
  }
  if (cameraState === 'failed') {
    return (
      <EmptyState
        icon={CameraOff}
        title="The camera isn’t working"
        message="Close any other app that’s using it."
      >
        <Button label="Try again" onPress={() => setCameraState('starting')} />
      </EmptyState>
    );
  }

  async function capturePhoto() {
    if (viewfinderRef.current) await onCapture(await viewfinderRef.current.capturePhoto());
  }

  const footer = (
    <>
      {guidance}
      <Button
        label={buttonLabel}
        icon={Camera}
        size="large"
        disabled={cameraState !== 'ready'}
        onPress={capturePhoto}
      />
    </>
  );
  return (
    <Screen layout="fixed" footer={footer}>
      <View style={{ flex: 1, backgroundColor: colors.instrument }}>
        <Viewfinder
          ref={viewfinderRef}
          isHeldFlat={isHeldFlat}
          onReady={() => setCameraState('ready')}
          onError={() => setCameraState('failed')}
        />
      </View>
    </Screen>
  );
}
