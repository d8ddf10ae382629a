import { formatPosition } from '@fishing-chart/core/format/position';
import type { Position } from '@fishing-chart/core/geo/position';
import { EXAMPLE_POSITION } from '@fishing-chart/core/marks/position/anglePair';
import { observer } from 'mobx-react-lite';
import { useMemo, useState } from 'react';
import { useAccountStores } from '../../../shell/storeContexts';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Column } from '../../../ui/layout';
import { TextField, type TextFieldProps } from '../../../ui/TextField';
import { createPositionInput, parsePositionInput, type PositionInput } from './positionInput';
import { CANDIDATE_LETTERS, PositionPreview } from './PositionPreview';

interface PositionFieldProps extends Pick<TextFieldProps, 'autoFocus' | 'error' | 'ref'> {
  value: PositionInput;
  onChange: (value: PositionInput) => void;
}

function listCandidates(reading: PositionInput['reading']): Position[] {
  if ('refusal' in reading) return [];
  return reading.alternative ? [reading.position, reading.alternative] : [reading.position];
}

/** Takes a position in any notation and previews it. Validate its value with `positionInputSchema`. */
export const PositionField = observer(function PositionField({
  value,
  onChange,
  error,
  ...fieldProps
}: PositionFieldProps) {
  const { positionFormat } = useAccountStores().preferences;
  const [isEdited, setIsEdited] = useState(false);
  const { reading } = value;
  const candidates = useMemo(() => listCandidates(reading), [reading]);
  const isRefused = 'refusal' in reading;
  const hint = isRefused
    ? reading.refusal
    : `Reads as ${formatPosition(reading.position, positionFormat)}`;

  return (
    <Column gap="sm">
      <TextField
        {...fieldProps}
        label="Position"
        value={value.text}
        placeholder={EXAMPLE_POSITION}
        autoCapitalize="characters"
        autoCorrect={false}
        keyboardType="numbers-and-punctuation"
        hint={isEdited && candidates.length < 2 ? hint : undefined}
        error={error}
        onChangeText={(text) => {
          setIsEdited(true);
          onChange(parsePositionInput(text));
        }}
      />
      {isEdited && !isRefused && <PositionPreview candidates={candidates} />}
      {!isRefused && reading.doubt !== null && (
        <>
          <Banner tone="warning" title="Check this position" message={reading.doubt} />
          {candidates.map((candidate, index) => {
            const prefix = candidates.length > 1 ? `${CANDIDATE_LETTERS[index]}:` : 'Use';
            return (
              <Button
                key={prefix}
                variant="secondary"
                label={`${prefix} ${formatPosition(candidate, positionFormat)}`}
                onPress={() => onChange(createPositionInput(candidate, positionFormat))}
              />
            );
          })}
        </>
      )}
    </Column>
  );
});
