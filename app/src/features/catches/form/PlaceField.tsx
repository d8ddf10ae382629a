import type { CatchPlace } from '@fishing-chart/core/api/catch';
import { formatPosition } from '@fishing-chart/core/format/position';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { observer } from 'mobx-react-lite';
import { useAccountStores } from '../../../shell/storeContexts';
import { Button } from '../../../ui/Button';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { ClosedAreaWarning } from '../../closedAreas/ClosedAreaWarning';
import { useSpot } from '../useSpot';

interface PlaceFieldProps {
  place: CatchPlace | null;
  isInDoubt: boolean;
  onPress: () => void;
}

export const PlaceField = observer(function PlaceField({
  place,
  isInDoubt,
  onPress,
}: PlaceFieldProps) {
  const { positionFormat } = useAccountStores().preferences;
  const spot = useSpot(place?.spotId);
  const placeText = place
    ? (spot?.name ?? formatPosition(place.position, positionFormat))
    : 'No place';
  const label = isInDoubt ? 'Choose where you caught it' : placeText;

  return (
    <Column gap="xs">
      <Text variant="label" color="textMuted" aria-hidden>
        Place
      </Text>
      <Button
        label={label}
        accessibilityLabel={`Place: ${label}`}
        icon={place ? MapPin : MapPinOff}
        variant="secondary"
        onPress={onPress}
      />
      {place && !isInDoubt && <ClosedAreaWarning position={place.position} />}
    </Column>
  );
});
