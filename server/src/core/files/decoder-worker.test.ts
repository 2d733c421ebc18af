import { randomUUID } from 'node:crypto';
import { rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { decodeHeic } from './decoder-worker.js';

test('rejects a HEIC file that ends inside its media data', async ({ onTestFinished }) => {
  const filePath = join(tmpdir(), `berthbook-test-${randomUUID()}`);
  await writeFile(filePath, '\0\0\0\x10ftypheic\0\0\0\0' + '\0\0\x10\0mdat1234');
  onTestFinished(() => rm(filePath));
  await expect(decodeHeic({ filePath, maxPixels: 1 })).rejects.toThrow('HEIC file is truncated');
});
