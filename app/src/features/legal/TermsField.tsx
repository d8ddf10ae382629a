import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { View } from 'react-native';
import { Checkbox } from '../../ui/Checkbox';
import { Text } from '../../ui/Text';

interface TermsFieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, boolean>;
}

/** For a form's footer, where the keyboard cannot hide it or its error. */
export function TermsField<Values extends FieldValues, Output>(
  props: TermsFieldProps<Values, Output>,
) {
  const { field, fieldState } = useController(props);
  return (
    <View>
      <Checkbox
        label="I agree to the terms of use"
        isChecked={field.value}
        onChange={field.onChange}
      />
      {fieldState.error && (
        <Text role="alert" variant="caption" color="danger">
          {fieldState.error.message}
        </Text>
      )}
    </View>
  );
}
