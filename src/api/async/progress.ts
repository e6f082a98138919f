import type {Progress, ProgressListener} from '../types';

const MIN_REPORT_INTERVAL_MS = 125;
const MIN_ESTIMATE_FRACTION = 0.03;

/** Passes on at most eight reports a second, and uses no timer. */
export function throttleProgress(listener: ProgressListener): ProgressListener {
  let reportedAt = -Infinity;
  return progress => {
    if (Math.abs(Date.now() - reportedAt) >= MIN_REPORT_INTERVAL_MS) {
      reportedAt = Date.now();
      listener(progress);
    }
  };
}

/** Returns null until enough has been transferred for a stable estimate. */
export function estimateRemainingSec(
  {completedBytes, totalBytes}: Progress,
  elapsedMs: number,
): number | null {
  const fraction = completedBytes / totalBytes;
  return fraction < MIN_ESTIMATE_FRACTION
    ? null
    : Math.ceil((elapsedMs / fraction - elapsedMs) / 1000);
}
