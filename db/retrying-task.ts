const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 60_000;

interface RetryingTaskOptions {
  task: () => Promise<void>;
  /** Aborting cancels the scheduled retry and prevents further runs. */
  signal: AbortSignal;
  onError: (error: unknown) => void;
}

/**
 * Returns a function that runs `task`, one run at a time, and retries a failure with exponential
 * backoff. Calls during a run coalesce into one further run. It resolves to whether the last run
 * succeeded, and never rejects.
 */
export function createRetryingTask({ task, signal, onError }: RetryingTaskOptions) {
  let activeRun: Promise<boolean> | undefined;
  let isRequested = false;
  let failureCount = 0;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  signal.addEventListener("abort", () => clearTimeout(retryTimer));

  function scheduleRetry(): void {
    const delayMs = Math.min(MAX_DELAY_MS, INITIAL_DELAY_MS * 2 ** (failureCount - 1));
    // Jitter keeps phones from retrying together after an outage.
    retryTimer = setTimeout(requestRun, delayMs * (0.5 + Math.random() / 2));
  }

  async function runWhileRequested(): Promise<boolean> {
    do {
      isRequested = false;
      try {
        await task();
        failureCount = 0;
      } catch (error) {
        failureCount += 1;
        if (!signal.aborted) onError(error);
      }
    } while (isRequested && !signal.aborted);
    activeRun = undefined;
    if (failureCount > 0 && !signal.aborted) scheduleRetry();
    return failureCount === 0;
  }

  function requestRun(): Promise<boolean> {
    if (signal.aborted) return Promise.resolve(false);
    clearTimeout(retryTimer);
    isRequested = true;
    activeRun ??= runWhileRequested();
    return activeRun;
  }

  return requestRun;
}
