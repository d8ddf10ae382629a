import type { TimeZone } from '@fishing-chart/core/time/zones';
import type { ComponentType, ReactNode } from 'react';

export interface DateTimeInputProps {
  /** The part of `valueMs` to edit. The other part is kept. */
  mode: 'date' | 'time';
  label: string;
  valueMs: number;
  zone: TimeZone;
  isDark: boolean;
  onChange: (timeMs: number) => void;
  /** Used where the platform's picker is a dialog with no control of its own. */
  renderButton: (openDialog: () => void) => ReactNode;
}

/** The platform's date or time picker. */
export type DateTimeInput = ComponentType<DateTimeInputProps>;
