import { expect, test, vi } from 'vitest';
import { createDocuments } from '../../src/phone/documents';

function createLibraries() {
  const picker = {
    types: { allFiles: '*/*' },
    errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
    isErrorWithCode: (error) => 'code' in error,
    pick: vi.fn(async () => [{ uri: 'content://downloads/7', name: 'marks.gpx', size: null }]),
    keepLocalCopy: async () => [{ status: 'success', localUri: 'file:///my%20cache/1/document' }],
  };
  const fileSystem = {
    stat: async () => ({ size: 3 }),
    readFile: vi.fn(async () => 'AQID'),
    unlink: vi.fn(),
  };
  return { picker, fileSystem, documents: createDocuments(picker, fileSystem) };
}

test('reads a picked file and removes its local copy', async () => {
  const { documents, fileSystem } = createLibraries();
  expect(await documents.pickDocument(3)).toEqual({
    name: 'marks.gpx',
    bytes: new Uint8Array([1, 2, 3]),
  });
  expect(fileSystem.unlink).toHaveBeenCalledWith('/my cache/1');
});

test('does not read a file larger than maxBytes', async () => {
  const { documents, fileSystem } = createLibraries();
  expect(await documents.openDocument('file:///Inbox/a.gpx', 2)).toEqual({
    name: 'a.gpx',
    bytes: null,
  });
  expect(fileSystem.readFile).not.toHaveBeenCalled();
});

test('reads an empty file, which the library on Android reports as a failed copy', async () => {
  const { documents, picker } = createLibraries();
  const copyError = 'No data was copied to the destination file';
  picker.keepLocalCopy = async () => [{ status: 'error', copyError }];
  expect(await documents.pickDocument(3)).toEqual({ name: 'marks.gpx', bytes: new Uint8Array() });
});

test('resolves null when the picker is canceled', async () => {
  const { documents, picker } = createLibraries();
  picker.pick.mockRejectedValue({ code: 'OPERATION_CANCELED' });
  expect(await documents.pickDocument(3)).toBeNull();
});
