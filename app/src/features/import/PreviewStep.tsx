import { formatCount } from '@fishing-chart/core/format/quantities';
import { useAccountStores } from '../../shell/storeContexts';
import { Button } from '../../ui/Button';
import { Checkbox } from '../../ui/Checkbox';
import { Row } from '../../ui/layout';
import { Readout } from '../../ui/Readout';
import { Screen } from '../../ui/Screen';
import { useAction } from '../../ui/useAction';
import type { ImportPreview } from './ImportStore';
import { LineMessages } from './LineMessages';
import { MarksPreview } from './MarksPreview';

function CountReadout({ label, count }: { label: string; count: number }) {
  const value = count.toLocaleString('en-NZ');
  return (
    <Readout
      label={label}
      quantity={{ value, unit: '', text: value }}
      color={count > 0 ? 'text' : 'textMuted'}
    />
  );
}

export function PreviewStep({ preview }: { preview: ImportPreview }) {
  const { markImport } = useAccountStores();
  const { file, newMarks, usesAlternatives } = preview;
  const hasNewMarks = newMarks.length > 0;
  const { runAction: setUsesAlternatives } = useAction((isChecked: boolean) =>
    markImport.showPreview(file, isChecked),
  );

  const buttons = (
    <Row gap="sm">
      <Button label="Cancel" variant="secondary" onPress={() => markImport.resetState()} />
      <Button
        label={
          hasNewMarks ? `Import ${formatCount(newMarks.length, 'mark')}` : 'Nothing new to import'
        }
        disabled={!hasNewMarks}
        style={{ flex: 1 }}
        onPress={() => markImport.importMarks()}
      />
    </Row>
  );
  return (
    <Screen footer={buttons}>
      <MarksPreview marks={hasNewMarks ? newMarks : file.marks} />
      <Row wrap style={{ justifyContent: 'space-between' }}>
        <CountReadout label="New" count={newMarks.length} />
        <CountReadout label="Already here" count={file.marks.length - newMarks.length} />
        <CountReadout label="Unreadable" count={file.unreadable.length} />
      </Row>
      <LineMessages title="Check before importing" messages={file.warnings} />
      {file.alternatives.size > 0 && (
        <Checkbox
          label={`Use the other reading for ${formatCount(file.alternatives.size, 'doubtful position')}`}
          isChecked={usesAlternatives}
          onChange={setUsesAlternatives}
        />
      )}
      <LineMessages
        title={`${formatCount(file.cutNotes.length, 'note')} too long to keep whole`}
        messages={file.cutNotes}
      />
      <LineMessages title="Unreadable, so left out" messages={file.unreadable} />
    </Screen>
  );
}
