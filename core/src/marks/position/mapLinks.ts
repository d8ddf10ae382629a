const DECIMAL = '(-?\\d+(?:\\.\\d+)?)';
const DECIMAL_PAIR = `${DECIMAL}(?:,|%2C)(?:\\+|%20)?${DECIMAL}`;
const ENCODED_ANGLE = '(\\d+(?:%C2%B0|°)(?:%2[27]|[\\d.\'"])+[NSEW])';

/** In order of precedence: a link may hold both its pin and the center of its view. */
const LINK_PATTERNS = [
  // Google Maps lists the place that was open before ahead of the current one.
  `!3d${DECIMAL}!4d${DECIMAL}(?!.*?!3d-?\\d+\\.\\d+!4d)`,
  `[?&](?:q|query|coordinate|destination|daddr)=(?:loc:)?${DECIMAL_PAIR}`,
  `[?&]ll=${DECIMAL_PAIR}`,
  `[?&]mlat=${DECIMAL}&mlon=${DECIMAL}`,
  `/place/${ENCODED_ANGLE}\\+${ENCODED_ANGLE}`,
  `(?:geo:|/search/|/place/)${DECIMAL},\\+?${DECIMAL}`,
  // In a link to a place or to directions, the center is neither of them.
  `/(?:maps|web)/@${DECIMAL_PAIR}`,
  `\\.org/#map=\\d+/${DECIMAL}/${DECIMAL}`,
].map((pattern) => new RegExp(pattern, 'i'));

/** Replaces each map link in `text` with the position that it holds. */
export function expandMapLinks(text: string): string {
  return text.replace(/(?:https?:\/\/|geo:)\S+/gi, (link) => {
    const match = LINK_PATTERNS.map((pattern) => pattern.exec(link)).find(Boolean);
    return match ? decodeURIComponent(`${match[1]}, ${match[2]}`) : link;
  });
}
