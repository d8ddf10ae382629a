import { getMoonPhase } from '@fishing-chart/core/bite/sky';
import { formatDate, formatTime, formatWeekday } from '@fishing-chart/core/format/time';
import { containsTime, intersectTimeRanges } from '@fishing-chart/core/time/timeRange';
import MapPin from 'lucide-react-native/icons/map-pin';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAccountStores } from '../../../shell/storeContexts';
import { ListRow } from '../../../ui/ListRow';
import { SectionHeader } from '../../../ui/SectionHeader';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/theme';
import { createStyleHook } from '../../../ui/useTheme';
import { BITE_KIND_LABELS, formatHeight } from '../describeConditions';
import { describeStation } from '../describeSources';
import type { Outlook } from '../Outlook';
import { BiteRating } from './BiteRating';
import { getMoonPhaseName, MoonDisc } from './MoonPhase';
import { StationSheet } from './StationSheet';

function formatSelectedDate({ selectedDay: { startMs }, zone }: Outlook): string {
  return `${formatWeekday(startMs, zone)} ${formatDate(startMs, zone)}`;
}

function EventCell(props: { label: string; time: string; detail: string; children?: ReactNode }) {
  return (
    <View accessible style={useStyles().event}>
      <Text variant="label" color="textMuted">
        {props.label}
      </Text>
      <Text variant="heading">{props.time}</Text>
      <Text variant="caption" color="textMuted">
        {props.detail}
      </Text>
      {props.children}
    </View>
  );
}

const DayTides = observer(function DayTides({ outlook }: { outlook: Outlook }) {
  const styles = useStyles();
  const { preferences } = useAccountStores();
  const [isChoosingStation, setIsChoosingStation] = useState(false);
  const { tides, position, zone } = outlook;
  if (!tides) return null;

  const turns = tides.table.listTurns(outlook.selectedDay);
  return (
    <>
      <SectionHeader title={`Tides, ${formatSelectedDate(outlook)}`} />
      <View style={styles.events}>
        {turns.map(({ timeMs, heightM, type }, index) => (
          <EventCell
            key={index}
            label={type === 'high' ? 'High' : 'Low'}
            time={formatTime(timeMs, zone)}
            detail={formatHeight(heightM, preferences)}
          />
        ))}
        {turns.length === 0 && (
          <Text color="textMuted">The tide tables do not cover this day.</Text>
        )}
      </View>
      <ListRow
        icon={MapPin}
        title={tides.station.name}
        subtitle={describeStation(tides.station, position)}
        trailing={
          <Text variant="bodyStrong" color="accent">
            Change
          </Text>
        }
        onPress={() => setIsChoosingStation(true)}
      />
      {isChoosingStation && (
        <StationSheet
          position={position}
          tides={tides}
          onClose={() => setIsChoosingStation(false)}
        />
      )}
    </>
  );
});

const DaySky = observer(function DaySky({ outlook }: { outlook: Outlook }) {
  const styles = useStyles();
  const { selectedDay, zone } = outlook;
  const periods = outlook.bitePeriods.filter((period) => containsTime(selectedDay, period.startMs));
  const daylight = outlook.daylight.find((range) => intersectTimeRanges(range, selectedDay));
  const noonPhase = getMoonPhase((selectedDay.startMs + selectedDay.endMs) / 2);
  return (
    <>
      <SectionHeader title={`Bite times, ${formatSelectedDate(outlook)}`} />
      <View style={styles.events}>
        {periods.map(({ kind, startMs, endMs, rating }, index) => (
          <EventCell
            key={index}
            label={BITE_KIND_LABELS[kind]}
            time={formatTime(startMs, zone)}
            detail={`to ${formatTime(endMs, zone)}`}
          >
            <BiteRating rating={rating} />
          </EventCell>
        ))}
      </View>
      <ListRow
        leading={<MoonDisc phase={noonPhase} />}
        title={getMoonPhaseName(getMoonPhase(selectedDay.startMs), getMoonPhase(selectedDay.endMs))}
        subtitle={
          daylight &&
          `Sunrise ${formatTime(daylight.startMs, zone)} · sunset ${formatTime(daylight.endMs, zone)}`
        }
      />
    </>
  );
});

/** The tides, bite times, moon and sun of the day that the cursor is on. */
export function DayDetails({ outlook }: { outlook: Outlook }) {
  return (
    <>
      <DayTides outlook={outlook} />
      <DaySky outlook={outlook} />
    </>
  );
}

const useStyles = createStyleHook((colors) => ({
  events: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  event: { minWidth: '25%', gap: 2, paddingRight: spacing.xs },
}));
