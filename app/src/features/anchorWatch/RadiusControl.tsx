import { radiusSchema } from '@fishing-chart/core/alarm/anchorCircle';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { z } from 'zod';
import { useDeviceStores } from '../../shell/storeContexts';
import { EditValueSheet } from '../../ui/EditValueSheet';
import type { IconComponent } from '../../ui/Icon';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/layout';
import { Readout } from '../../ui/Readout';
import { radii, sizes } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { createStyleHook } from '../../ui/useTheme';
import { formatMeters } from './describeWatch';
import { getAdjacentRadii } from './radiusSteps';

const typedRadiusSchema = z.string().transform(Number).pipe(radiusSchema);

interface StepButtonProps {
  icon: IconComponent;
  label: string;
  radiusM: number | undefined;
}

function StepButton({ radiusM, ...props }: StepButtonProps) {
  const styles = useStyles();
  const { anchorWatch } = useDeviceStores();
  return (
    <IconButton
      {...props}
      size="large"
      style={styles.stepButton}
      disabled={radiusM === undefined}
      onPress={() => radiusM && anchorWatch.setRadius(radiusM)}
    />
  );
}

export const RadiusControl = observer(function RadiusControl() {
  const styles = useStyles();
  const { anchorWatch } = useDeviceStores();
  const [isTyping, setIsTyping] = useState(false);
  const radius = formatMeters(anchorWatch.radiusM);
  const { smallerM, largerM } = getAdjacentRadii(anchorWatch.radiusM);

  return (
    <Row style={styles.control}>
      <StepButton icon={Minus} label="Smaller radius" radiusM={smallerM} />
      <Touchable
        aria-label={`Radius ${radius.text}`}
        style={styles.value}
        onPress={() => setIsTyping(true)}
      >
        <Readout label="Radius" quantity={radius} />
      </Touchable>
      <StepButton icon={Plus} label="Larger radius" radiusM={largerM} />
      {isTyping && (
        <EditValueSheet
          title="Alarm radius"
          fieldProps={{
            label: 'Radius (m)',
            hint: 'The warp you have out, plus your boat’s length, plus 15 m for GPS error.',
            inputMode: 'numeric',
          }}
          initialText={radius.value}
          schema={typedRadiusSchema}
          onSave={(radiusM) => Promise.resolve(anchorWatch.setRadius(radiusM))}
          onClose={() => setIsTyping(false)}
        />
      )}
    </Row>
  );
});

const useStyles = createStyleHook((colors) => ({
  control: { borderRadius: radii.control, backgroundColor: colors.surface },
  stepButton: { borderRadius: radii.control, backgroundColor: colors.accentSurface },
  value: { flex: 1, alignItems: 'center', justifyContent: 'center', minHeight: sizes.largeTarget },
}));
