import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { View } from 'react-native';
import { useDeviceStores } from '../../shell/storeContexts';
import { Button } from '../../ui/Button';
import { DateTimeField } from '../../ui/DateTimeField';
import { Icon } from '../../ui/Icon';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { Sheet } from '../../ui/Sheet';
import { createCustomPeriod, listPresetPeriods, PERIOD_ZONE, type Period } from './period';

interface PeriodSheetProps {
  period: Period;
  onChoose: (period: Period) => void;
  onClose: () => void;
}

export function PeriodSheet({ period, onChoose, onClose }: PeriodSheetProps) {
  const { clock, dateTimeInput } = useDeviceStores().device;
  const [nowMs] = useState(() => clock.now());
  const [fromMs, setFromMs] = useState(period.startMs || nowMs);
  const [toMs, setToMs] = useState(Math.min(period.endMs - 1, nowMs));
  const dateProps = { input: dateTimeInput, mode: 'date', zone: PERIOD_ZONE } as const;

  return (
    <Sheet title="Dates" layout="rows" onClose={onClose}>
      {listPresetPeriods(nowMs).map((preset) => (
        <ListRow
          key={preset.label}
          title={preset.label}
          trailing={preset.label === period.label ? <Icon icon={Check} color="accent" /> : <View />}
          onPress={() => onChoose(preset)}
        />
      ))}
      <Column padding="lg">
        <Row wrap>
          <DateTimeField label="From" valueMs={fromMs} onChange={setFromMs} {...dateProps} />
          <DateTimeField label="To" valueMs={toMs} onChange={setToMs} {...dateProps} />
        </Row>
        <Button
          label="Use these dates"
          onPress={() => onChoose(createCustomPeriod(fromMs, toMs))}
        />
      </Column>
    </Sheet>
  );
}
