import { fileURLToPath } from 'node:url';
import { ESLint } from 'eslint';
import tseslint from 'typescript-eslint';
import { expect, it } from 'vitest';

const eslint = new ESLint({
  cwd: fileURLToPath(new URL('..', import.meta.url)),
  overrideConfig: tseslint.configs.disableTypeChecked,
  ruleFilter: ({ ruleId }) => ['import/no-restricted-paths', 'import/no-unresolved'].includes(ruleId),
});

async function listViolatedRules(filePath, specifier) {
  const [{ messages }] = await eslint.lintText(`import '${specifier}';`, { filePath });
  return messages.map(({ ruleId }) => ruleId);
}

it.each([
  ['mobile/lib/example.ts', '@berthbook/dev/seed/test-logins'],
  ['mobile/lib/example.ts', '@berthbook/server/settings'],
  ['mobile/store/example.ts', '@/app/_layout'],
  ['domain/src/example.ts', '@berthbook/client/http-client'],
  ['server/src/example.ts', '../test-support/test-database'],
  ['server/src/db/example.ts', '../adapters/storage/disk-storage'],
])('%s may not import %s', async (filePath, specifier) => {
  expect(await listViolatedRules(filePath, specifier)).toEqual(['import/no-restricted-paths']);
});

it.each([
  ['mobile/lib/example.ts', '@berthbook/client/http-client'],
  ['mobile/lib/example.test.ts', '@berthbook/dev/seed/test-logins'],
])('%s may import %s', async (filePath, specifier) => {
  expect(await listViolatedRules(filePath, specifier)).toEqual([]);
});
