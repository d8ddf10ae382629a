/** MapLibre's encoding: 8 points span the byte range, and the edge lies at three quarters of it. */
const RADIUS_POINTS = 8;
const EDGE_VALUE = 0.75;

/** Replaces the alpha channel of an RGBA silhouette with its signed distance field. */
export function convertToDistanceField(
  pixels: Uint8ClampedArray,
  width: number,
  pixelRatio: number,
): void {
  const samples = Array.from({ length: pixels.length / 4 }, (_, index) => ({
    x: index % width,
    y: Math.floor(index / width),
    coverage: pixels[4 * index + 3]! / 255,
  }));
  samples.forEach(({ x, y, coverage }, index) => {
    const isInside = coverage >= 0.5;
    let distancePx = Infinity;
    for (const other of samples) {
      const oppositeCoverage = isInside ? 1 - other.coverage : other.coverage;
      if (oppositeCoverage === 0) continue;
      const centerDistancePx = Math.sqrt((other.x - x) ** 2 + (other.y - y) ** 2);
      distancePx = Math.min(distancePx, centerDistancePx + 0.5 - oppositeCoverage);
    }
    const insideDistance = (isInside ? distancePx : -distancePx) / pixelRatio;
    pixels[4 * index + 3] = 255 * (EDGE_VALUE + insideDistance / RADIUS_POINTS);
  });
}
