import { MAX_BITE_RATING, type BitePeriod } from '@fishing-chart/core/bite/bitePeriods';
import { Path } from '@shopify/react-native-skia';
import { LANES, type Drawing } from './lanes';
import { createBandsPath } from './paths';

const BLOCK_PITCH = (LANES.bite.bottom - LANES.bite.top) / MAX_BITE_RATING;
const BLOCK_GAP = 1.5;

/** Each period is a stack of one block for each point of its rating. */
export function BiteLane({ drawing, periods }: { drawing: Drawing; periods: BitePeriod[] }) {
  const rows = Array.from({ length: MAX_BITE_RATING }, (_, rowIndex) => {
    const bottom = LANES.bite.bottom - rowIndex * BLOCK_PITCH;
    const rowPeriods = periods.filter((period) => period.rating > rowIndex);
    return createBandsPath(drawing.timeScale, rowPeriods, {
      top: bottom - BLOCK_PITCH + BLOCK_GAP,
      bottom,
    });
  });
  return <Path path={rows.join('')} color={drawing.colors.bite} />;
}
