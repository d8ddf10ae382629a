const FULL_WIDTH_PATTERN = /[\uff01-\uff5e]/g;
/** Zero-width and direction marks, which come unseen with copied text. */
const INVISIBLE_PATTERN = /[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
/** -43.95, - 176.56 */
const SPACED_MINUS_PATTERN = /([,;] *)([-\u2212])( +)(?=\d)/g;
/** 36d 42m 21s */
const LETTER_UNITS_PATTERN = /(\dd\s*[\d.,]+)m(?:(\s*[\d.,]+)s)?/g;

/** Applied in order. Each replacement is as long as its match. */
const DECIMAL_POINT_REWRITES: [RegExp, string][] = [
  // Charts and notices to mariners print a raised point: 42·35
  [/([\d°'′’"″])[·∙⋅](?=\d)/g, '$1.'],
  // They also put the unit before the point: 42'.35
  [/(\d)([°'′’"″])\.(\d+)/g, '$1.$3$2'],
  // Phone keyboards add a space after a point: 36 42. 35 S
  [/(?<![\d.])(\d{1,3}[°º ]+\d\d?)(?:\. | \.)(\d{1,4}['′’]?)(?=\s*(?:[nsew,;/]|$))/gi, '$1.$2 '],
  // A point stands in for the degree sign: 36.42'350
  [/(?<![\d.°º] ?)(\d{2,3})\.(\d\d['′’] ?\d)/g, '$1°$2'],
  // Points stand in for every unit: 36.42.21.5
  [/\b(\d{1,3})\.(\d\d)\.(\d\d\.\d)/g, "$1°$2'$3"],
];

function hasDecimalCommas(text: string): boolean {
  return !/\d\.\d/.test(text) && (text.match(/\d,\d/g) ?? []).length >= 2;
}

/** Rewrites other notations into the one that is tokenized, keeping the length of `text`. */
export function normalizeNotation(text: string): string {
  const withUnits = text
    .replace(INVISIBLE_PATTERN, ' ')
    .replace(SPACED_MINUS_PATTERN, '$1$3$2')
    .replace(FULL_WIDTH_PATTERN, (character) => character.normalize('NFKC'))
    .replace(
      LETTER_UNITS_PATTERN,
      (_match, head: string, seconds?: string) => `${head}'${seconds ? `${seconds}"` : ''}`,
    );
  const withPoints = DECIMAL_POINT_REWRITES.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    withUnits,
  );
  return hasDecimalCommas(withPoints) ? withPoints.replace(/(\d+),(\d+)/g, '$1.$2') : withPoints;
}
