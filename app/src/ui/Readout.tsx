import type { FormattedQuantity } from '@fishing-chart/core/format/quantities';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { compactFontScale, spacing, type ColorName } from './theme';

interface ReadoutProps {
  label: string;
  /** Null is drawn as a dash. */
  quantity: FormattedQuantity | null;
  /** A smaller line below the figure, such as the magnetic bearing. */
  detail?: string;
  variant?: 'readoutLarge' | 'readout' | 'heading';
  color?: ColorName;
  labelColor?: ColorName;
}

/** An instrument figure. Its accessible label is `label` and the quantity, such as `Bearing 045°T`. */
export function Readout({
  label,
  quantity,
  detail,
  variant = 'readout',
  color = 'text',
  labelColor = 'textMuted',
}: ReadoutProps) {
  const description = [label, quantity?.text ?? 'unknown', detail].filter(Boolean).join(' ');
  return (
    <View accessible role="group" aria-label={description}>
      <Text
        variant="small"
        color={labelColor}
        style={styles.label}
        maxFontSizeMultiplier={compactFontScale}
      >
        {label}
      </Text>
      <View style={styles.figure}>
        <Text
          variant={variant}
          color={color}
          style={styles.tabular}
          maxFontSizeMultiplier={compactFontScale}
        >
          {quantity?.value ?? '–'}
        </Text>
        <Text variant="label" color={labelColor} maxFontSizeMultiplier={compactFontScale}>
          {quantity?.unit}
        </Text>
      </View>
      {!!detail && (
        <Text
          variant="caption"
          color={labelColor}
          style={styles.tabular}
          maxFontSizeMultiplier={compactFontScale}
        >
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { letterSpacing: 0.8, textTransform: 'uppercase' },
  figure: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  tabular: { fontVariant: ['tabular-nums'] },
});
