/** SVG elements in a `width` by `height` box whose origin is its center. Units are screen points. */
export interface Drawing {
  width: number;
  height: number;
  elements: string;
}

export type DrawingsByName = Record<string, Drawing>;

export function createDrawing(width: number, height: number, ...elements: string[]): Drawing {
  return { width, height, elements: elements.join('') };
}

export function strokePath(path: string, color: string, width: number, attributes = ''): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" ${attributes}/>`;
}

export function fillPath(path: string, color: string, attributes = ''): string {
  return `<path d="${path}" fill="${color}" ${attributes}/>`;
}

export function createCirclePath(x: number, y: number, radius: number): string {
  const halfCircle = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${halfCircle} ${2 * radius} 0${halfCircle} ${-2 * radius} 0z`;
}

export function toSvg({ width, height, elements }: Drawing, scale: number): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width * scale}" height="${height * scale}"
    viewBox="${-width / 2} ${-height / 2} ${width} ${height}"
    stroke-linecap="round" stroke-linejoin="round">${elements}</svg>`;
}
