import type { PositionFormat } from '@fishing-chart/core/format/position';
import { formatDepth, formatSpeed } from '@fishing-chart/core/format/quantities';
import { RECORD_COLUMNS, type RecordTable } from '../../data/records/recordTable';

const POSITION_FORMAT_NAMES: Record<PositionFormat, string> = {
  ddm: 'Degrees and decimal minutes',
  dd: 'Decimal degrees',
  dms: 'Degrees, minutes and seconds',
};

export const PREFERENCES_TABLE: RecordTable<'preferences'> = {
  kind: 'preferences',
  name: 'preferences',
  migrations: [[`CREATE TABLE preferences (${RECORD_COLUMNS})`]],
  presentation: {
    noun: ['settings change', 'settings changes'],
    getTitle: () => 'Settings',
    fields: {
      depthUnit: { label: 'Depth unit', format: (unit) => unit },
      speedUnit: { label: 'Speed unit', format: (unit) => unit },
      positionFormat: { label: 'Positions', format: (format) => POSITION_FORMAT_NAMES[format] },
      safeDepthM: {
        label: 'Safe depth',
        format: (depthM, { depthUnit }) => formatDepth(depthM, depthUnit).text,
      },
      maxWindKn: {
        label: 'Wind limit',
        format: (windKn, { speedUnit }) => formatSpeed(windKn, speedUnit, 0).text,
      },
      maxSwellM: {
        label: 'Swell limit',
        format: (swellM, { depthUnit }) => formatDepth(swellM, depthUnit).text,
      },
    },
  },
};
