/** The result has at most `maxLength` UTF-16 code units, its ellipsis included. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  const withoutSplitSurrogate = text.slice(0, maxLength - 1).replace(/[\ud800-\udbff]$/, '');
  return `${withoutSplitSurrogate}…`;
}
