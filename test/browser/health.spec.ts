import { expect, test } from '../support/fixtures';

test('the production server passes its health check', async ({ page }) => {
  const response = await page.goto('/api/health');
  expect(response.status()).toBe(200);
});

test('the production server passes its health check after a restart', async ({ page, server }) => {
  await server.restart();
  const response = await page.goto('/api/health');
  expect(response.status()).toBe(200);
});
