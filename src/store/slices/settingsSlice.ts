import {
  AppError,
  type ErrorCode,
  getErrorCode,
  hasErrorCode,
} from '@api/errors';
import type {LightSession} from '@api/light/lightSession';
import {writeClock, writeSetting} from '@api/light/verifiedWrite';
import type {LightInfo} from '@domain/light';
import {
  SETTING_GROUPS,
  type SettingGroup,
  type SettingGroups,
  hasClockSegment,
  mergeSettingGroups,
} from '@domain/settings';

import {
  buildLightQuery,
  getSettingGroups,
  setLightValue,
} from '../lightQueries';
import type {SliceContext} from '../types';

export interface ApplyResult {
  /** The groups whose read-back matched. */
  writtenGroups: SettingGroup[];
  /** Null on success. */
  errorCode: ErrorCode | null;
  /** What the light reported for the group that it did not accept. */
  mismatch?: {group: SettingGroup; actualValue: SettingGroups[SettingGroup]};
}

export interface SettingsSlice {
  /** Saves a light that has just connected, and reads its settings and clock. */
  loadLight(info: LightInfo): Promise<void>;
  /** Reads all groups. A failed read is recorded in that group's query. */
  readSettings(lightId: string): Promise<Partial<SettingGroups>>;
  /**
   * The one path by which settings reach a light: writes, reads back and
   * compares each of `groups` that `target` has, and stops at the first failure.
   * Also sets the clock if `target` has a clock segment. Never rejects.
   */
  writeSettings(
    session: LightSession,
    target: Partial<SettingGroups>,
    groups: readonly SettingGroup[],
  ): Promise<ApplyResult>;
  /** `writeSettings` for the light that the user has opened, never a run's light. */
  applySettings(
    lightId: string,
    target: Partial<SettingGroups>,
    groups?: readonly SettingGroup[],
  ): Promise<ApplyResult>;
  setLightClock(lightId: string): Promise<void>;
}

export function createSettingsSlice({
  get,
  sessions,
  queryClient,
}: SliceContext): SettingsSlice {
  async function setClock(session: LightSession): Promise<void> {
    const {isAccepted, actualValue} = await writeClock(session);
    setLightValue(queryClient, session.lightId, 'clockDriftSec', actualValue);
    if (!isAccepted) {
      throw new AppError(
        'clockNotSet',
        `Clock read-back mismatch: driftSec=${actualValue}`,
      );
    }
  }

  async function setClockIfSupported(session: LightSession): Promise<void> {
    try {
      await setClock(session);
    } catch (error) {
      if (!hasErrorCode(error, 'commandUnsupported')) {
        throw error;
      }
      setLightValue(queryClient, session.lightId, 'clockDriftSec', null);
    }
  }

  return {
    loadLight: async info => {
      setLightValue(queryClient, info.id, 'info', info);
      get().recordConnection(info);
      await Promise.allSettled([
        get()
          .readSettings(info.id)
          .then(() => get().reconcileUpdateJob(info)),
        queryClient.query(buildLightQuery(sessions, info.id, 'clockDriftSec')),
      ]);
    },
    readSettings: async lightId => {
      await Promise.allSettled(
        SETTING_GROUPS.map(group =>
          queryClient.query(buildLightQuery(sessions, lightId, group)),
        ),
      );
      const groups = getSettingGroups(queryClient, lightId);
      // A partial read shows that the earlier snapshot cannot be confirmed.
      if (Object.values(groups).some(Boolean) && !mergeSettingGroups(groups)) {
        get().invalidateSettings(lightId);
      }
      get().recordSettings(lightId, groups);
      return groups;
    },
    applySettings: async (lightId, target, groups = SETTING_GROUPS) =>
      get().connection?.lightId === lightId
        ? get().writeSettings(sessions.getSession(lightId), target, groups)
        : {writtenGroups: [], errorCode: 'disconnected'},
    writeSettings: async (session, target, groups) => {
      const {lightId} = session;
      const writtenGroups: SettingGroup[] = [];
      // Captured after each read-back, because a lost link clears the cache.
      let reportedGroups: Partial<SettingGroups> = {};
      try {
        for (const group of groups) {
          const value = target[group];
          if (!value) {
            continue;
          }
          // Until the read-back, the light may hold the old or the new value.
          reportedGroups = {};
          get().invalidateSettings(lightId);
          const {isAccepted, actualValue} = await writeSetting(
            session,
            group,
            value,
          );
          setLightValue(queryClient, lightId, group, actualValue);
          reportedGroups = getSettingGroups(queryClient, lightId);
          if (!isAccepted) {
            return {
              writtenGroups,
              errorCode: 'settingsNotAccepted',
              mismatch: {group, actualValue},
            };
          }
          writtenGroups.push(group);
        }
        if (target.profile && hasClockSegment(target.profile)) {
          await setClockIfSupported(session);
        }
        return {writtenGroups, errorCode: null};
      } catch (error) {
        return {writtenGroups, errorCode: getErrorCode(error)};
      } finally {
        get().recordSettings(lightId, reportedGroups);
      }
    },
    setLightClock: async lightId => setClock(sessions.getSession(lightId)),
  };
}
