import type {QueryClient} from '@tanstack/react-query';

import {hasErrorCode} from '@api/errors';
import type {LightSession} from '@api/light/lightSession';
import {readClockDriftSec, readValue} from '@api/light/readValue';
import type {SessionManager} from '@api/light/sessionManager';
import {GET_INFO} from '@api/protocol/deviceCommands';
import {
  GET_FACTORY_THRESHOLDS,
  buildGetSettingCommand,
} from '@api/protocol/settingCommands';
import type {LightInfo} from '@domain/light';
import type {AmbientSettings, SettingGroups} from '@domain/settings';

/** What a connected light reports on request. */
export interface LightValues extends SettingGroups {
  info: LightInfo;
  factory: AmbientSettings;
  /** Null if the light lacks the optional clock command. */
  clockDriftSec: number | null;
}

export type LightValueName = keyof LightValues;

const READERS: {
  [Name in LightValueName]: (
    session: LightSession,
  ) => Promise<LightValues[Name]>;
} = {
  info: session => readValue(session, GET_INFO),
  profile: session => readValue(session, buildGetSettingCommand('profile')),
  motion: session => readValue(session, buildGetSettingCommand('motion')),
  ambient: session => readValue(session, buildGetSettingCommand('ambient')),
  factory: session => readValue(session, GET_FACTORY_THRESHOLDS),
  clockDriftSec: async session => {
    try {
      return await readClockDriftSec(session);
    } catch (error) {
      if (hasErrorCode(error, 'commandUnsupported')) {
        return null;
      }
      throw error;
    }
  },
};

interface LightQuery<Value> {
  queryKey: string[];
  queryFn: () => Promise<Value>;
}

function buildQueryKey(lightId: string, name?: LightValueName): string[] {
  return name ? ['light', lightId, name] : ['light', lightId];
}

export function buildLightQuery<Name extends LightValueName>(
  sessions: SessionManager,
  lightId: string,
  name: Name,
): LightQuery<LightValues[Name]> {
  return {
    queryKey: buildQueryKey(lightId, name),
    queryFn: () => READERS[name](sessions.getSession(lightId)),
  };
}

export function setLightValue<Name extends LightValueName>(
  queryClient: QueryClient,
  lightId: string,
  name: Name,
  value: LightValues[Name],
): void {
  queryClient.setQueryData(buildQueryKey(lightId, name), value);
}

/** Returns undefined unless the latest read of the value succeeded. */
export function getLightValue<Name extends LightValueName>(
  queryClient: QueryClient,
  lightId: string,
  name: Name,
): LightValues[Name] | undefined {
  const state = queryClient.getQueryState<LightValues[Name]>(
    buildQueryKey(lightId, name),
  );
  return state?.status === 'success' ? state.data : undefined;
}

export function getSettingGroups(
  queryClient: QueryClient,
  lightId: string,
): Partial<SettingGroups> {
  return {
    profile: getLightValue(queryClient, lightId, 'profile'),
    motion: getLightValue(queryClient, lightId, 'motion'),
    ambient: getLightValue(queryClient, lightId, 'ambient'),
  };
}

export function removeLightValues(
  queryClient: QueryClient,
  lightId: string,
): void {
  queryClient.removeQueries({queryKey: buildQueryKey(lightId)});
}
