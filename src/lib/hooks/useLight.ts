import {type UseQueryResult, useQuery} from '@tanstack/react-query';

import type {SettingGroup, SettingGroups} from '@domain/settings';
import {
  type LightValueName,
  type LightValues,
  buildLightQuery,
} from '@store/lightQueries';
import {selectIsLinkUp, selectLightName} from '@store/selectors';

import {useAppStore, useRuntime} from './useAppStore';

/** Reads a value from the connected light once; read-backs keep it current. */
export function useLightValue<Name extends LightValueName>(
  lightId: string,
  name: Name,
): UseQueryResult<LightValues[Name]> {
  const {sessions} = useRuntime();
  return useQuery({
    ...buildLightQuery(sessions, lightId, name),
    staleTime: Infinity,
    retryOnMount: false,
  });
}

/** Stays defined during a reconnect or a reboot, when the link is down. */
export function useConnectedLightId(): string | undefined {
  return useAppStore(state => state.connection?.lightId);
}

export function useLightName(lightId: string): string {
  return useAppStore(state => selectLightName(state, lightId));
}

export function useIsLinkUp(lightId: string): boolean {
  return useAppStore(state => selectIsLinkUp(state, lightId));
}

/** Returns undefined unless the latest read of the group succeeded. */
export function useSettingGroup<G extends SettingGroup>(
  lightId: string,
  group: G,
): LightValues[G] | undefined {
  const {isSuccess, data} = useLightValue(lightId, group);
  return isSuccess ? data : undefined;
}

export function useSettingGroups(lightId: string): Partial<SettingGroups> {
  return {
    profile: useSettingGroup(lightId, 'profile'),
    motion: useSettingGroup(lightId, 'motion'),
    ambient: useSettingGroup(lightId, 'ambient'),
  };
}
