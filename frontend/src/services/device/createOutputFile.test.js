import { DAY_MS } from '@barazda/core';
import { shareAsync } from 'expo-sharing';
import { createOutputFile } from './createOutputFile';
import { shareFile } from './shareFile';

const mockFiles = new Map();

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

// As in the Swift and Kotlin: only an existing file opens, and a closed handle refuses writes.
jest.mock('expo-file-system', () => {
  class File {
    constructor(directory, name) {
      this.uri = `${directory.uri}/${name}`;
    }
    get exists() {
      return mockFiles.has(this.uri);
    }
    get lastModified() {
      return mockFiles.get(this.uri).lastModified;
    }
    create({ overwrite }) {
      if (this.exists && !overwrite) throw new Error('The file exists');
      mockFiles.set(this.uri, { bytes: [], lastModified: Date.now() });
    }
    open() {
      const entry = Object.assign(mockFiles.get(this.uri), { isOpen: true });
      return {
        writeBytes(bytes) {
          if (!entry.isOpen) throw new Error('file handle is closed');
          entry.bytes.push(...bytes);
        },
        close: () => (entry.isOpen = false),
      };
    }
    moveSync(target, options) {
      target.create(options);
      mockFiles.set(target.uri, mockFiles.get(this.uri));
      this.delete();
      this.uri = target.uri;
    }
    delete() {
      if (!mockFiles.delete(this.uri)) throw new Error('The file does not exist');
    }
  }
  class Directory {
    constructor(parent, name) {
      this.uri = `${parent}/${name}`;
    }
    create() {}
    list() {
      return [...mockFiles.keys()].map((uri) => new File(this, uri.split('/').at(-1)));
    }
  }
  return { Directory, File, FileMode: { Append: 'wa' }, Paths: { cache: 'cache' } };
});

beforeEach(() => mockFiles.clear());

test('the pieces are shared as one closed file, which replaces partial and old files', async () => {
  mockFiles.set('cache/exports/export.part', { bytes: [9], lastModified: Date.now() });
  mockFiles.set('cache/exports/old.zip', { lastModified: Date.now() - 2 * DAY_MS });
  await shareFile({ name: 'farm.zip', content: 'earlier' });

  const file = createOutputFile();
  await file.append(Uint8Array.of(1, 2));
  await file.append(Uint8Array.of(3));
  await file.share({ name: 'farm.zip', mimeType: 'application/zip' });
  file.dispose();
  expect([...mockFiles]).toMatchObject([
    ['cache/exports/farm.zip', { bytes: [1, 2, 3], isOpen: false }],
  ]);
  expect(shareAsync).toHaveBeenLastCalledWith(
    'cache/exports/farm.zip',
    expect.objectContaining({ mimeType: 'application/zip' }),
  );
});

test('a file that is not shared is deleted', async () => {
  const file = createOutputFile();
  await file.append(Uint8Array.of(1));
  file.dispose();
  expect(mockFiles.size).toBe(0);
});
