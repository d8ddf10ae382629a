export const PICTURE_SIZE_PX = { long: 1600, short: 1200 };

export function wrapSvg(width: number, height: number, content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">${content}</svg>`;
}

export function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

const PLANK_COLORS = ['#B98E5F', '#C49A6A', '#B08556', '#BF9463'];

export function getPlankColor(index: number): string {
  return PLANK_COLORS[index % PLANK_COLORS.length]!;
}
