import type { SkImage } from '@shopify/react-native-skia';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { Icon } from '../../../ui/Icon';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { CameraCapture } from '../camera/CameraCapture';
import { useReturnToForm } from '../camera/useReturnToForm';
import { decodePhoto } from '../photos/encodePhoto';
import { MarkingStep } from './MarkingStep';

const TIPS = [
  { icon: CreditCard, text: 'Lay the fish flat, with a bank card beside its middle.' },
  { icon: Smartphone, text: 'Hold the phone level above it, and fill the frame.' },
];

export function MeasureScreen() {
  const returnToForm = useReturnToForm();
  // Held in memory only, because it may show a bank card's number.
  const [image, setImage] = useState<SkImage | null>(null);

  if (image) {
    return (
      <MarkingStep
        image={image}
        onRetake={() => setImage(null)}
        onAccept={(estimateCm) => returnToForm({ estimateCm })}
      />
    );
  }
  const guidance = TIPS.map(({ icon, text }) => (
    <Row key={text}>
      <Icon icon={icon} color="textMuted" />
      <Text variant="caption" style={{ flex: 1 }}>
        {text}
      </Text>
    </Row>
  ));
  return (
    <CameraCapture
      buttonLabel="Freeze"
      isHeldFlat
      guidance={guidance}
      onCapture={(bytes) => setImage(decodePhoto(bytes))}
    />
  );
}
