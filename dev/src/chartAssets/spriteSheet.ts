import { DAY_PALETTE, NIGHT_PALETTE } from '@fishing-chart/app/features/chart/style/palette';
import { createCanvas, loadImage } from '@napi-rs/canvas';
import { createAidDrawings } from './aidDrawings';
import { convertToDistanceField } from './distanceField';
import { toSvg, type Drawing } from './drawing';
import { createHazardDrawings, createPatternDrawings } from './hazardDrawings';
import { createMarkerDrawings, TINTABLE_DRAWINGS } from './markerDrawings';

const SHEET_WIDTH = 512;
const GAP = 1;

interface SpriteIndexEntry {
  x: number;
  y: number;
  width: number;
  height: number;
  pixelRatio: number;
  sdf?: true;
}

function listDrawings(): [name: string, drawing: Drawing][] {
  const coloredDrawings = [DAY_PALETTE, NIGHT_PALETTE].flatMap((palette) =>
    Object.entries({
      ...createHazardDrawings(palette),
      ...createPatternDrawings(palette),
      ...createAidDrawings(palette),
      ...createMarkerDrawings(palette),
    }).map(([name, drawing]): [string, Drawing] => [`${palette.name}-${name}`, drawing]),
  );
  return [...coloredDrawings, ...Object.entries(TINTABLE_DRAWINGS)];
}

/** Packs the drawings in rows, tallest first. */
function packDrawings() {
  let x = 0;
  let y = 0;
  let sheetHeight = 0;
  const sprites = listDrawings()
    .toSorted(([, first], [, second]) => second.height - first.height)
    .map(([name, drawing]) => {
      if (x + drawing.width > SHEET_WIDTH) [x, y] = [0, sheetHeight + GAP];
      const sprite = { name, drawing, x, y };
      x += drawing.width + GAP;
      sheetHeight = Math.max(sheetHeight, y + drawing.height);
      return sprite;
    });
  return { sprites, sheetHeight };
}

export async function renderSpriteSheet(pixelRatio: number) {
  const { sprites, sheetHeight } = packDrawings();
  const canvas = createCanvas(SHEET_WIDTH * pixelRatio, sheetHeight * pixelRatio);
  const context = canvas.getContext('2d');
  const index: Record<string, SpriteIndexEntry> = {};

  for (const sprite of sprites) {
    const x = sprite.x * pixelRatio;
    const y = sprite.y * pixelRatio;
    const image = await loadImage(Buffer.from(toSvg(sprite.drawing, pixelRatio)));
    const { width, height } = image;
    context.drawImage(image, x, y);
    const isTintable = sprite.name in TINTABLE_DRAWINGS;
    if (isTintable) {
      const imageData = context.getImageData(x, y, width, height);
      convertToDistanceField(imageData.data, width, pixelRatio);
      context.putImageData(imageData, x, y);
    }
    index[sprite.name] = { x, y, width, height, pixelRatio, ...(isTintable && { sdf: true }) };
  }
  return { png: await canvas.encode('png'), index };
}
