import type {Light, LightInfo, LightLabels} from '@domain/light';
import {type SettingGroups, mergeSettingGroups} from '@domain/settings';
import {addToHistory} from '@domain/settingsHistory';

import type {SliceContext} from '../types';

export interface SavedLightsSlice {
  /** Creates the entry on a light's first connection. */
  recordConnection(info: LightInfo): void;
  /** Stores a snapshot, unless a group is missing from `groups`. */
  recordSettings(lightId: string, groups: Partial<SettingGroups>): void;
  /** Drops a snapshot that may no longer be true. The history is kept. */
  invalidateSettings(lightId: string): void;
  renameLight(lightId: string, labels: LightLabels): void;
  /** Disconnects the light if it is connected. */
  deleteLight(lightId: string): void;
}

export function createSavedLightsSlice({
  set,
  get,
}: SliceContext): SavedLightsSlice {
  function updateLight(lightId: string, changes: Partial<Light>): void {
    set(state => {
      const light = state.savedLights[lightId];
      if (light) {
        Object.assign(light, changes);
      }
    });
  }

  return {
    recordConnection: ({id, model, serial, firmwareVersion}) => {
      const previous = get().savedLights[id];
      set(state => {
        state.savedLights[id] = {
          nickname: '',
          site: '',
          lastKnownSettings: null,
          ...previous,
          id,
          model,
          serial,
          firmwareVersion,
          lastConnectedAt: new Date().toISOString(),
        };
      });
    },
    recordSettings: (lightId, groups) => {
      const settings = mergeSettingGroups(groups);
      if (!settings) {
        return;
      }
      const snapshot = {...settings, readAt: new Date().toISOString()};
      const history = get().settingsHistories[lightId] ?? [];
      set(state => {
        const light = state.savedLights[lightId];
        if (light) {
          light.lastKnownSettings = snapshot;
          state.settingsHistories[lightId] = addToHistory(history, snapshot);
        }
      });
    },
    invalidateSettings: lightId =>
      updateLight(lightId, {lastKnownSettings: null}),
    renameLight: updateLight,
    deleteLight: lightId => {
      if (get().connection?.lightId === lightId) {
        get().disconnectLight();
      }
      set(state => {
        delete state.savedLights[lightId];
        delete state.drafts[lightId];
        delete state.settingsHistories[lightId];
        delete state.updateJobs[lightId];
      });
    },
  };
}
