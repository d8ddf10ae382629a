import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';
import type { ChartPalette } from './palette';

/** Holds the sprites and glyphs; relative to `app/assets`. */
export const CHART_ASSET_DIRECTORY = 'chart';

/** Every label must set `text-font` to one of these: no other glyphs ship with the app. */
export const UPRIGHT_FONT = ['Barlow-SemiBold'];
export const ITALIC_FONT = ['Barlow-MediumItalic'];

/** Values for `icon-image` that point up and take `icon-color` and `icon-halo-color`. */
export const WIND_ARROW_ICON = 'wind-arrow';
export const SWELL_ARROW_ICON = 'swell-arrow';

/**
 * Builds the `icon-image` of a symbol in the palette's colors. Spot pins (`spot-fishing`,
 * `spot-diving`, `spot-ramp`, `spot-anchorage`) need `'icon-anchor': 'bottom'`. All others, such as
 * `anchor`, `catch`, `man-overboard` and `crosshair`, are centered on their position.
 */
export function getIconImage(
  palette: ChartPalette,
  symbolName: string | ExpressionSpecification,
): ExpressionSpecification {
  return ['concat', `${palette.name}-`, symbolName];
}
