// Android refuses a sixth scan start within 30 s. The extra second is a margin.
const MAX_START_COUNT = 5;
export const SCAN_START_WINDOW_MS = 31_000;

interface ScanStartBudget {
  recordStart(): void;
  /** Returns the time until the next start is allowed; 0 if it is allowed now. */
  getStartDelayMs(): number;
}

export function createScanStartBudget(): ScanStartBudget {
  let startTimes: number[] = [];
  return {
    recordStart: () => {
      startTimes = [...startTimes, Date.now()].slice(-MAX_START_COUNT);
    },
    getStartDelayMs: () => {
      const oldestStartTime = startTimes.at(-MAX_START_COUNT) ?? -Infinity;
      // The absolute value bounds the delay when the phone's clock is set back.
      const elapsedMs = Math.abs(Date.now() - oldestStartTime);
      return Math.max(0, SCAN_START_WINDOW_MS - elapsedMs);
    },
  };
}
