import {waitForDelay} from '../async/abort';
import {ignoreError} from '../errors';
import type {Link, OpenLink} from './openLink';

const LINK_DROP_TIMEOUT_MS = 10_000;
const REBOOT_TIMEOUT_SEC = 60;
const RETRY_DELAY_MS = 1000;

/** Waits for the rebooting light to drop `link`, then connects to it again. */
export async function reconnectAfterReboot(
  {client, info}: Link,
  openLink: OpenLink,
  sessionSignal: AbortSignal,
): Promise<Link> {
  await waitForDelay(LINK_DROP_TIMEOUT_MS, client.closedSignal).catch(
    ignoreError,
  );
  client.close();

  // Counting ticks excludes time in the background, where no scan can run.
  const deadline = new AbortController();
  let elapsedSec = 0;
  const timer = setInterval(() => {
    elapsedSec += 1;
    if (elapsedSec === REBOOT_TIMEOUT_SEC) {
      deadline.abort();
    }
  }, 1000);
  const signal = AbortSignal.any([sessionSignal, deadline.signal]);

  try {
    while (true) {
      try {
        return await openLink(info.id, {signal, isAfterReboot: true});
      } catch {
        // Rejects once `signal` has aborted, which ends the loop.
        await waitForDelay(RETRY_DELAY_MS, signal);
      }
    }
  } finally {
    clearInterval(timer);
  }
}
