import { AppRuntimeContext, createAppRuntime } from '@/lib/app-runtime';
import { cleanup } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import path from 'node:path';
import { createTestDevice, type TestDevice } from './test-device';
import { advanceTime } from './user-actions';

const ROUTES_DIRECTORY = path.join(__dirname, '../app');

interface RenderAppOptions {
  /** Defaults to a fresh install. */
  device?: TestDevice;
  initialUrl?: string;
  /** The device's local time at launch. Timers are fake; `advanceTime` moves them. */
  localTime?: string;
}

/** Launches the app on its real routes. A running app is closed first. */
export async function renderApp({
  device = createTestDevice(),
  initialUrl = '/',
  localTime = '2027-03-01T12:00:00',
}: RenderAppOptions = {}): Promise<void> {
  await cleanup();
  device.terminateProcess();
  jest.useFakeTimers({ now: new Date(localTime) });
  const runtime = await createAppRuntime(device.services);
  await renderRouter(ROUTES_DIRECTORY, {
    initialUrl,
    wrapper: ({ children }) => <AppRuntimeContext value={runtime}>{children}</AppRuntimeContext>,
  });
  await advanceTime(0);
}
