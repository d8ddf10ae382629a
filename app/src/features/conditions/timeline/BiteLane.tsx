import { MAX_BITE_RATING, type BitePeriod } from '@fishing-chart/core/bite/bitePeriods';
import { Path } from '@shopify/react-native-skia';
import type { Drawing } from './lanes';
import { createBandsPath } from './paths';

const BLOCK_GAP = 1.5;

/** Each period is a stack of one block for each point of its rating. */
export function BiteLane({ drawing, periods }: { drawing: Drawing; periods: BitePeriod[] }) {
  const lane = drawing.lanes.bite;
  const blockPitch = (lane.bottom - lane.top) / MAX_BITE_RATING;
  const rows = Array.from({ length: MAX_BITE_RATING }, (_, rowIndex) => {
    const bottom = lane.bottom - rowIndex * blockPitch;
    const rowPeriods = periods.filter((period) => period.rating > rowIndex);
    return createBandsPath(drawing.timeScale, rowPeriods, {
      top: bottom - blockPitch + BLOCK_GAP,
      bottom,
    });
  });
  return <Path path={rows.join('')} color={drawing.colors.bite} />;
}
