import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useController, useForm, type FieldErrors } from 'react-hook-form';
import { useDeviceStores } from '../../../shell/storeContexts';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { DateTimeField } from '../../../ui/DateTimeField';
import { FormField } from '../../../ui/FormField';
import { Row } from '../../../ui/layout';
import { Screen } from '../../../ui/Screen';
import { SegmentedControl } from '../../../ui/SegmentedControl';
import { Text } from '../../../ui/Text';
import { useToaster } from '../../../ui/Toast';
import type { CatchInput } from '../CatchStore';
import { formatOutcome, getCatchZone } from '../catchText';
import type { CatchDraft } from './catchDraft';
import {
  createCatchFormSchema,
  isPlaceInDoubt,
  type CatchFormValues,
  type PlaceChoice,
} from './catchFormSchema';
import { ChoiceField } from './ChoiceField';
import { PhotoField } from './PhotoField';
import { PlaceField } from './PlaceField';
import { PlaceSheet } from './PlaceSheet';
import { SizeFields } from './SizeFields';
import { UnsavedCatchGuard } from './UnsavedCatchGuard';

/** What the camera and Measure screens hand back. */
export type CameraResult = { photoId: string } | { estimateCm: number };

interface CatchFormProps {
  catchId?: string;
  draft: CatchDraft;
  cameraResult?: CameraResult;
  isSaved: boolean;
  onSave: (input: CatchInput) => Promise<void>;
}

const OUTCOME_OPTIONS = [true, false].map((value) => ({ value, label: formatOutcome(value) }));
const AS_USER_EDIT = { shouldDirty: true, shouldValidate: true };

export function CatchForm({ catchId, draft, cameraResult, isSaved, onSave }: CatchFormProps) {
  const { clock, dateTimeInput } = useDeviceStores().device;
  const { showToast } = useToaster();
  const [resolver] = useState(() => zodResolver(createCatchFormSchema(() => clock.now())));
  const { control, formState, handleSubmit, setValue } = useForm({
    defaultValues: draft.values,
    resolver,
  });
  const { isDirty, errors } = formState;
  const species = useController({ control, name: 'species' }).field;
  const method = useController({ control, name: 'method' }).field;
  const photoId = useController({ control, name: 'photoId' }).field;
  const isKept = useController({ control, name: 'isKept' }).field;
  const placeChoice = useController({ control, name: 'placeChoice' }).field;
  const caughtAtMs = useController({ control, name: 'caughtAtMs' }).field;
  const [placeSheetReason, setPlaceSheetReason] = useState<'edit' | 'save' | null>(null);
  const needsPlace = isPlaceInDoubt(placeChoice.value, caughtAtMs.value);

  useEffect(() => {
    if (!cameraResult) return;
    if ('photoId' in cameraResult) {
      setValue('photoId', cameraResult.photoId, AS_USER_EDIT);
    } else {
      setValue('estimateCm', cameraResult.estimateCm);
      setValue('lengthCm', String(cameraResult.estimateCm), AS_USER_EDIT);
    }
  }, [cameraResult, setValue]);

  // The field at fault may have scrolled out of view.
  function showFirstError(fieldErrors: FieldErrors<CatchFormValues>) {
    showToast({ message: Object.values(fieldErrors)[0]?.message ?? '', isError: true });
  }
  const submitForm = handleSubmit(onSave, showFirstError);

  async function choosePlace(choice: PlaceChoice) {
    placeChoice.onChange(choice);
    setPlaceSheetReason(null);
    if (placeSheetReason === 'save') await submitForm();
  }

  const timeProps = {
    input: dateTimeInput,
    valueMs: caughtAtMs.value,
    zone: getCatchZone(placeChoice.value.place),
    onChange: caughtAtMs.onChange,
  };
  const saveButton = (
    <Button
      label="Save"
      size="large"
      disabled={isSaved}
      onPress={needsPlace ? () => setPlaceSheetReason('save') : submitForm}
    />
  );
  return (
    <Screen footer={saveButton}>
      {draft.isResumed && (
        <Banner message="The app closed before you saved. Here’s what you had entered." />
      )}
      <ChoiceField
        label="Species"
        choices={draft.speciesChoices}
        value={species.value}
        error={errors.species?.message}
        onChange={species.onChange}
      />
      <PhotoField catchId={catchId} photoId={photoId.value} onChange={photoId.onChange} />
      <SizeFields control={control} />
      <SegmentedControl
        label="Kept or released"
        isLabelHidden
        options={OUTCOME_OPTIONS}
        value={isKept.value}
        onChange={isKept.onChange}
      />
      <ChoiceField
        label="Bait or method"
        choices={draft.methodChoices}
        value={method.value}
        error={errors.method?.message}
        onChange={method.onChange}
      />
      <Row wrap>
        <DateTimeField mode="date" label="Date" {...timeProps} />
        <DateTimeField mode="time" label="Time" {...timeProps} />
        {errors.caughtAtMs && (
          <Text role="alert" variant="caption" color="danger">
            {errors.caughtAtMs.message}
          </Text>
        )}
      </Row>
      <PlaceField
        place={placeChoice.value.place}
        isInDoubt={needsPlace}
        onPress={() => setPlaceSheetReason('edit')}
      />
      <FormField control={control} name="note" label="Note" multiline />
      {placeSheetReason && (
        <PlaceSheet
          savedPlace={catchId ? draft.original.place : null}
          caughtAtMs={caughtAtMs.value}
          onChoose={choosePlace}
          onClose={() => setPlaceSheetReason(null)}
        />
      )}
      <UnsavedCatchGuard
        catchId={catchId}
        original={draft.original}
        control={control}
        hasUnsavedChanges={(isDirty || draft.isResumed) && !isSaved}
      />
    </Screen>
  );
}
