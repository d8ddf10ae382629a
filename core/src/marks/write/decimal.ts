/** At most nine decimals (0.1 mm of latitude), and never in exponent form. */
export function formatDecimal(value: number): string {
  return value.toFixed(9).replace(/0{1,8}$/, '');
}
