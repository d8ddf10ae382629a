import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { useDeviceStores } from '../../shell/storeContexts';
import { IconButton } from '../../ui/IconButton';

export const HourStepButton = memo(function HourStepButton({ direction }: { direction: 1 | -1 }) {
  const { time } = useDeviceStores().conditions;
  return (
    <IconButton
      icon={direction === 1 ? ChevronRight : ChevronLeft}
      label={direction === 1 ? 'An hour later' : 'An hour earlier'}
      onPress={() => time.stepHour(direction)}
    />
  );
});
