const INITIAL_DELAY_MS = 2000;
const MAX_DELAY_MS = 120_000;

export interface RetryLoop {
  /** Starts a pass now, or right after the one that is running. */
  requestPass: () => void;
}

/** Runs one pass at a time, and repeats with exponential backoff while `runPass` rejects or resolves to false. */
export function createRetryLoop(runPass: () => Promise<boolean>, signal: AbortSignal): RetryLoop {
  let isRunning = false;
  let isRequested = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  async function runRequestedPasses(): Promise<void> {
    isRunning = true;
    while (isRequested && !signal.aborted) {
      isRequested = false;
      const isComplete = await runPass().catch(() => false);
      failureCount = isComplete ? 0 : failureCount + 1;
    }
    isRunning = false;
    if (failureCount > 0 && !signal.aborted) {
      retryTimer = setTimeout(
        requestPass,
        Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** (failureCount - 1)),
      );
    }
  }

  function requestPass(): void {
    clearTimeout(retryTimer);
    isRequested = true;
    if (!isRunning) void runRequestedPasses();
  }

  signal.addEventListener('abort', () => clearTimeout(retryTimer));
  return { requestPass };
}
