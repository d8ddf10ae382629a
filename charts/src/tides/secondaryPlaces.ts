import type { SecondaryCorrection, TideStation } from '@fishing-chart/core/tides/tideStation';
import Papa from 'papaparse';
import { z } from 'zod';

export type SecondaryPlace = TideStation & { correction: SecondaryCorrection };

export const SECONDARY_FILE_NAME = 'secondary-ports.csv';

const numberField = z.string().trim().min(1).transform(Number).pipe(z.number());

const rowSchema = z.object({
  name: z.string().trim().min(1),
  lat: numberField,
  lon: numberField,
  standard_port: z.string().trim().min(1),
  standard_msl: numberField,
  hw_diff_min: numberField,
  lw_diff_min: numberField,
  msl: numberField,
  range_ratio: numberField,
  approximate: numberField,
});

/** Reads the table that has one header row and one row for each place. */
function parseFlatLayout(text: string): SecondaryPlace[] {
  const { data } = Papa.parse(text, { header: true, delimiter: ',', skipEmptyLines: 'greedy' });
  return data.map((fields, index) => {
    const { data: row, error } = rowSchema.safeParse(fields);
    if (error) {
      const columns = error.issues.map((issue) => issue.path.join()).join(', ');
      throw new Error(`${SECONDARY_FILE_NAME}, row ${index + 2}: missing or invalid ${columns}.`);
    }
    const correction = {
      standardPortName: row.standard_port,
      standardMeanLevelM: row.standard_msl,
      meanLevelM: row.msl,
      rangeRatio: row.range_ratio,
      highDelayMinutes: row.hw_diff_min,
      lowDelayMinutes: row.lw_diff_min,
      isApproximate: row.approximate === 1,
    };
    return { name: row.name, lat: row.lat, lon: row.lon, correction };
  });
}

const ALMANAC_COLUMNS = {
  name: 1,
  latDegrees: 2,
  latMinutes: 3,
  lonDegrees: 4,
  lonMinutes: 5,
  highDelay: 6,
  lowDelay: 8,
  meanLevel: 14,
  rangeRatio: 15,
  footnote: 16,
};

/** Reads `-0115` as -75. LINZ prints `-` for an unknown difference, which becomes NaN. */
function parseDelayMinutes(text: string): number {
  const hhmm = parseInt(text.replaceAll(' ', ''), 10);
  return Math.trunc(hhmm / 100) * 60 + (hhmm % 100);
}

/** Reads LINZ's own layout, where places follow their standard port's row. */
function parseAlmanacLayout(text: string): SecondaryPlace[] {
  const places: SecondaryPlace[] = [];
  let standardPort: { standardPortName: string; standardMeanLevelM: number } | undefined;
  for (const row of Papa.parse<string[]>(text, { delimiter: ',' }).data) {
    const getField = (column: keyof typeof ALMANAC_COLUMNS) =>
      row[ALMANAC_COLUMNS[column]]?.trim().replace(/\s+/g, ' ') ?? '';
    const name = getField('name');
    const meanLevelM = parseFloat(getField('meanLevel'));
    if (getField('highDelay') === 'hhmm') {
      standardPort = { standardPortName: name, standardMeanLevelM: meanLevelM };
      continue;
    }

    const lat = -(parseFloat(getField('latDegrees')) + parseFloat(getField('latMinutes')) / 60);
    const lon = parseFloat(getField('lonDegrees')) + parseFloat(getField('lonMinutes')) / 60;
    const differences = {
      meanLevelM,
      rangeRatio: parseFloat(getField('rangeRatio')),
      highDelayMinutes: parseDelayMinutes(getField('highDelay')),
      lowDelayMinutes: parseDelayMinutes(getField('lowDelay')),
    };
    // Headings, notes and places with an unknown difference give no tide.
    if (!standardPort || [lat, lon, ...Object.values(differences)].some(Number.isNaN)) continue;
    places.push({
      name,
      lat,
      lon: getField('lonMinutes').endsWith('W') ? -lon : lon,
      correction: { ...standardPort, ...differences, isApproximate: getField('footnote') === '*' },
    });
  }
  return places;
}

export function parseSecondaryPlaces(text: string): SecondaryPlace[] {
  const places = text.includes('standard_port') ? parseFlatLayout(text) : parseAlmanacLayout(text);
  if (places.length === 0) {
    throw new Error(`${SECONDARY_FILE_NAME} has no secondary place in a known layout.`);
  }
  return places;
}
