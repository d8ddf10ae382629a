import type { FishingWindow } from '@fishing-chart/core/forecast/fishingWindows';
import { formatWeekday } from '@fishing-chart/core/format/time';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { observer } from 'mobx-react-lite';
import { useState } from 'react';
import { useAccountStores } from '../../../shell/storeContexts';
import { ListRow } from '../../../ui/ListRow';
import { SectionHeader } from '../../../ui/SectionHeader';
import { Text } from '../../../ui/Text';
import {
  BITE_KIND_LABELS,
  formatHeight,
  formatTimeRange,
  formatWindSpeed,
  type Units,
} from '../describeConditions';
import type { Outlook } from '../Outlook';
import { BiteRating } from './BiteRating';
import { LimitsSheet } from './LimitsSheet';

interface WindowListProps {
  outlook: Outlook;
  onSelectTime: (timeMs: number) => void;
}

function describePeaks({ peaks }: FishingWindow, units: Units): string {
  const wind = `Up to ${formatWindSpeed(peaks.windKn, units)}, gusts ${formatWindSpeed(peaks.gustKn, units)}`;
  return `${wind}, swell ${formatHeight(peaks.swellM, units)}${peaks.rainMm > 0 ? ', rain' : ''}`;
}

function describeNoWindows({ hours }: Outlook): string {
  if (hours.length === 0) return 'Windows appear once there is a forecast.';
  if (hours.every((hour) => hour.swellM === null)) {
    return 'There is no swell forecast here. Move the chart to open water.';
  }
  return 'Wind or swell is over your limits in daylight, as far as the forecast goes.';
}

export const WindowList = observer(function WindowList({ outlook, onSelectTime }: WindowListProps) {
  const { preferences } = useAccountStores();
  const [isEditingLimits, setIsEditingLimits] = useState(false);
  const { windows, zone } = outlook;
  const maxWind = formatWindSpeed(preferences.maxWindKn, preferences);
  const maxSwell = formatHeight(preferences.maxSwellM, preferences);

  return (
    <>
      <SectionHeader title="Windows, best bite first" />
      {windows.map((window) => (
        <ListRow
          key={window.startMs}
          title={`${formatWeekday(window.startMs, zone)} ${formatTimeRange(window, zone)}`}
          subtitle={describePeaks(window, preferences)}
          trailing={<BiteRating rating={window.bestBite?.rating ?? 0} />}
          onPress={() => onSelectTime(Math.max(window.startMs, window.bestBite?.startMs ?? 0))}
        >
          {window.bestBite && (
            <Text variant="caption" color="textMuted">
              {BITE_KIND_LABELS[window.bestBite.kind]} bite {formatTimeRange(window.bestBite, zone)}
            </Text>
          )}
        </ListRow>
      ))}
      {windows.length === 0 && <ListRow title="No windows" subtitle={describeNoWindows(outlook)} />}
      <ListRow
        icon={SlidersHorizontal}
        title="Your limits"
        subtitle={`Wind ${maxWind}, swell ${maxSwell}: the dashed lines`}
        onPress={() => setIsEditingLimits(true)}
      />
      {isEditingLimits && (
        <LimitsSheet outlook={outlook} onClose={() => setIsEditingLimits(false)} />
      )}
    </>
  );
});
