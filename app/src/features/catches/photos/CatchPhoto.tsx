import type { PhotoKey, PhotoSize } from '@fishing-chart/core/api/media';
import Fish from 'lucide-react-native/icons/fish';
import ImageIcon from 'lucide-react-native/icons/image';
import { useEffect, useState } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { RetryLoop } from '../../../data/sync/RetryLoop';
import { useAccountStores, useDeviceStores } from '../../../shell/storeContexts';
import { Icon } from '../../../ui/Icon';
import { radii } from '../../../ui/theme';
import { createStyleHook } from '../../../ui/useTheme';

const BACKDROP_BLUR_RADIUS = 24;

/** Null until the photo is on the phone. A failed download is retried while the caller is mounted. */
function usePhotoUrl({ ownerId, catchId, photoId }: PhotoKey, size: PhotoSize): string | null {
  const { device } = useDeviceStores();
  const { photoLibrary } = useAccountStores().catchLog;
  const [url, setUrl] = useState<string | null>(null);

  useEffect(() => {
    const loop = new RetryLoop(device, async () =>
      setUrl(await photoLibrary.loadUrl({ ownerId, catchId, photoId }, size)),
    );
    const unsubscribe = device.network.watchConnectivity((isConnected) => {
      if (isConnected && loop.lastError) void loop.runNow();
    });
    void loop.runNow();
    return () => {
      unsubscribe();
      loop.stop();
    };
  }, [device, photoLibrary, ownerId, catchId, photoId, size]);
  return url;
}

function ThumbnailImage({ photo }: { photo: PhotoKey }) {
  const uri = usePhotoUrl(photo, 'thumbnail');
  if (!uri) return null;
  return (
    <Image
      accessible
      role="img"
      aria-label="Catch photo"
      source={{ uri }}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** The whole photo over a blurred copy. The thumbnail stands in until it is downloaded. */
function FullImage({ photo }: { photo: PhotoKey }) {
  const thumbnailUrl = usePhotoUrl(photo, 'thumbnail');
  const uri = usePhotoUrl(photo, 'full') ?? thumbnailUrl;
  if (!uri) return null;
  return (
    <>
      <Image
        aria-hidden
        source={{ uri: thumbnailUrl ?? uri }}
        blurRadius={BACKDROP_BLUR_RADIUS}
        style={StyleSheet.absoluteFill}
      />
      <Image
        accessible
        role="img"
        aria-label="Catch photo"
        source={{ uri }}
        resizeMode="contain"
        style={StyleSheet.absoluteFill}
      />
    </>
  );
}

interface CatchPhotoProps {
  /** Null draws a fish. */
  photo: PhotoKey | null;
  /** A `thumbnail` is cropped to fill the frame. */
  size: PhotoSize;
  /** Sets the frame's size. */
  style?: StyleProp<ViewStyle>;
}

export function CatchPhoto({ photo, size, style }: CatchPhotoProps) {
  const styles = useStyles();
  const PhotoImage = size === 'full' ? FullImage : ThumbnailImage;
  return (
    <View style={[styles.frame, style]}>
      <Icon icon={photo ? ImageIcon : Fish} color="outline" />
      {photo && <PhotoImage key={photo.photoId} photo={photo} />}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.control,
    backgroundColor: colors.surfaceMuted,
  },
}));
