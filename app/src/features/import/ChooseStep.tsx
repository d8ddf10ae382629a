import FileDown from 'lucide-react-native/icons/file-down';
import { observer } from 'mobx-react-lite';
import { useAccountStores } from '../../shell/storeContexts';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { UndoImportButton } from './UndoImportButton';

interface ChooseStepProps {
  refusal: string | null;
  pastedText: string;
  onChangeText: (text: string) => void;
}

export const ChooseStep = observer(function ChooseStep({
  refusal,
  pastedText,
  onChangeText,
}: ChooseStepProps) {
  const { markImport } = useAccountStores();
  const hasText = pastedText.trim() !== '';

  return (
    <Screen
      footer={
        hasText && (
          <Button label="Preview pasted marks" onPress={() => markImport.previewText(pastedText)} />
        )
      }
    >
      {refusal !== null && <Banner tone="warning" title="Couldn’t import that" message={refusal} />}
      <Text>
        Export the waypoints from your plotter or chart app as GPX, then choose that file. Google
        Earth files (KML, KMZ) and spreadsheets saved as CSV work too.
      </Text>
      <Button
        label="Choose a file"
        icon={FileDown}
        size="large"
        variant={hasText ? 'secondary' : 'primary'}
        onPress={() => markImport.previewPickedFile()}
      />
      <TextField
        label="Or paste marks"
        multiline
        autoCorrect={false}
        value={pastedText}
        placeholder="Reef edge 36 42.350 S 175 01.800 E"
        hint="One name and position on each line. You’ll see them on the chart before anything is saved."
        onChangeText={onChangeText}
      />
      {markImport.lastImport && <UndoImportButton spotIds={markImport.lastImport.spotIds} />}
    </Screen>
  );
});
