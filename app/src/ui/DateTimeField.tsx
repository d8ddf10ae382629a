import { formatDate, formatTime } from '@fishing-chart/core/format/time';
import type { DateTimeInput, DateTimeInputProps } from '../device/dateTimeInput';
import { Button } from './Button';
import { Column } from './layout';
import { Text } from './Text';
import { useTheme } from './useTheme';

interface DateTimeFieldProps extends Omit<DateTimeInputProps, 'isDark' | 'renderButton'> {
  /** The device's picker. */
  input: DateTimeInput;
}

export function DateTimeField({ input: Input, ...props }: DateTimeFieldProps) {
  const isDark = useTheme().palette === 'night';
  const valueText = (props.mode === 'date' ? formatDate : formatTime)(props.valueMs, props.zone);
  const renderButton = (openDialog: () => void) => (
    <Button
      label={valueText}
      accessibilityLabel={`${props.label}, ${valueText}`}
      variant="secondary"
      onPress={openDialog}
    />
  );
  return (
    <Column gap="xs">
      <Text variant="label" color="textMuted" aria-hidden>
        {props.label}
      </Text>
      <Input {...props} isDark={isDark} renderButton={renderButton} />
    </Column>
  );
}
