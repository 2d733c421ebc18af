import { expect, test } from 'vitest';
import { isTrustedOrigin } from './origin';

test.each([
  [undefined, 'https://example.com', true],
  ['https://example.com', 'https://example.com/', true],
  ['http://example.com', 'https://example.com', false],
  ['https://other.example.com', 'https://example.com', false],
  ['https://localhost', 'https://example.com', false],
  ['null', 'https://example.com', false],
  ['http://127.0.0.1:3000', 'http://localhost:3000', true],
  ['http://localhost:3000', 'http://127.0.0.1:3000', true],
  ['http://localhost:4000', 'http://localhost:3000', false],
])('the origin %s with PUBLIC_URL %s is trusted: %s', (origin, publicUrl, expected) => {
  expect(isTrustedOrigin(origin, new URL(publicUrl))).toBe(expected);
});
