import { strToU8, unzipSync } from 'fflate';
import { expect, test } from 'vitest';
import { writeArchive } from '../../../src/features/export/archive';

test('holds the text and bytes of every source', async () => {
  const chunks = [];
  const files = { appendBytes: async (_path, bytes) => chunks.push(bytes.slice()) };
  const photo = new Uint8Array([0xff, 0xd8, 0xff]);

  await writeArchive(files, 'all.zip', [
    (addFile) => addFile('spots.csv', 'Ōtata'),
    (addFile) => addFile('photos/1.jpg', photo),
  ]);

  expect(unzipSync(new Uint8Array(Buffer.concat(chunks)))).toEqual({
    'spots.csv': strToU8('Ōtata'),
    'photos/1.jpg': photo,
  });
});
