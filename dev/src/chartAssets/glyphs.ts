import { SUBSCRIPT_DIGITS } from '@fishing-chart/app/features/chart/style/labels';
import TinySDF from '@mapbox/tiny-sdf';
import { createCanvas, GlobalFonts } from '@napi-rs/canvas';
import { PbfWriter } from 'pbf';

const RANGE_SIZE = 256;
const RANGE_COUNT = 256;

// MapLibre assumes these glyph metrics.
const FONT_SIZE = 24;
const SDF_OPTIONS = { buffer: 3, radius: 8 };
/** From the top of a line to its baseline; this value centers Barlow's digits on their anchor. */
const BASELINE_OFFSET = 26;

const SUBSCRIPT_FONT_SIZE = 19;
const SUBSCRIPT_DROP = 5;

/** Latin with its accents and macrons, and typographic dashes and quotes. */
const LETTER_PATTERN = /[ -~\u00a0-\u017e–—‘’“”•…]/;

type Glyph = ReturnType<TinySDF['draw']> & { codePoint: number };

class NodeTinySDF extends TinySDF {
  _createCanvas(size: number) {
    return createCanvas(size, size);
  }
}

function writeGlyph(glyph: Glyph, writer: PbfWriter): void {
  writer.writeVarintField(1, glyph.codePoint);
  const hasInk = glyph.glyphWidth > 0 && glyph.glyphHeight > 0;
  if (hasInk) writer.writeBytesField(2, new Uint8Array(glyph.data));
  writer.writeVarintField(3, hasInk ? glyph.glyphWidth : 0);
  writer.writeVarintField(4, hasInk ? glyph.glyphHeight : 0);
  writer.writeSVarintField(5, glyph.glyphLeft);
  writer.writeSVarintField(6, glyph.glyphTop - BASELINE_OFFSET);
  writer.writeVarintField(7, Math.round(glyph.glyphAdvance));
}

function encodeRange(fontName: string, rangeName: string, glyphs: Glyph[]): Uint8Array {
  const writer = new PbfWriter();
  writer.writeMessage(
    1,
    (rangeGlyphs) => {
      writer.writeStringField(1, fontName);
      writer.writeStringField(2, rangeName);
      for (const glyph of rangeGlyphs) writer.writeMessage(3, writeGlyph, glyph);
    },
    glyphs,
  );
  return writer.finish();
}

/**
 * Renders every range, keyed by names such as `0-255`. Most are empty, but MapLibre Native draws
 * nothing of a tile if one of its labels needs a range that is missing.
 */
export function renderGlyphRanges(fontName: string, fontPath: string): Map<string, Uint8Array> {
  GlobalFonts.registerFromPath(fontPath, fontName);
  const options = { ...SDF_OPTIONS, fontFamily: fontName };
  const letters = new NodeTinySDF({ ...options, fontSize: FONT_SIZE });
  const subscripts = new NodeTinySDF({ ...options, fontSize: SUBSCRIPT_FONT_SIZE });

  function renderGlyph(codePoint: number): Glyph | null {
    const character = String.fromCharCode(codePoint);
    if (LETTER_PATTERN.test(character)) return { ...letters.draw(character), codePoint };
    if (!SUBSCRIPT_DIGITS.includes(character)) return null;
    const glyph = subscripts.draw(String(SUBSCRIPT_DIGITS.indexOf(character)));
    return { ...glyph, glyphTop: glyph.glyphTop - SUBSCRIPT_DROP, codePoint };
  }

  const ranges = new Map<string, Uint8Array>();
  for (let start = 0; start < RANGE_COUNT * RANGE_SIZE; start += RANGE_SIZE) {
    const rangeName = `${start}-${start + RANGE_SIZE - 1}`;
    const glyphs = Array.from({ length: RANGE_SIZE }, (_, offset) => renderGlyph(start + offset));
    const presentGlyphs = glyphs.filter((glyph) => glyph !== null);
    ranges.set(rangeName, encodeRange(fontName, rangeName, presentGlyphs));
  }
  return ranges;
}
