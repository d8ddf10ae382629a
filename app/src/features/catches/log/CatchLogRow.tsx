import type { Catch } from '@fishing-chart/core/api/catch';
import { formatDate, formatTime, formatWeekday } from '@fishing-chart/core/format/time';
import { SectionHeader } from '../../../ui/SectionHeader';
import { formatOutcome, getCatchZone } from '../catchText';
import { CatchRow } from './CatchRow';

function formatCatchDay({ caughtAtMs, place }: Catch): string {
  const zone = getCatchZone(place);
  return `${formatWeekday(caughtAtMs, zone)} ${formatDate(caughtAtMs, zone)}`;
}

/** A row of the log, under a heading when its day differs from that of the row above. */
export function CatchLogRow({ fish, fishAbove }: { fish: Catch; fishAbove?: Catch }) {
  const day = formatCatchDay(fish);
  const time = formatTime(fish.caughtAtMs, getCatchZone(fish.place));
  const subtitle = [time, fish.method, formatOutcome(fish.isKept)].filter(Boolean).join(' · ');
  return (
    <>
      {(!fishAbove || formatCatchDay(fishAbove) !== day) && <SectionHeader title={day} />}
      <CatchRow fish={fish} subtitle={subtitle} />
    </>
  );
}
