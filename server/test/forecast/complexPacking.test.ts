import { getCellCenter, getCellRange, listCells } from '@fishing-chart/core/forecast/cells';
import { expect, test } from 'vitest';
import { decodeField } from '../../src/forecast/grib/decodeField';
import { parseMessages } from '../../src/forecast/grib/messages';
import { writeGribMessage } from '../support/gribWriter';

// Sections 5 and 7, as an independent encoder wrote them from `getSourceValue`:
// gdal_translate -of GRIB -co DATA_ENCODING=COMPLEX_PACKING -co SPATIAL_DIFFERENCING_ORDER=<order>
//   -co DECIMAL_SCALE_FACTOR=2 -co INPUT_UNIT=K
const SECTIONS_BY_ORDER = [
  {
    packing: 'AAAALwUAAABIAAJCyAAAAAAAAggAAQFGHDwA/////wAAAAQABAAAAAYBAAAAGAU=',
    data: 'AAAARAcAyP8ZmAlgJYC75AZK+vf8AUWJxOigCWUXIGT/kuWMgAAMpYZf9LRMMvoyAC73cAGT/gAlsi7q8M16WSyvBkA=',
  },
  {
    packing: 'AAAAMQUAAABIAANCyAAAAAAAAgkAAQFGHDwA/////wAAAAQABAAAAAgBAAAAGAUBAg==',
    data: 'AAAATgcBd4F3AET/4ACpCkAhgAAZAGX0ib/wZrxRV3akMqjZBwhL/5Lu4AGRkSzIGT/3bfQfZYOFE7uXcAHb/9E3CfSJivOGvFFXdqQy',
  },
  {
    packing: 'AAAAMQUAAABIAANCyAAAAAAAAgoAAQFGHDwA/////wAAAAUABAAAAAQBAAAAGAUCAg==',
    data: 'AAAAUgcBdwGQgg0ACWj//yWAuhCgIgFMAAAAAEs+hH//wASwABqWpAD6BkakAP/oqowAAAP/u5kAA1IAGp1IAAA1L/yviZqWpABqdSABqWpAAA==',
  },
];
const ALL_MISSING_SECTIONS = {
  packing: 'AAAALwUAAABIAAJGHDwAAAAAAAAAAAFGHDwA/////wAAAAAAAAAAAAAAAAAAAAA=',
  data: 'AAAABQc=',
};

const BOUNDS = [174, -38, 176.75, -36.75];
const POSITIONS = listCells(getCellRange(BOUNDS)).map(getCellCenter);

/** Has whole rows missing, and single points. Rows count from the north. */
function getSourceValue({ lat, lon }) {
  const row = (BOUNDS[3] - lat) * 4;
  const column = (lon - BOUNDS[0]) * 4;
  return [2, 3, column].includes(row) ? NaN : 1 + ((column ** 2 + 3 * row) % 17) / 4;
}

function decodeSections({ packing, data }) {
  const field = { parameter: '10/0/3', runMs: 0, hour: 0, bounds: BOUNDS, packing: 'simple' };
  const [message] = parseMessages(writeGribMessage({ ...field, getValue: () => 0 }));
  const packingSection = Buffer.from(packing, 'base64');
  const dataSection = Buffer.from(data, 'base64');
  return decodeField({ ...message, packingSection, dataSection }, POSITIONS);
}

test.each([0, 1, 2])('decodes differences of order %i around missing values', async (order) => {
  expect(await decodeSections(SECTIONS_BY_ORDER[order])).toEqual(POSITIONS.map(getSourceValue));
});

test('decodes a field with no values as missing', async () => {
  expect(await decodeSections(ALL_MISSING_SECTIONS)).toEqual(POSITIONS.map(() => NaN));
});
