import Share2 from 'lucide-react-native/icons/share-2';
import { useState } from 'react';
import { IconButton } from '../../ui/IconButton';
import { radii } from '../../ui/theme';
import { createStyleHook } from '../../ui/useTheme';
import { BulkActionButton } from '../spots/list/BulkActionButton';
import { ShareSheet } from './ShareSheet';

/** For Spot Detail. */
export function ShareSpotButton({ spotId }: { spotId: string }) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Share2}
        label="Share"
        size="large"
        style={styles.button}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ShareSheet spotIds={[spotId]} onClose={() => setIsOpen(false)} />}
    </>
  );
}

/** For the Spots list's selection. */
export function ShareSelectionButton({ spotIds }: { spotIds: string[] }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <BulkActionButton icon={Share2} label="Share" onPress={() => setIsOpen(true)} />
      {isOpen && <ShareSheet spotIds={spotIds} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: { borderRadius: radii.control, backgroundColor: colors.accentSurface },
}));
