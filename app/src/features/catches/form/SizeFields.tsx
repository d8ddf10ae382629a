import { useNavigation } from '@react-navigation/native';
import Ruler from 'lucide-react-native/icons/ruler';
import { useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../ui/Button';
import { FormField } from '../../../ui/FormField';
import { Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import type { CatchInput } from '../CatchStore';
import type { CatchFormValues } from './catchFormSchema';

export function SizeFields({
  control,
}: {
  control: Control<CatchFormValues, unknown, CatchInput>;
}) {
  const navigation = useNavigation();
  const [lengthCm, estimateCm] = useWatch({ control, name: ['lengthCm', 'estimateCm'] });
  const lengthUnit = Number(lengthCm) === estimateCm ? 'cm (estimate)' : 'cm';

  return (
    <View>
      <Row style={styles.fields}>
        <View style={styles.length}>
          <FormField
            control={control}
            name="lengthCm"
            label="Length"
            inputMode="decimal"
            trailing={<Text color="textMuted">{lengthUnit}</Text>}
          />
        </View>
        <View style={styles.weight}>
          <FormField
            control={control}
            name="weightKg"
            label="Weight"
            inputMode="decimal"
            trailing={<Text color="textMuted">kg</Text>}
          />
        </View>
      </Row>
      <Button
        label="Measure with the camera"
        icon={Ruler}
        variant="plain"
        style={styles.measureButton}
        onPress={() => navigation.navigate('Measure')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start' },
  length: { flex: 3 },
  weight: { flex: 2 },
  measureButton: { alignSelf: 'flex-start', paddingHorizontal: 0 },
});
