// Regenerates the committed sprites and glyphs: `npm run chart-assets -w dev`.
import { CHART_ASSET_DIRECTORY } from '@fishing-chart/app/features/chart/style/symbols';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { renderGlyphRanges } from './glyphs';
import { renderSpriteSheet } from './spriteSheet';

const FONT_MODULES = {
  'Barlow-SemiBold': '@expo-google-fonts/barlow/600SemiBold/Barlow_600SemiBold.ttf',
  'Barlow-MediumItalic': '@expo-google-fonts/barlow/500Medium_Italic/Barlow_500Medium_Italic.ttf',
};

/** MapLibre loads `@2x` on every dense screen, and most phones have three pixels to the point. */
const PIXEL_RATIOS_BY_SHEET = { sprite: 1, 'sprite@2x': 3 };

function resolveModulePath(specifier: string): string {
  return fileURLToPath(import.meta.resolve(specifier));
}

const outputDirectory = resolveModulePath(`@fishing-chart/app/assets/${CHART_ASSET_DIRECTORY}`);
await rm(outputDirectory, { recursive: true, force: true });

for (const [fontName, fontModule] of Object.entries(FONT_MODULES)) {
  const fontDirectory = path.join(outputDirectory, 'glyphs', fontName);
  await mkdir(fontDirectory, { recursive: true });
  for (const [rangeName, bytes] of renderGlyphRanges(fontName, resolveModulePath(fontModule))) {
    await writeFile(path.join(fontDirectory, `${rangeName}.pbf`), bytes);
  }
}

for (const [sheetName, pixelRatio] of Object.entries(PIXEL_RATIOS_BY_SHEET)) {
  const { png, index } = await renderSpriteSheet(pixelRatio);
  await writeFile(path.join(outputDirectory, `${sheetName}.png`), png);
  await writeFile(path.join(outputDirectory, `${sheetName}.json`), JSON.stringify(index));
}
