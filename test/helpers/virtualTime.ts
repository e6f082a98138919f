const MAX_WAIT_MS = 60 * 60_000;

export function advanceTime(durationMs: number) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

/** Runs timers one by one until `isDone` returns true. */
export async function waitUntil(isDone: () => unknown) {
  const deadline = Date.now() + MAX_WAIT_MS;
  await advanceTime(0);
  while (!isDone()) {
    if (jest.getTimerCount() === 0 || Date.now() > deadline) {
      throw new Error(`Condition never became true: isDone=${isDone}`);
    }
    await jest.advanceTimersToNextTimerAsync();
  }
}

/** Runs timers until `promise` settles, and returns it. */
export async function runToCompletion<T>(promise: Promise<T>) {
  let isSettled = false;
  Promise.allSettled([promise]).then(() => {
    isSettled = true;
  });
  await waitUntil(() => isSettled);
  return promise;
}
