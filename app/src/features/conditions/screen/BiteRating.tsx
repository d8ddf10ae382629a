import { MAX_BITE_RATING } from '@fishing-chart/core/bite/bitePeriods';
import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useDataColors } from '../../../ui/useDataColors';
import { useTheme } from '../../../ui/useTheme';

/** A day's four ratings fit side by side on a 360 pt screen. */
const RATING_WIDTH = 64;
const FISH_PITCH = 20;
const FISH_HEIGHT = 12;
const FISH_OUTLINE = 'm0 1.5l4.5 3q6.5-8 13 1.5q-6.5 9.5-13 1.5l-4.5 3l1.2-4.5z';

/** One colored fish for each point. */
export const BiteRating = memo(function BiteRating({ rating }: { rating: number }) {
  const { divider } = useTheme().colors;
  const { bite } = useDataColors();
  return (
    <View accessible role="img" aria-label={`Bite rating ${rating} of ${MAX_BITE_RATING}`}>
      <Svg
        width={RATING_WIDTH}
        height={FISH_HEIGHT}
        viewBox={`0 0 ${FISH_PITCH * MAX_BITE_RATING} ${FISH_HEIGHT}`}
      >
        {Array.from({ length: MAX_BITE_RATING }, (_, index) => (
          <Path
            key={index}
            d={`M${index * FISH_PITCH} 0${FISH_OUTLINE}`}
            fill={index < rating ? bite : divider}
          />
        ))}
      </Svg>
    </View>
  );
});
