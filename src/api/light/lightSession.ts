import {
  assertNotAborted,
  waitForDelay,
  waitForEvent,
  watchAbort,
} from '../async/abort';
import {createEmitter} from '../async/emitter';
import {AppError} from '../errors';
import {type Command, RefusalError} from '../protocol/command';
import type {Unsubscribe} from '../types';
import {type LightClient, createDisconnectedError} from './lightClient';
import type {Link, OpenLink} from './openLink';
import {reconnectAfterReboot} from './rebootReconnect';

export const RECONNECT_ATTEMPT_COUNT = 3;
const RECONNECT_DELAY_MS = 2000;

export type SessionState =
  | {status: 'connecting'}
  | {status: 'connected'; link: Link}
  | {status: 'reconnecting'; attempt: number}
  | {status: 'rebooting'}
  | {status: 'closed'; reason: 'requested' | 'connectFailed' | 'linkLost'};

/** The connection to one light, from the first attempt across reconnects. */
export interface LightSession {
  readonly lightId: string;
  /** Makes the first attempt. A failure closes the session. */
  open(): Promise<Link>;
  close(): void;
  /** Waits for a running reconnect. Rejects with `disconnected` once closed. */
  waitForClient(): Promise<LightClient>;
  /** Sends a command that reboots the light. The drop is not a link loss. */
  rebootLight(command: Command): Promise<Link>;
  watchState(listener: (state: SessionState) => void): Unsubscribe;
}

export function createLightSession(
  lightId: string,
  openLink: OpenLink,
): LightSession {
  const stateEmitter = createEmitter<SessionState>();
  const closedController = new AbortController();
  const {signal} = closedController;
  let state: SessionState = {status: 'connecting'};

  function setState(nextState: SessionState): void {
    if (state.status === 'closed') {
      return;
    }
    state = nextState;
    if (nextState.status === 'closed') {
      closedController.abort();
    }
    stateEmitter.emit(nextState);
  }

  function adoptLink(link: Link): Link {
    watchAbort(signal, link.client.close);
    assertNotAborted(signal);
    setState({status: 'connected', link});
    watchAbort(link.client.closedSignal, () => {
      if (state.status === 'connected') {
        void restoreLink();
      }
    });
    return link;
  }

  async function restoreLink(attempt = 1): Promise<void> {
    setState({status: 'reconnecting', attempt});
    try {
      await waitForDelay(RECONNECT_DELAY_MS, signal);
      adoptLink(await openLink(lightId, {signal}));
    } catch {
      if (attempt < RECONNECT_ATTEMPT_COUNT && !signal.aborted) {
        await restoreLink(attempt + 1);
      } else {
        setState({status: 'closed', reason: 'linkLost'});
      }
    }
  }

  async function rebootLight(command: Command): Promise<Link> {
    if (state.status !== 'connected') {
      throw createDisconnectedError(lightId);
    }
    const {link} = state;
    setState({status: 'rebooting'});
    try {
      await link.client.sendCommand(command);
    } catch (error) {
      // Any other failure can mean that the reboot swallowed the reply.
      if (error instanceof RefusalError) {
        adoptLink(link);
        throw error;
      }
    }
    try {
      return adoptLink(await reconnectAfterReboot(link, openLink, signal));
    } catch (cause) {
      setState({status: 'closed', reason: 'linkLost'});
      throw new AppError(
        'updateNotConfirmed',
        `No link after reboot: lightId=${lightId}`,
        {cause},
      );
    }
  }

  async function waitForClient(): Promise<LightClient> {
    if (state.status === 'connected') {
      return state.link.client;
    }
    try {
      return await waitForEvent<LightClient>(
        resolve =>
          stateEmitter.subscribe(nextState => {
            if (nextState.status === 'connected') {
              resolve(nextState.link.client);
            }
          }),
        signal,
      );
    } catch {
      throw createDisconnectedError(lightId);
    }
  }

  return {
    lightId,
    open: async () => {
      try {
        return adoptLink(await openLink(lightId, {signal}));
      } catch (error) {
        setState({status: 'closed', reason: 'connectFailed'});
        throw error;
      }
    },
    close: () => setState({status: 'closed', reason: 'requested'}),
    waitForClient,
    rebootLight,
    watchState: stateEmitter.subscribe,
  };
}
