import { useNavigation } from '@react-navigation/native';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { NIL as NIL_UUID } from 'uuid';
import { useAccountStores, useDeviceStores } from '../../../shell/storeContexts';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/layout';
import { spacing } from '../../../ui/theme';
import { CatchPhoto } from '../photos/CatchPhoto';
import { encodePhoto } from '../photos/encodePhoto';

interface PhotoFieldProps {
  /** Omitted for an unsaved catch, whose photo is always on the phone. */
  catchId?: string;
  photoId: string | null;
  onChange: (photoId: string | null) => void;
}

export function PhotoField({ catchId = NIL_UUID, photoId, onChange }: PhotoFieldProps) {
  const navigation = useNavigation();
  const { camera } = useDeviceStores().device;
  const { catchLog, userId } = useAccountStores();

  async function pickPhoto() {
    const bytes = await camera.pickPhoto();
    if (bytes) onChange(await catchLog.photoLibrary.addPhoto(encodePhoto(bytes)));
  }

  if (photoId) {
    return (
      <View>
        <CatchPhoto
          photo={{ ownerId: userId, catchId, photoId }}
          size="full"
          style={styles.photo}
        />
        <IconButton
          icon={X}
          label="Remove photo"
          background="surface"
          style={styles.removeButton}
          onPress={() => onChange(null)}
        />
      </View>
    );
  }
  return (
    <Row>
      <Button
        label="Photo"
        accessibilityLabel="Take a photo"
        icon={Camera}
        variant="secondary"
        style={styles.half}
        onPress={() => navigation.navigate('CatchCamera')}
      />
      <Button
        label="Gallery"
        icon={Images}
        variant="secondary"
        style={styles.half}
        onPress={pickPhoto}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  half: { flex: 1 },
  photo: { aspectRatio: 16 / 9 },
  removeButton: { position: 'absolute', top: spacing.sm, right: spacing.sm },
});
