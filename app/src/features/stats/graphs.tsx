import { useNavigationState, useRoute } from '@react-navigation/native';
import { Canvas, RoundedRect } from '@shopify/react-native-skia';
import { scaleLinear } from 'd3-scale';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { spacing, textStyles } from '../../ui/theme';
import { useTheme } from '../../ui/useTheme';

export interface GraphItem {
  label: string;
  value: number;
  valueText: string;
  /** Smaller lines beneath a column's label. */
  details?: string[];
}

interface GraphProps {
  items: GraphItem[];
  color: string;
}

const BAR_THICKNESS = 8;
const CORNER_RADIUS = 3;
const COLUMN_HEIGHT = 88;
const EMPTY_COLUMN_HEIGHT = 2;
const MAX_COLUMN_WIDTH = 44;
/** Twelve columns leave no room for larger text. */
const MAX_COLUMN_FONT_SCALE = 1.2;

function createValueScale(items: GraphItem[], minSize: number, maxSize: number) {
  return scaleLinear([0, Math.max(...items.map(({ value }) => value)) || 1], [minSize, maxSize]);
}

function describeItem({ label, valueText, details = [] }: GraphItem): string {
  return [`${label}: ${valueText}`, ...details].join(', ');
}

/** Skia draws the bars, under native text that follows the font size and reaches screen readers. */
function GraphFrame({
  renderBars,
  children,
}: {
  renderBars: (width: number) => ReactNode;
  children: ReactNode;
}) {
  const [width, setWidth] = useState(0);
  // Each canvas holds a GPU surface, so they are released while another tab is showing.
  const tabKey = useRoute().key;
  const isTabSelected = useNavigationState(({ routes, index }) => routes[index]?.key === tabKey);
  return (
    // A covered screen reports a width of 0, which would discard the canvas.
    <View onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width || width)}>
      {isTabSelected && width > 0 && (
        <Canvas style={StyleSheet.absoluteFill}>{renderBars(width)}</Canvas>
      )}
      {children}
    </View>
  );
}

export function BarGraph({ items, color }: GraphProps) {
  const labelHeight = textStyles.body.lineHeight * useWindowDimensions().fontScale + spacing.xs;
  const rowHeight = labelHeight + BAR_THICKNESS + spacing.md;

  function renderBars(width: number) {
    const scale = createValueScale(items, 0, width);
    return items.map(({ label, value }, index) => (
      <RoundedRect
        key={label}
        x={0}
        y={index * rowHeight + labelHeight}
        width={Math.max(scale(value), CORNER_RADIUS)}
        height={BAR_THICKNESS}
        r={CORNER_RADIUS}
        color={color}
      />
    ));
  }
  return (
    <GraphFrame renderBars={renderBars}>
      {items.map((item) => (
        <Row
          key={item.label}
          accessible
          role="img"
          aria-label={describeItem(item)}
          style={[styles.topAligned, { height: rowHeight }]}
        >
          <Text numberOfLines={1} style={styles.flexible}>
            {item.label}
          </Text>
          <Text variant="bodyStrong">{item.valueText}</Text>
        </Row>
      ))}
    </GraphFrame>
  );
}

export function ColumnGraph({ items, color }: GraphProps) {
  const { divider } = useTheme().colors;
  const scale = createValueScale(items, EMPTY_COLUMN_HEIGHT, COLUMN_HEIGHT);
  const baselineY = COLUMN_HEIGHT + textStyles.label.lineHeight * MAX_COLUMN_FONT_SCALE;
  const textProps = { align: 'center', maxFontSizeMultiplier: MAX_COLUMN_FONT_SCALE } as const;

  function renderBars(width: number) {
    const pitch = width / items.length;
    const columnWidth = Math.min(pitch - spacing.sm, MAX_COLUMN_WIDTH);
    return items.map(({ label, value }, index) => (
      <RoundedRect
        key={label}
        x={(index + 0.5) * pitch - columnWidth / 2}
        y={baselineY - scale(value)}
        width={columnWidth}
        height={scale(value)}
        r={CORNER_RADIUS}
        color={value > 0 ? color : divider}
      />
    ));
  }
  function renderLabels(item: GraphItem) {
    const variant = item.details ? 'label' : 'small';
    return (
      <View
        key={item.label}
        accessible
        role="img"
        aria-label={describeItem(item)}
        style={styles.flexible}
      >
        <View style={[styles.columnValue, { height: baselineY, paddingBottom: scale(item.value) }]}>
          <Text variant={variant} color={item.value > 0 ? 'text' : 'textMuted'} {...textProps}>
            {item.valueText}
          </Text>
        </View>
        <Text variant={variant} {...textProps}>
          {item.label}
        </Text>
        {item.details && (
          <Text variant="small" color="textMuted" {...textProps}>
            {item.details.join('\n')}
          </Text>
        )}
      </View>
    );
  }
  return (
    <GraphFrame renderBars={renderBars}>
      <View style={styles.columns}>{items.map(renderLabels)}</View>
    </GraphFrame>
  );
}

const styles = StyleSheet.create({
  topAligned: { alignItems: 'flex-start' },
  flexible: { flex: 1 },
  columns: { flexDirection: 'row' },
  columnValue: { justifyContent: 'flex-end', marginBottom: spacing.xs },
});
