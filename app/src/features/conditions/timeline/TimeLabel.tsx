import { CanvasText } from '../../../ui/CanvasText';
import type { Drawing } from './lanes';

interface TimeLabelProps {
  drawing: Drawing;
  text: string;
  timeMs: number;
  /** The baseline. */
  y: number;
}

/** Keeps a label clear of the cursor when that is at either end of the track. */
const END_MARGIN = 6;

/** Text centered on `timeMs`, or as near to it as fits within the track. */
export function TimeLabel({
  drawing: { timeScale, font, colors },
  text,
  timeMs,
  y,
}: TimeLabelProps) {
  const [left = 0, right = 0] = timeScale.range();
  const inset = font.measureText(text).width / 2 + END_MARGIN;
  const x = Math.min(right - inset, Math.max(left + inset, timeScale(timeMs)));
  return <CanvasText text={text} x={x} y={y} font={font} color={colors.text} />;
}
