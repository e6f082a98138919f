import {createDisconnectedError} from './lightClient';
import {type LightSession, createLightSession} from './lightSession';
import type {OpenLink} from './openLink';

/** Guarantees that at most one light is connected at a time. */
export interface SessionManager {
  /** Closes the current session and returns a new one that is not yet open. */
  createSession(lightId: string): LightSession;
  /** Throws `disconnected` unless the current session belongs to `lightId`. */
  getSession(lightId: string): LightSession;
  closeSession(): void;
}

export function createSessionManager(openLink: OpenLink): SessionManager {
  let currentSession: LightSession | null = null;
  return {
    createSession: lightId => {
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
