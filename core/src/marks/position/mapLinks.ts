const DECIMAL = '(-?\\d+(?:\\.\\d+)?)';
// A Google Maps link holds its pin after !3d, and only the center of its view after @.
const LINK_PATTERNS = [
  `!3d${DECIMAL}!4d${DECIMAL}`,
  `[?&](?:q|ll|query|coordinate|destination)=${DECIMAL}(?:,|%2C)(?:\\+|%20)?${DECIMAL}`,
  `(?:geo:|/@|/search/|/place/)${DECIMAL},\\+?${DECIMAL}`,
].map((pattern) => new RegExp(pattern, 'i'));

/** Replaces each map link in `text` with the position that it holds. */
export function expandMapLinks(text: string): string {
  return text.replace(/(?:https?:\/\/|geo:)\S+/gi, (link) => {
    const match = LINK_PATTERNS.map((pattern) => pattern.exec(link)).find(Boolean);
    return match ? `${match[1]}, ${match[2]}` : link;
  });
}
