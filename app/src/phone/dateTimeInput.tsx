import type * as PickerLibrary from '@react-native-community/datetimepicker';
import type { DateTimeInput, DateTimeInputProps } from '../device/dateTimeInput';
import type { PhonePlatform } from './platform';

export function createDateTimeInput(
  { default: Picker, DateTimePickerAndroid }: typeof PickerLibrary,
  platform: PhonePlatform,
): DateTimeInput {
  return function PhoneDateTimeInput(props: DateTimeInputProps) {
    const options = {
      mode: props.mode,
      value: new Date(props.valueMs),
      timeZoneName: props.zone,
      onValueChange: (_event: unknown, date: Date) => props.onChange(date.getTime()),
    };
    if (platform === 'android') {
      return props.renderButton(() => DateTimePickerAndroid.open({ ...options, is24Hour: true }));
    }
    return (
      <Picker
        {...options}
        display="compact"
        accessibilityLabel={props.label}
        themeVariant={props.isDark ? 'dark' : 'light'}
      />
    );
  };
}
