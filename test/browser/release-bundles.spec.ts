import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { TEST_LOGINS } from '@berthbook/dev/seed/test-logins';
import { expect, test } from '@playwright/test';

const BUNDLE_DIRECTORIES = ['mobile/dist', 'mobile/dist-native', 'portal/dist'];
const STAND_IN_MARKERS = [
  'createMemoryBackend',
  'needs the real server',
  'getDevServerUrl',
  '/dev/pushes/',
  'simulated push',
];

async function readBundleText(directory) {
  const entries = await readdir(fileURLToPath(new URL(`../../${directory}`, import.meta.url)), {
    recursive: true,
    withFileTypes: true,
  });
  const bundles = entries.filter(({ name }) => /\.(js|hbc|html)$/.test(name));
  const contents = await Promise.all(
    bundles.map(({ parentPath, name }) => readFile(path.join(parentPath, name), 'latin1')),
  );
  return contents.join('\n');
}

for (const directory of BUNDLE_DIRECTORIES) {
  test(`${directory} holds no stand-in and no test login`, async () => {
    const bundleText = await readBundleText(directory);
    const forbiddenTexts = [
      ...STAND_IN_MARKERS,
      ...TEST_LOGINS.flatMap(({ email, password }) => [email, password]),
    ];
    expect(bundleText.includes('/auth/login'), 'the bundle is searchable').toBe(true);
    expect(forbiddenTexts.filter((text) => bundleText.includes(text))).toEqual([]);
  });
}
