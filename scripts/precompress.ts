import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

const COMPRESSIBLE_FILE_PATTERN = /\.(css|html|ico|js|json|otf|svg|ttf|wasm|webmanifest)$/;

const compressBrotli = promisify(brotliCompress);
const compressGzip = promisify(gzip);

async function precompressFile(filePath: string): Promise<void> {
  const content = await readFile(filePath);
  await writeFile(`${filePath}.br`, await compressBrotli(content));
  await writeFile(`${filePath}.gz`, await compressGzip(content, { level: constants.Z_BEST_COMPRESSION }));
}

const buildDirectories = process.argv.slice(2);
if (buildDirectories.length === 0) throw new Error('Usage: precompress.ts BUILD_DIRECTORY...');

for (const directory of buildDirectories) {
  const entryNames = await readdir(directory, { recursive: true });
  const fileNames = entryNames.filter((name) => COMPRESSIBLE_FILE_PATTERN.test(name));
  await Promise.all(fileNames.map((name) => precompressFile(path.join(directory, name))));
  console.log(`Precompressed ${fileNames.length} files in ${directory}`);
}
