import type {NotifyChannel} from '../protocol/gatt';
import type {LightTransport} from '../types';
import {createDisconnectedError} from './lightClient';
import {type LightSession, createLightSession} from './lightSession';
import {createLinkOpener} from './openLink';
import type {SightingRegistry} from './sightingRegistry';

/** Guarantees that at most one light is connected at a time. */
export interface SessionManager {
  /** Closes the current session and returns a new one that is not yet open. */
  createSession(
    lightId: string,
    monitoredChannels: readonly NotifyChannel[],
  ): LightSession;
  /** Throws `disconnected` unless the current session belongs to `lightId`. */
  getSession(lightId: string): LightSession;
  closeSession(): void;
}

export function createSessionManager(
  transport: LightTransport,
  sightings: SightingRegistry,
): SessionManager {
  let currentSession: LightSession | null = null;
  return {
    createSession: (lightId, monitoredChannels) => {
      const openLink = createLinkOpener(
        transport,
        sightings,
        monitoredChannels,
      );
      currentSession?.close();
      currentSession = createLightSession(lightId, openLink);
      return currentSession;
    },
    getSession: lightId => {
      if (currentSession?.lightId !== lightId) {
        throw createDisconnectedError(lightId);
      }
      return currentSession;
    },
    closeSession: () => currentSession?.close(),
  };
}
