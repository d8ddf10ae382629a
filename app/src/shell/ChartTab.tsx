export function ChartTab() {
  return null;
}
