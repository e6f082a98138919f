import type {ProgressListener} from '../types';

const MIN_REPORT_INTERVAL_MS = 125;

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
