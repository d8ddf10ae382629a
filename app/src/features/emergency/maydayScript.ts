import { formatLatitude, formatLongitude } from '@fishing-chart/core/format/position';
import type { Position } from '@fishing-chart/core/geo/position';

interface ScriptLine {
  /** Read aloud as written. */
  words?: string;
  /** What the caller must supply. */
  prompt?: string;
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

/** The distress call and message, in the order that Maritime New Zealand gives. */
export function createMaydayScript(
  position: Position | null,
  isManOverboard: boolean,
): ScriptLine[] {
  return [
    { words: 'MAYDAY, MAYDAY, MAYDAY' },
    { words: 'THIS IS', prompt: 'boat’s name three times, then call sign once' },
    { words: 'MAYDAY', prompt: 'boat’s name and call sign, once' },
    position
      ? { words: `MY POSITION IS ${spellPosition(position)}` }
      : { words: 'MY POSITION IS', prompt: 'distance and direction from a landmark' },
    isManOverboard
      ? { words: 'MAN OVERBOARD' }
      : { prompt: 'What is wrong, such as sinking or on fire' },
    { words: 'I REQUIRE IMMEDIATE ASSISTANCE' },
    { prompt: 'How many people are on board' },
    { prompt: 'Anything else that helps, such as the boat’s colour and the sea state' },
    { words: 'OVER' },
  ];
}
