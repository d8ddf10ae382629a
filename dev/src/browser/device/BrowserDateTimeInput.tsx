import type { DateTimeInputProps } from '@fishing-chart/app/device/dateTimeInput';
import { radii, sizes, spacing, textStyles, themes } from '@fishing-chart/app/ui/theme';
import { fromWallClock, toWallClock } from '@fishing-chart/core/time/zones';

export function BrowserDateTimeInput(props: DateTimeInputProps) {
  const { mode, label, valueMs, zone, isDark, onChange } = props;
  const { colors } = themes[isDark ? 'night' : 'day'];
  const isoText = toWallClock(valueMs, zone).toISOString();
  const parts = { date: isoText.slice(0, 10), time: isoText.slice(11, 16) };

  function changePart(text: string) {
    const edited = { ...parts, [mode]: text };
    const wallClockMs = Date.parse(`${edited.date}T${edited.time}Z`);
    if (!Number.isNaN(wallClockMs)) onChange(fromWallClock(wallClockMs, zone));
  }

  return (
    <input
      type={mode}
      aria-label={label}
      value={parts[mode]}
      onChange={(event) => changePart(event.target.value)}
      style={{
        height: sizes.target,
        padding: `0 ${spacing.md}px`,
        border: 0,
        borderRadius: radii.control,
        background: colors.surfaceMuted,
        color: colors.text,
        colorScheme: isDark ? 'dark' : 'light',
        fontFamily: textStyles.body.fontFamily,
        fontSize: textStyles.body.fontSize,
      }}
    />
  );
}
