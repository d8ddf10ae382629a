import { useAccountStores } from '../../../shell/storeContexts';
import { encodePhoto } from '../photos/encodePhoto';
import { CameraCapture } from './CameraCapture';
import { useReturnToForm } from './useReturnToForm';

export function CatchCameraScreen() {
  const { photoLibrary } = useAccountStores().catchLog;
  const returnToForm = useReturnToForm();

  async function savePhoto(bytes: Uint8Array) {
    returnToForm({ photoId: await photoLibrary.addPhoto(encodePhoto(bytes)) });
  }
  return <CameraCapture buttonLabel="Take photo" onCapture={savePhoto} />;
}
