import { normalizeNotation } from './notation';

export type Hemisphere = 'N' | 'S' | 'E' | 'W';

interface Span {
  startIndex: number;
  endIndex: number;
}

export interface NumberToken extends Span {
  kind: 'number';
  wholeDigits: string;
  fractionDigits: string;
  sign: '-' | '+' | null;
  unit: 'degrees' | 'minutes' | 'seconds' | null;
}

interface HemisphereToken extends Span {
  kind: 'hemisphere';
  hemisphere: Hemisphere;
}

interface PlainToken extends Span {
  kind: 'separator' | 'latLabel' | 'lonLabel' | 'word';
}

export type Token = NumberToken | HemisphereToken | PlainToken;

const LETTER = 'a-z\\u00c0-\\u024f\\u0370-\\u1fff';
const MINUS = '\\-\\u2010-\\u2015\\u2212';
const NUMBER_PATTERN =
  `([+${MINUS}])?(\\d+|(?<=[\\s°])(?=\\.\\d))(?:\\.(\\d+))?(?:\\.(\\d+))?` +
  `(?:\\s*(?:([°º˚⁰*^]|(?:deg(?:rees?)?|d|o)(?![${LETTER}]))` +
  `|(["″”“]|['′’‘´\`]{2}|sec(?:onds?|s)?(?![${LETTER}]))` +
  `|(['′’‘´\`]|min(?:utes?|s)?(?![${LETTER}]))))?`;
const TOKEN_PATTERN = new RegExp(
  `${NUMBER_PATTERN}|([${LETTER}]+(?:['’][${LETTER}]+)*)|[,;/|&\\t\\n]`,
  'gi',
);
const SIGN_PREFIX_PATTERN = /[\s,;/|:=([{@"“]/;
const HEMISPHERE_PATTERN = /^(?:[nsew]|north|south|east|west|nth|sth)$/i;

/** A dash is a separator in 36-42.35 and S-36, but a sign between two decimals: -43.9-176.5 */
function isSignPosition(precedingText: string, isDecimal: boolean): boolean {
  if (SIGN_PREFIX_PATTERN.test(precedingText.slice(-1) || ' ')) return true;
  return isDecimal && /\d\.\d+$/.test(precedingText);
}

function createNumberTokens(match: RegExpExecArray, text: string): NumberToken[] {
  const [, signText, wholeDigits = '', secondDigits = '', thirdDigits] = match;
  const token: NumberToken = {
    kind: 'number',
    startIndex: match.index,
    endIndex: match.index + match[0].length,
    wholeDigits,
    fractionDigits: secondDigits,
    sign: null,
    unit: null,
  };
  if (signText && isSignPosition(text.slice(0, match.index), secondDigits !== '')) {
    token.sign = signText === '+' ? '+' : '-';
  }
  if (match[5]) token.unit = 'degrees';
  else if (match[6]) token.unit = 'seconds';
  else if (match[7]) token.unit = 'minutes';
  if (thirdDigits === undefined) return [token];

  // 36.42.350 is degrees, then decimal minutes.
  return [
    { ...token, fractionDigits: '', unit: 'degrees' },
    { ...token, wholeDigits: secondDigits, fractionDigits: thirdDigits, sign: null, unit: null },
  ];
}

function createWordToken(word: string, startIndex: number, text: string): Token {
  const endIndex = startIndex + word.length;
  if (HEMISPHERE_PATTERN.test(word)) {
    const hemisphere = word.charAt(0).toUpperCase() as Hemisphere;
    return { kind: 'hemisphere', hemisphere, startIndex, endIndex };
  }
  // Long Bay is a name, but Long E175 is a longitude.
  if (/^long$/i.test(word) && /^ (?!east|west)[a-z]{2}/i.test(text.slice(endIndex))) {
    return { kind: 'word', startIndex, endIndex };
  }
  if (/^lat(?:itude)?$/i.test(word)) return { kind: 'latLabel', startIndex, endIndex };
  if (/^(?:lng|lon|long|longitude)$/i.test(word)) return { kind: 'lonLabel', startIndex, endIndex };
  return { kind: /^(?:and|by|x)$/i.test(word) ? 'separator' : 'word', startIndex, endIndex };
}

/** Splits `text` into the parts of a position. Other punctuation and white space are skipped. */
export function tokenizePosition(text: string): Token[] {
  const normalizedText = normalizeNotation(text);
  const tokens: Token[] = [];
  // matchAll would copy the pattern on every call.
  let match: RegExpExecArray | null;
  while ((match = TOKEN_PATTERN.exec(normalizedText))) {
    if (match[2] !== undefined) tokens.push(...createNumberTokens(match, normalizedText));
    else if (match[8]) tokens.push(createWordToken(match[8], match.index, normalizedText));
    else tokens.push({ kind: 'separator', startIndex: match.index, endIndex: match.index + 1 });
  }
  return tokens;
}
