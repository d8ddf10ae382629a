import { findReferenceData } from '@fishing-chart/core/test-support/referenceData';
import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, test } from 'vitest';
import { ingestPath } from '../support/pipeline';
import { createTemporaryDirectory } from '../support/temporaryDirectory';

const referenceData = findReferenceData();

/** Ingests a copy of a cell that has five updates. `editFile` returns null to omit a file. */
function ingestCell(editFile = (_name, bytes) => bytes) {
  const cellDirectory = path.join(referenceData, 'charts/maine/ENC_ROOT/US4ME1BD');
  const directory = createTemporaryDirectory();
  for (const name of readdirSync(cellDirectory)) {
    const bytes = editFile(name, readFileSync(path.join(cellDirectory, name)));
    if (bytes) writeFileSync(path.join(directory, name), bytes);
  }
  return ingestPath(directory);
}

describe.skipIf(!referenceData)('an S-57 cell', () => {
  test('is read with its updates applied', async () => {
    const { sources, features } = await ingestCell();
    expect(sources).toMatchObject([
      { dataDate: '2025-05-07', credit: expect.stringContaining('NOAA') },
    ]);
    expect(features.filter(({ layer }) => layer === 'soundings')).toHaveLength(3746);
    expect(features.filter(({ properties }) => properties.kind === 'rock')).toHaveLength(394);
  });

  test('is refused when an update is missing from the sequence', async () => {
    const result = ingestCell((name, bytes) => (name.endsWith('.002') ? null : bytes));
    await expect(result).rejects.toThrow(
      'US4ME1BD.003 is damaged, or an earlier update is missing',
    );
  });

  test.each(['000', '003', '005'])(
    'is refused when its .%s file is truncated',
    async (extension) => {
      const result = ingestCell((name, bytes) =>
        name.endsWith(extension) ? bytes.subarray(0, -30) : bytes,
      );
      await expect(result).rejects.toThrow(/^Cannot read .*US4ME1BD/);
    },
  );
});
