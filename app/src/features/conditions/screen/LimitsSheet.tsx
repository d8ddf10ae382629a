import {
  formatCount,
  formatDepth,
  formatSpeed,
  type FormattedQuantity,
} from '@fishing-chart/core/format/quantities';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import { View } from 'react-native';
import { useAccountStores } from '../../../shell/storeContexts';
import { Button } from '../../../ui/Button';
import { IconButton } from '../../../ui/IconButton';
import { Row } from '../../../ui/layout';
import { Readout } from '../../../ui/Readout';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { createStyleHook } from '../../../ui/useTheme';
import type { Outlook } from '../Outlook';

interface LimitStepperProps {
  label: string;
  value: number;
  /** Ascending. */
  steps: number[];
  quantity: FormattedQuantity;
  onChange: (value: number) => Promise<void>;
}

const WIND_STEPS_KN = [5, 6, 8, 10, 12, 15, 18, 20, 25, 30, 35];
const SWELL_STEPS_M = [0.3, 0.5, 0.8, 1, 1.2, 1.5, 1.8, 2, 2.5, 3, 4];

function LimitStepper({ label, value, steps, quantity, onChange }: LimitStepperProps) {
  const styles = useStyles();
  const lowerValue = steps.filter((step) => step < value).pop();
  const higherValue = steps.find((step) => step > value);
  return (
    <Row>
      <View style={styles.readout}>
        <Readout label={label} quantity={quantity} />
      </View>
      <IconButton
        icon={Minus}
        label={`Lower ${label.toLowerCase()}`}
        size="large"
        style={styles.button}
        disabled={!lowerValue}
        onPress={() => lowerValue && onChange(lowerValue)}
      />
      <IconButton
        icon={Plus}
        label={`Raise ${label.toLowerCase()}`}
        size="large"
        style={styles.button}
        disabled={!higherValue}
        onPress={() => higherValue && onChange(higherValue)}
      />
    </Row>
  );
}

/** Each press is saved at once. */
export const LimitsSheet = observer(function LimitsSheet({
  outlook,
  onClose,
}: {
  outlook: Outlook;
  onClose: () => void;
}) {
  const { preferences } = useAccountStores();
  return (
    <Sheet title="Your limits" onClose={onClose} footer={<Button label="Done" onPress={onClose} />}>
      <LimitStepper
        label="Wind limit"
        value={preferences.maxWindKn}
        steps={WIND_STEPS_KN}
        quantity={formatSpeed(preferences.maxWindKn, preferences.speedUnit, 0)}
        onChange={(maxWindKn) => preferences.update({ maxWindKn })}
      />
      <LimitStepper
        label="Swell limit"
        value={preferences.maxSwellM}
        steps={SWELL_STEPS_M}
        quantity={formatDepth(preferences.maxSwellM, preferences.depthUnit)}
        onChange={(maxSwellM) => preferences.update({ maxSwellM })}
      />
      <Text color="textMuted">
        {formatCount(outlook.windows.length, 'window')} here: two hours or more of daylight within
        both limits. The wind limit is on the steady wind, so gusts will be stronger.
      </Text>
    </Sheet>
  );
});

const useStyles = createStyleHook((colors) => ({
  readout: { flex: 1 },
  button: { backgroundColor: colors.accentSurface },
}));
