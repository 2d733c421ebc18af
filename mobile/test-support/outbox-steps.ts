import type { DeviceStorage } from '@/services/device-storage/device-storage';
import { createOfflineError } from '@berthbook/client/api-error';
import type { SeafarerApi } from '@berthbook/client/seafarer/seafarer-api';
import { setImmediate } from 'node:timers/promises';
import { createApiError } from '../../dev/stand-ins/memory-backend/api-errors';

export const FAULTS = ['lost-connection', 'server-error', 'storage-full'] as const;
/** A step ignores a fault of the other kind. The HTTP client reports a log-in page as `lost-connection`. */
export type Fault = (typeof FAULTS)[number];

export type WaitForStep = () => Promise<Fault | null>;

/** Suspends storage and network calls, so that a test chooses their order and their outcome. */
export interface StepQueue {
  waitForStep: WaitForStep;
  hasSteps: () => boolean;
  /** Resumes one suspended call, and resolves once all code is suspended again. */
  runStep: (index?: number, fault?: Fault | null) => Promise<void>;
}

const ALLOCATING_METHODS = ['writeValue', 'writeFile', 'copyFile'];

export function flushPromises(): Promise<void> {
  return setImmediate();
}

export function createStepQueue(): StepQueue {
  const resolvers: ((fault: Fault | null) => void)[] = [];
  return {
    waitForStep: () => new Promise((resolve) => resolvers.push(resolve)),
    hasSteps: () => resolvers.length > 0,
    async runStep(index = 0, fault = null) {
      if (resolvers.length === 0) return;
      const [resolve] = resolvers.splice(index % resolvers.length, 1);
      resolve(fault);
      await flushPromises();
    },
  };
}

function interceptMethods<Target extends object>(
  target: Target,
  intercept: (invoke: () => Promise<unknown>, name: string, parameters: unknown[]) => Promise<unknown>,
): Target {
  const entries = Object.entries(target).map(([name, method]) => [
    name,
    (...parameters: unknown[]) => intercept(() => method(...parameters), name, parameters),
  ]);
  return Object.fromEntries(entries) as Target;
}

export function createSteppedStorage(storage: DeviceStorage, waitForStep: WaitForStep): DeviceStorage {
  async function runCall(invoke: () => Promise<unknown>, name: string): Promise<unknown> {
    const fault = await waitForStep();
    if (fault === 'storage-full' && ALLOCATING_METHODS.includes(name)) throw new Error(`ENOSPC in ${name}.`);
    return invoke();
  }

  return {
    openArea(name, options) {
      const { values, files } = storage.openArea(name, options);
      return { values: interceptMethods(values, runCall), files: interceptMethods(files, runCall) };
    },
  };
}

function throwNetworkFault(fault: Fault | null): void {
  if (fault === 'lost-connection') throw createOfflineError();
  if (fault === 'server-error') throw createApiError(503, 'internal_error');
}

/** A request and its response are separate steps, so a fault can occur after the server has acted. */
export function createSteppedApi(
  api: SeafarerApi,
  options: { waitForRequest: WaitForStep; waitForResponse: WaitForStep; signal: AbortSignal },
): SeafarerApi {
  return interceptMethods(api, async (invoke, _name, parameters) => {
    function assertNotAborted(): void {
      const transferOptions = parameters.at(-1) as { signal?: AbortSignal } | undefined;
      if (options.signal.aborted || transferOptions?.signal?.aborted) throw createOfflineError();
    }

    assertNotAborted();
    throwNetworkFault(await options.waitForRequest());
    const response = invoke();
    await Promise.allSettled([response]);
    throwNetworkFault(await options.waitForResponse());
    // A 401 aborts `options.signal`, and must still reach the caller as a 401.
    const result = await response;
    assertNotAborted();
    return result;
  });
}
