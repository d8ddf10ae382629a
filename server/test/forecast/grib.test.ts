import { findReferenceData } from '@fishing-chart/core/test-support/referenceData';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { decodeField } from '../../src/forecast/grib/decodeField';
import { parseMessages } from '../../src/forecast/grib/messages';
import { writeGribMessage } from '../support/gribWriter';

const referenceDirectory = findReferenceData();
const OVERSIZED_FILE_NAME = 'derived-ecmwf-swh-global-repacked-jpeg2000.grib2';

describe.each(['simple', 'jpeg2000'])('%s packing', (packing) => {
  const position = { lat: -36.5, lon: 175.25 };
  const [message] = parseMessages(
    writeGribMessage({
      parameter: '10/0/3',
      runMs: 0,
      hour: 0,
      bounds: [174, -38, 177, -35],
      packing,
      getValue: ({ lat, lon }) => lon + 5 * lat,
    }),
  );

  it('decodes the value at a position', async () => {
    expect(await decodeField(message, [position])).toEqual([-7.25]);
  });

  it('refuses a data section that is cut short', async () => {
    const dataSection = message.dataSection.subarray(0, -10);
    await expect(decodeField({ ...message, dataSection }, [position])).rejects.toThrow(/truncated/);
  });
});

describe.skipIf(!referenceDirectory)('real GRIB2 files', () => {
  function readMessages(fileName) {
    return parseMessages(readFileSync(join(referenceDirectory, 'weather/grib', fileName)));
  }

  it('decode to the values that ecCodes reads', async () => {
    const csv = readFileSync(
      join(referenceDirectory, 'weather/expected-values-eccodes.csv'),
      'utf8',
    );
    const pointsByMessage = new Map();
    for (const line of csv.trim().split(/\r?\n/).slice(1)) {
      const [fileName, messageNumber, lat, lon, value] = line.split(',');
      if (fileName === OVERSIZED_FILE_NAME) continue;
      const key = `${fileName},${messageNumber}`;
      const expected = value === '' ? NaN : expect.closeTo(Number(value), 4);
      const point = { lat: Number(lat), lon: Number(lon), expected };
      pointsByMessage.set(key, [...(pointsByMessage.get(key) ?? []), point]);
    }

    expect(pointsByMessage.size).toBe(51);
    for (const [key, points] of pointsByMessage) {
      const [fileName, messageNumber] = key.split(',');
      const values = await decodeField(readMessages(fileName)[messageNumber - 1], points);
      expect(values, key).toEqual(points.map((point) => point.expected));
    }
  });

  it('refuse a JPEG 2000 field that the codec cannot decode whole', async () => {
    const [message] = readMessages(OVERSIZED_FILE_NAME);
    await expect(decodeField(message, [{ lat: -36.5, lon: 175 }])).rejects.toThrow(
      /expected 665822/,
    );
  });
});
