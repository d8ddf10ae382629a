import { formatLatitude, formatLongitude } from '@fishing-chart/core/format/position';
import { formatAge } from '@fishing-chart/core/format/time';
import { MAX_FIX_AGE_MS } from '@fishing-chart/core/geo/fix';
import type { Position } from '@fishing-chart/core/geo/position';

interface ScriptLine {
  /** Read aloud as written. */
  words?: string;
  /** What the caller must supply. */
  prompt?: string;
}

interface LatestPosition {
  lastFix: Position | null;
  fixAgeMs: number | null;
}

/** `36°48.000'S` becomes `36 degrees 48.000 minutes`. */
function spellAngle(formattedAngle: string): string {
  return formattedAngle.replace('°', ' degrees ').replace(/'.$/, ' minutes');
}

function spellPosition({ lat, lon }: Position): string {
  const latitude = `${spellAngle(formatLatitude(lat))} ${lat < 0 ? 'south' : 'north'}`;
  const longitude = `${spellAngle(formatLongitude(lon))} ${lon < 0 ? 'west' : 'east'}`;
  return `${latitude}, ${longitude}`;
}

/** An old fix is spoken with its age, or rescuers would take it for the present position. */
function createPositionLine({ lastFix, fixAgeMs }: LatestPosition): ScriptLine {
  if (lastFix === null || fixAgeMs === null) {
    return { words: 'MY POSITION IS', prompt: 'distance and direction from a landmark' };
  }
  const opening =
    fixAgeMs > MAX_FIX_AGE_MS
      ? `MY LAST KNOWN POSITION, ${formatAge(fixAgeMs)}, WAS`
      : 'MY POSITION IS';
  return { words: `${opening} ${spellPosition(lastFix)}` };
}

/** The distress call and message, in the order that Maritime New Zealand gives. */
export function createMaydayScript(
  position: LatestPosition,
  isManOverboard: boolean,
): ScriptLine[] {
  return [
    { words: 'MAYDAY, MAYDAY, MAYDAY' },
    { words: 'THIS IS', prompt: 'boat’s name three times, then call sign once' },
    { words: 'MAYDAY', prompt: 'boat’s name and call sign, once' },
    createPositionLine(position),
    isManOverboard
      ? { words: 'MAN OVERBOARD' }
      : { prompt: 'What is wrong, such as sinking or on fire' },
    { words: 'I REQUIRE IMMEDIATE ASSISTANCE' },
    { prompt: 'How many people are on board' },
    { prompt: 'Anything else that helps, such as the boat’s colour and the sea state' },
    { words: 'OVER' },
  ];
}
