import {ascending, descending} from 'd3-array';

import {type Light, formatLightName} from './light';
import {formatModelName} from './models';

/** Longest digit run that sorts by numeric value. */
const SORT_KEY_DIGIT_COUNT = 12;

export interface SiteGroup {
  /** Empty for the lights without a site label. */
  site: string;
  lights: Light[];
}

/** Folds letter case, accents and runs of white space. */
export function normalizeLabel(label: string): string {
  return label
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/\s+/g, ' ')
    .trim()
    .toLowerCase();
}

/**
 * Sorts by label with numbers in numeric order ("Pole 2" before "Pole 10").
 * Sort keys are precomputed because Hermes makes a native call for each
 * Intl.Collator comparison.
 */
export function sortByLabel<T>(
  items: readonly T[],
  getLabel: (item: T) => string,
): T[] {
  return items
    .map(item => ({
      item,
      sortKey: normalizeLabel(getLabel(item)).replace(/\d+/g, digits =>
        digits.padStart(SORT_KEY_DIGIT_COUNT, '0'),
      ),
    }))
    .sort((first, second) => ascending(first.sortKey, second.sortKey))
    .map(({item}) => item);
}

/** Groups by normalized site label. The group without a site comes last. */
export function groupLightsBySite(lights: readonly Light[]): SiteGroup[] {
  const groupsBySite = new Map<string, SiteGroup>();
  for (const light of sortByLabel(lights, formatLightName)) {
    const siteKey = normalizeLabel(light.site);
    const group = groupsBySite.get(siteKey) ?? {site: light.site, lights: []};
    group.lights.push(light);
    groupsBySite.set(siteKey, group);
  }
  const groups = sortByLabel([...groupsBySite.values()], ({site}) => site);
  return [
    ...groups.filter(({site}) => site !== ''),
    ...groups.filter(({site}) => site === ''),
  ];
}

/** Keeps the lights whose name, site, model or serial contain every query word. */
export function searchSiteGroups(
  groups: readonly SiteGroup[],
  query: string,
): SiteGroup[] {
  const words = normalizeLabel(query).split(' ');
  const matchesQuery = ({nickname, site, model, id}: Light): boolean => {
    const text = normalizeLabel(
      `${nickname} ${site} ${formatModelName(model)} ${id}`,
    );
    return words.every(word => text.includes(word));
  };
  return groups
    .map(({site, lights}) => ({site, lights: lights.filter(matchesQuery)}))
    .filter(({lights}) => lights.length > 0);
}

export function findRecentLights(
  lights: readonly Light[],
  maxCount: number,
): Light[] {
  return [...lights]
    .sort((first, second) =>
      descending(first.lastConnectedAt, second.lastConnectedAt),
    )
    .slice(0, maxCount);
}
