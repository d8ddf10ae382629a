import { CARD_LENGTH_MM } from '@fishing-chart/core/measure/estimateLength';
import type { SkImage } from '@shopify/react-native-skia';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { PanResponder, StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/layout';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { textStyles } from '../../../ui/theme';
import { createStyleHook } from '../../../ui/useTheme';
import { describeMarking } from './describeMarking';
import { MarkingCanvas } from './MarkingCanvas';
import { MarkingStore } from './MarkingStore';
import { ReferenceSheet } from './ReferenceSheet';

interface MarkingStepProps {
  image: SkImage;
  onRetake: () => void;
  onAccept: (lengthCm: number) => void;
}

function createMarkResponder(marking: MarkingStore) {
  return PanResponder.create({
    onStartShouldSetPanResponder: () => true,
    onPanResponderTerminationRequest: () => false,
    onPanResponderGrant: ({ nativeEvent }) =>
      marking.startDrag({ x: nativeEvent.locationX, y: nativeEvent.locationY }),
    onPanResponderMove: (_, { dx, dy }) => marking.moveDrag(dx, dy),
    onPanResponderEnd: () => marking.endDrag(),
  });
}

export const MarkingStep = observer(function MarkingStep({
  image,
  onRetake,
  onAccept,
}: MarkingStepProps) {
  const styles = useStyles();
  const [marking] = useState(
    () => new MarkingStore({ width: image.width(), height: image.height() }),
  );
  const [responder] = useState(() => createMarkResponder(marking));
  const [isChoosingReference, setIsChoosingReference] = useState(false);
  const { activeMark, estimate, marks, referenceMm } = marking;
  const { width, height } = marking.frame;
  const { title, detail } = describeMarking(marking);
  const result = estimate?.status === 'ok' ? estimate : null;

  const footer = (
    <>
      <View role="status" style={styles.status}>
        <Text variant="heading" color={estimate && !result ? 'warning' : 'text'}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
      </View>
      <Row gap="sm">
        <IconButton icon={RotateCcw} label="Retake" onPress={onRetake} />
        <Button
          label={referenceMm === CARD_LENGTH_MM ? 'Not a card?' : `${referenceMm} mm`}
          variant="secondary"
          onPress={() => setIsChoosingReference(true)}
        />
        <Button
          label="Use length"
          disabled={!result}
          style={styles.acceptButton}
          onPress={() => result && onAccept(result.lengthCm)}
        />
      </Row>
    </>
  );
  return (
    <Screen layout="fixed" footer={footer}>
      <View
        style={styles.stage}
        onLayout={({ nativeEvent }) => marking.fitFrame(nativeEvent.layout)}
      >
        {width > 0 && (
          <View style={{ width, height }}>
            <MarkingCanvas
              image={image}
              width={width}
              height={height}
              marks={marks}
              activeMark={activeMark}
            />
            <View
              accessible
              role="img"
              aria-label="Frozen frame"
              style={StyleSheet.absoluteFill}
              {...responder.panHandlers}
            />
          </View>
        )}
      </View>
      {isChoosingReference && (
        <ReferenceSheet marking={marking} onClose={() => setIsChoosingReference(false)} />
      )}
    </Screen>
  );
});

const useStyles = createStyleHook((colors) => ({
  stage: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.instrument,
  },
  // Reserves two lines of detail, so that the frame holds still as the text changes.
  status: { minHeight: textStyles.heading.lineHeight + 2 * textStyles.caption.lineHeight },
  acceptButton: { flex: 1 },
}));
