import type { IncomingMessage } from 'node:http';
import type { Context } from 'hono';
import proxyAddress from 'proxy-addr';

export type AddressResolver = (request: IncomingMessage) => string;

/** Reads `X-Forwarded-For` from the right, and only as far as the hops are in `trustedProxies`. */
export function createAddressResolver(trustedProxies: string[] = []): AddressResolver {
  const isTrustedProxy = proxyAddress.compile(trustedProxies);
  // A closed socket has no address.
  return (request) => proxyAddress(request, isTrustedProxy) || 'unknown';
}

export function getClientAddress(c: Context): string {
  const resolveAddress: AddressResolver = c.get('resolveAddress');
  return resolveAddress(c.env.incoming);
}
