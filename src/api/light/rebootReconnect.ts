import {waitForDelay} from '../async/abort';
import {runWithDeadline} from '../async/deadline';
import {ignoreError} from '../errors';
import type {Link, OpenLink} from './openLink';

const LINK_DROP_TIMEOUT_MS = 10_000;
const REBOOT_TIMEOUT_MS = 60_000;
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

  return runWithDeadline(
    {
      operation: `reconnect ${info.id} after reboot`,
      timeoutMs: REBOOT_TIMEOUT_MS,
      timeoutCode: 'connectTimeout',
      signal: sessionSignal,
    },
    async signal => {
      while (true) {
        try {
          return await openLink(info.id, {signal, isAfterReboot: true});
        } catch {
          // Rejects once `signal` has aborted, which ends the loop.
          await waitForDelay(RETRY_DELAY_MS, signal);
        }
      }
    },
  );
}
