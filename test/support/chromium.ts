import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const CHROMIUM_ARGUMENTS = [
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  // A synthetic camera. A test still has to call `context.grantPermissions(['camera'])`.
  '--use-fake-device-for-media-stream',
];

export function getChromiumLaunchOptions(): LaunchOptions {
  const executablePath = process.env.CHROMIUM_PATH || which.sync('chromium', { nothrow: true });
  if (!executablePath)
    throw new Error('chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  return { executablePath, args: CHROMIUM_ARGUMENTS };
}
