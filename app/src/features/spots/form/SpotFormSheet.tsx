import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useAccountStores } from '../../../shell/storeContexts';
import { Button } from '../../../ui/Button';
import { DiscardDialog } from '../../../ui/DiscardGuard';
import { FormField } from '../../../ui/FormField';
import { Row } from '../../../ui/layout';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';
import { ClosedAreaWarning } from '../../closedAreas/ClosedAreaWarning';
import { SPOT_TYPE_OPTIONS } from '../spotIcons';
import { PositionField } from './PositionField';
import { createSpotFormSchema, type SpotFormResult, type SpotFormValues } from './spotForm';

interface SpotFormSheetProps {
  title: string;
  initialValues: SpotFormValues;
  /** Replaces a blank name. Without it, a name is required. */
  defaultName?: string;
  saveLabel?: string;
  warning?: ReactNode;
  secondaryAction?: ReactNode;
  onSave: (result: SpotFormResult, values: SpotFormValues) => Promise<void>;
  onClose: () => void;
}

export function SpotFormSheet({
  title,
  initialValues,
  defaultName = '',
  saveLabel = 'Save',
  warning,
  secondaryAction,
  onSave,
  onClose,
}: SpotFormSheetProps) {
  // Fixed while the form is open, so that a synced change of unit cannot reinterpret a typed depth.
  const [depthUnit] = useState(useAccountStores().preferences.depthUnit);
  const [resolver] = useState(() => zodResolver(createSpotFormSchema(depthUnit, defaultName)));
  const { control, formState, getValues, handleSubmit } = useForm({
    defaultValues: initialValues,
    resolver,
  });
  const { isDirty } = formState;
  const type = useController({ control, name: 'type' });
  const position = useController({ control, name: 'position' });
  const { reading } = position.field.value;
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const startsWithPosition = initialValues.position.text === '';

  const positionField = (
    <PositionField
      ref={position.field.ref}
      value={position.field.value}
      error={position.fieldState.error?.message}
      autoFocus={startsWithPosition}
      onChange={position.field.onChange}
    />
  );
  const buttons = (
    <Row gap="sm">
      {secondaryAction}
      <Button
        label={saveLabel}
        size="large"
        style={styles.wide}
        onPress={handleSubmit((result) => onSave(result, getValues()))}
      />
    </Row>
  );
  return (
    <Sheet
      title={title}
      footer={buttons}
      onClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
    >
      {warning}
      {startsWithPosition && positionField}
      {'position' in reading && <ClosedAreaWarning position={reading.position} />}
      <SegmentedControl
        label="Type"
        isLabelHidden
        options={SPOT_TYPE_OPTIONS}
        value={type.field.value}
        onChange={type.field.onChange}
      />
      <Row style={styles.fields}>
        <View style={styles.wide}>
          <FormField
            control={control}
            name="name"
            label="Name"
            placeholder={defaultName}
            selectTextOnFocus
          />
        </View>
        <View style={styles.narrow}>
          <FormField
            control={control}
            name="depth"
            label="Depth"
            inputMode="decimal"
            trailing={<Text color="textMuted">{depthUnit}</Text>}
          />
        </View>
      </Row>
      {!startsWithPosition && positionField}
      <FormField control={control} name="note" label="Note" multiline />
      {isConfirmingDiscard && (
        <DiscardDialog onDiscard={onClose} onCancel={() => setIsConfirmingDiscard(false)} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: { alignItems: 'flex-start' },
  wide: { flex: 2 },
  narrow: { flex: 1 },
});
