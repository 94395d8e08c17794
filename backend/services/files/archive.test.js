import assert from 'node:assert/strict';
import { test } from 'node:test';
import { BYTES_PER_MEGABYTE } from '@barazda/core';
import AdmZip from 'adm-zip';
import { createArchiveReader } from './archive.js';

/** In an entry's record of the central directory. */
const SIZE_OFFSETS = { compressed: 20, unpacked: 24 };

const content = Buffer.alloc(65 * BYTES_PER_MEGABYTE, '7.25 Mv Nador ');
const archive = new AdmZip();
archive.addFile('job.dbf', content);
const archiveBytes = archive.toBuffer();

const listBlocks = (bytes) => [...createArchiveReader()(bytes)[0].readBlocks()];

test('an entry that is too large for the cache is inflated in blocks', () => {
  const blocks = listBlocks(archiveBytes);
  assert.ok(blocks.length > 1);
  assert.ok(Buffer.concat(blocks).equals(content));
});

for (const [name, fieldOffset] of Object.entries(SIZE_OFFSETS)) {
  test(`a streamed entry that understates its ${name} size is refused`, () => {
    const bytes = Buffer.from(archiveBytes);
    const offset = bytes.lastIndexOf('PK\x01\x02') + fieldOffset;
    bytes.writeUInt32LE(bytes.readUInt32LE(offset) - 1000, offset);
    assert.throws(() => listBlocks(bytes), { reason: 'invalidArchive' });
  });
}
