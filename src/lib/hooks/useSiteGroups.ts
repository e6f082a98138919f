import {useMemo} from 'react';

import {
  type SiteGroup,
  groupLightsBySite,
  normalizeLabel,
} from '@domain/savedLights';

import {useAppStore} from './useAppStore';

export function useSiteGroups(): SiteGroup[] {
  const savedLights = useAppStore(state => state.savedLights);
  return useMemo(
    () => groupLightsBySite(Object.values(savedLights)),
    [savedLights],
  );
}

export function useSiteGroup(site: string): SiteGroup {
  return (
    useSiteGroups().find(
      group => normalizeLabel(group.site) === normalizeLabel(site),
    ) ?? {site, lights: []}
  );
}
