import type {LightSession, SessionState} from '@api/light/lightSession';
import type {Link} from '@api/light/openLink';
import {IDENTIFY} from '@api/protocol/deviceCommands';
import {NOTIFY_CHANNELS, type NotifyChannel} from '@api/protocol/gatt';
import type {Telemetry} from '@domain/light';

import {removeLightValues} from '../lightQueries';
import {selectLightName} from '../selectors';
import type {SliceContext} from '../types';

export interface Connection {
  lightId: string;
  status: Exclude<SessionState['status'], 'connecting' | 'closed'>;
  /** Counts from 1 while `status` is `reconnecting`. */
  reconnectAttempt: number;
}

export interface ConnectionSlice {
  /** The light that the user has opened; null until its first link is up. */
  connection: Connection | null;
  telemetry: (Telemetry & {receivedAt: number}) | null;
  /** Closes any other session. The light's cached values end with this one. */
  createSession(
    lightId: string,
    monitoredChannels: readonly NotifyChannel[],
  ): LightSession;
  connectLight(lightId: string): Promise<void>;
  /** Also cancels a transfer or a pending `connectLight`. */
  disconnectLight(): void;
  blinkLight(lightId: string): Promise<void>;
}

export function createConnectionSlice({
  set,
  get,
  sessions,
  queryClient,
  services: {haptics},
}: SliceContext): ConnectionSlice {
  function handleLinkOpened({client, info}: Link): void {
    void get().loadLight(info);
    set({
      connection: {lightId: info.id, status: 'connected', reconnectAttempt: 0},
    });
    client.watchTelemetry(telemetry =>
      set({telemetry: {...telemetry, receivedAt: Date.now()}}),
    );
  }

  function handleSessionState(lightId: string, state: SessionState): void {
    switch (state.status) {
      case 'connected':
        handleLinkOpened(state.link);
        break;
      case 'reconnecting':
        set({
          connection: {
            lightId,
            status: state.status,
            reconnectAttempt: state.attempt,
          },
        });
        break;
      case 'rebooting':
        set({connection: {lightId, status: 'rebooting', reconnectAttempt: 0}});
        break;
      case 'closed':
        set({connection: null, telemetry: null});
        if (state.reason === 'linkLost') {
          haptics.playFeedback('error');
          get().showSnackbar({
            textKey: 'connection.lost',
            values: {name: selectLightName(get(), lightId)},
          });
        }
        break;
    }
  }

  return {
    connection: null,
    telemetry: null,
    createSession: (lightId, monitoredChannels) => {
      get().disconnectLight();
      // A read that outlived the previous session has cached its error.
      removeLightValues(queryClient, lightId);
      const session = sessions.createSession(lightId, monitoredChannels);
      session.watchState(({status}) => {
        if (status === 'closed') {
          removeLightValues(queryClient, lightId);
        }
      });
      return session;
    },
    connectLight: async lightId => {
      get().pauseSetupRun();
      get().hideResultSnackbar();
      const session = get().createSession(lightId, NOTIFY_CHANNELS);
      session.watchState(state => handleSessionState(lightId, state));
      await session.open();
    },
    disconnectLight: () => {
      get().cancelTransfer();
      sessions.closeSession();
    },
    blinkLight: async lightId => {
      const client = await sessions.getSession(lightId).waitForClient();
      await client.sendCommand(IDENTIFY);
    },
  };
}
