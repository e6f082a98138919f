import {
  assertNotAborted,
  waitForDelay,
  waitForEvent,
  watchAbort,
} from '../async/abort';
import {createEmitter} from '../async/emitter';
import type {Unsubscribe} from '../types';
import {type LightClient, createDisconnectedError} from './lightClient';
import type {Link, OpenLink} from './openLink';

export const RECONNECT_ATTEMPT_COUNT = 3;
const RECONNECT_DELAY_MS = 2000;

export type SessionState =
  | {status: 'connecting'}
  | {status: 'connected'; link: Link}
  | {status: 'reconnecting'; attempt: number}
  | {status: 'closed'; reason: 'requested' | 'connectFailed' | 'linkLost'};

/** The connection to one light, from the first attempt across reconnects. */
export interface LightSession {
  readonly lightId: string;
  /** Makes the first attempt. A failure closes the session. */
  open(): Promise<Link>;
  close(): void;
  /** Waits for a running reconnect. Rejects with `disconnected` once closed. */
  waitForClient(): Promise<LightClient>;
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
      adoptLink(await openLink(lightId, {signal, refreshGatt: false}));
    } catch {
      if (attempt < RECONNECT_ATTEMPT_COUNT && !signal.aborted) {
        await restoreLink(attempt + 1);
      } else {
        setState({status: 'closed', reason: 'linkLost'});
      }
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
        return adoptLink(await openLink(lightId, {signal, refreshGatt: false}));
      } catch (error) {
        setState({status: 'closed', reason: 'connectFailed'});
        throw error;
      }
    },
    close: () => setState({status: 'closed', reason: 'requested'}),
    waitForClient,
    watchState: stateEmitter.subscribe,
  };
}
