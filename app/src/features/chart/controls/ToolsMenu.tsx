import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { Icon } from '../../../ui/Icon';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { compactFontScale, radii, sizes, spacing } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';
import { useAction } from '../../../ui/useAction';
import { createStyleHook } from '../../../ui/useTheme';
import { useChartContext } from '../extensions/chartContext';
import { ChartPanel } from '../extensions/chartExtensions';
import type { ChartButtonProps } from '../extensions/ChartRegistry';
import { ChartControl } from './ChartControl';

function ToolTile({ icon, label, isActive, onPress }: ChartButtonProps) {
  const styles = useStyles();
  const { runAction } = useAction(onPress);
  const color = isActive ? 'onAccent' : 'accent';
  return (
    <Touchable
      aria-label={isActive ? `${label}, on` : label}
      style={[styles.tile, isActive && styles.activeTile]}
      onPress={() => runAction()}
    >
      <Icon icon={icon} color={color} />
      <Text variant="label" color={color} align="center" maxFontSizeMultiplier={compactFontScale}>
        {label}
      </Text>
    </Touchable>
  );
}

/** The menu is a panel, not a modal, so that a tool can open a modal of its own on iOS. */
export const ToolsButton = observer(function ToolsButton() {
  const tools = useChartContext().registry.listButtons('tool');
  const [isOpen, setIsOpen] = useState(false);

  function selectTool(tool: ChartButtonProps) {
    setIsOpen(false);
    return tool.onPress();
  }

  return (
    <>
      <ChartControl
        icon={LayoutGrid}
        label="Chart tools"
        hasBadge={tools.some((tool) => tool.isActive)}
        onPress={() => setIsOpen(!isOpen)}
      />
      {isOpen && (
        <ChartPanel isTransient title="Tools" onClose={() => setIsOpen(false)}>
          <Row wrap gap="sm" style={{ alignItems: 'stretch' }}>
            {tools.map((tool) => (
              <ToolTile key={tool.label} {...tool} onPress={() => selectTool(tool)} />
            ))}
          </Row>
        </ChartPanel>
      )}
    </>
  );
});

const useStyles = createStyleHook((colors) => ({
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minHeight: sizes.largeTarget,
    padding: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.accentSurface,
  },
  activeTile: { backgroundColor: colors.accent },
}));
