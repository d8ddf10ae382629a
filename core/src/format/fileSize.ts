/** `0.4 MB`, `14 MB`, in the decimal megabytes that phones show. Rounds up, so no file is `0.0 MB`. */
export function formatMegabytes(sizeBytes: number): string {
  const megabytes = Math.ceil(sizeBytes / 1e5) / 10;
  return `${megabytes < 10 ? megabytes.toFixed(1) : Math.ceil(megabytes)} MB`;
}
