import { expect, test } from 'vitest';
import { createAddressResolver } from './client-address';

test.each([
  ['ignores the header without a trusted proxy', undefined, '127.0.0.1', '203.0.113.1', '127.0.0.1'],
  ['ignores the header of an untrusted peer', ['10.0.0.1'], '10.0.0.2', '203.0.113.1', '10.0.0.2'],
  ['reads the header of a trusted proxy', ['10.0.0.1'], '10.0.0.1', '203.0.113.1', '203.0.113.1'],
  ['ignores a client-supplied entry', ['10.0.0.1'], '10.0.0.1', '203.0.113.9, 203.0.113.1', '203.0.113.1'],
  ['skips every trusted hop', ['10.0.0.0/8'], '10.0.0.1', '203.0.113.1, 10.0.0.2', '203.0.113.1'],
  ['matches an IPv4-mapped peer', ['10.0.0.1'], '::ffff:10.0.0.1', '203.0.113.1', '203.0.113.1'],
  ['tolerates a closed socket', ['10.0.0.1'], undefined, '203.0.113.1', 'unknown'],
])('%s', (_description, trustedProxies, remoteAddress, forwardedFor, expectedAddress) => {
  const request = { socket: { remoteAddress }, headers: { 'x-forwarded-for': forwardedFor } };
  expect(createAddressResolver(trustedProxies)(request)).toBe(expectedAddress);
});
