/** Prefixes an apostrophe where a spreadsheet would run `text` as a formula. */
export function escapeFormula(text: string): string {
  return /^'*\s*[=+\-@＝＋－＠]/.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text: string): string {
  return /^'+\s*[=+\-@＝＋－＠]/.test(text) ? text.slice(1) : text;
}

/** Undoes spreadsheet number formats: 36,7 and (36.7) and 36.7- and 3.67E+01. */
export function normalizeNumberCell(text: string): string {
  if (/^-?\d+(?:\.\d+)?$/.test(text)) return text;
  return text
    .replace(/^([^.]*\d),(\d[^.,]*)$/, '$1.$2')
    .replace(/^\(([\d.]+)\)$|^([\d.]+)-$/, '-$1$2')
    .replace(/^([-\u2212]?)\s*\./, '$10.')
    .replace(/^[-\u2212]\s*/, '-')
    .replace(/^[+-]?\d(?:\.\d+)?e[+-]?\d{1,2}$/i, (number) => Number(number).toFixed(10));
}
