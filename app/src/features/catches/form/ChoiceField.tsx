import { findChoice, searchChoices, type Choice } from '@fishing-chart/core/catches/choices';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { Button } from '../../../ui/Button';
import { Chip } from '../../../ui/Chip';
import { Column, Row } from '../../../ui/layout';
import { ListRow } from '../../../ui/ListRow';
import { SearchField } from '../../../ui/SearchField';
import { Sheet } from '../../../ui/Sheet';
import { Text } from '../../../ui/Text';

interface ChoiceFieldProps {
  label: string;
  /** The first few become chips. */
  choices: Choice[];
  value: string;
  error?: string;
  onChange: (name: string) => void;
}

const CHIP_COUNT = 5;

function ChoiceSheet({
  label,
  choices,
  onChange,
  onClose,
}: ChoiceFieldProps & { onClose: () => void }) {
  const [searchText, setSearchText] = useState('');
  const typedName = searchText.trim().replace(/^./, (initial) => initial.toUpperCase());

  function chooseName(name: string) {
    onChange(name);
    onClose();
  }

  const searchField = (
    <SearchField label="Search, or type your own" value={searchText} onChangeText={setSearchText} />
  );
  return (
    <Sheet title={label} layout="rows" footer={searchField} onClose={onClose}>
      {searchChoices(choices, searchText).map(({ name, otherNames }) => (
        <ListRow
          key={name}
          title={name}
          subtitle={otherNames.join(' · ')}
          onPress={() => chooseName(name)}
        />
      ))}
      {typedName !== '' && !findChoice(choices, typedName) && (
        <ListRow icon={Plus} title={`Use “${typedName}”`} onPress={() => chooseName(typedName)} />
      )}
    </Sheet>
  );
}

export function ChoiceField(props: ChoiceFieldProps) {
  const { label, choices, value, error, onChange } = props;
  const [isSearching, setIsSearching] = useState(false);
  const names = choices.slice(0, CHIP_COUNT).map(({ name }) => name);
  const chipNames = value === '' || names.includes(value) ? names : [value, ...names.slice(0, -1)];

  return (
    <Column gap="xs">
      <Text variant="label" color="textMuted" aria-hidden>
        {label}
      </Text>
      <Row wrap gap="sm" role="group" aria-label={label}>
        {chipNames.map((name) => (
          <Chip
            key={name}
            label={name}
            isSelected={name === value}
            onPress={() => onChange(name === value ? '' : name)}
          />
        ))}
        <Button
          label="More"
          accessibilityLabel={`More: ${label}`}
          icon={Search}
          variant="plain"
          onPress={() => setIsSearching(true)}
        />
      </Row>
      {!!error && (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      )}
      {isSearching && <ChoiceSheet {...props} onClose={() => setIsSearching(false)} />}
    </Column>
  );
}
