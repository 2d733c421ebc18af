import { networkInterfaces } from 'node:os';
import { formatJoinCode } from '@berthbook/domain/rules/join-code';
import type { Company } from '@berthbook/domain/schemas/company';
import type { Settings } from '@berthbook/server/settings';
import { TEST_LOGINS } from '../seed/test-logins';

function listLanAddresses(host: string): string[] {
  return Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address)
    .filter((address) => host === '0.0.0.0' || host === address);
}

export function formatStartupMessage({ PUBLIC_URL, HOST, PORT }: Settings, companies: Company[]): string {
  return [
    '\nBerthbook is running. Press Ctrl-C to stop.\n',
    `  App    ${PUBLIC_URL}`,
    `  Portal ${PUBLIC_URL}/company`,
    `  API    ${PUBLIC_URL}/api/openapi.json`,
    ...listLanAddresses(HOST).map((address) => `  Phone  http://${address}:${PORT}`),
    '\nTest logins',
    ...TEST_LOGINS.map(({ label, email, password }) => `  ${label}: ${email} / ${password}`),
    '\nJoin codes',
    ...companies.map(({ name, joinCode }) => `  ${name}: ${formatJoinCode(joinCode)}`),
    '',
  ].join('\n');
}
