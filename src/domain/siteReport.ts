import {greatest, group} from 'd3-array';

import type {Light} from './light';
import type {SiteGroup} from './savedLights';
import {
  type SettingGroup,
  type SettingGroups,
  findChangedGroups,
  splitSettings,
} from './settings';

export interface SiteReportRow {
  light: Light;
  /** Null if the light's settings were never read completely. */
  settings: SettingGroups | null;
  differingGroups: SettingGroup[];
  isFlagged: boolean;
}

export interface SiteReport {
  site: string;
  /** The settings that most lights share. In a tie, those of the first light. */
  commonSettings: SettingGroups | null;
  rows: SiteReportRow[];
  matchingCount: number;
}

/** Lists values in a fixed order, because the order of object keys can vary. */
function buildSettingsKey({profile, motion, ambient}: SettingGroups): string {
  const segments = profile.schedule?.map(segment =>
    Object.entries(segment).sort(),
  );
  return JSON.stringify([profile.presetId, segments, motion, ambient]);
}

export function buildSiteReport({site, lights}: SiteGroup): SiteReport {
  const entries = lights.map(light => ({
    light,
    settings: light.lastKnownSettings && splitSettings(light.lastKnownSettings),
  }));
  const variants = group(
    entries.flatMap(({settings}) => settings ?? []),
    buildSettingsKey,
  );
  const commonSettings =
    greatest(variants.values(), ({length}) => length)?.[0] ?? null;

  const rows = entries.map(({light, settings}) => {
    const differingGroups =
      settings && commonSettings
        ? findChangedGroups(settings, commonSettings)
        : [];
    return {
      light,
      settings,
      differingGroups,
      isFlagged: !settings || differingGroups.length > 0,
    };
  });
  const matchingCount = rows.filter(({isFlagged}) => !isFlagged).length;
  return {site, commonSettings, rows, matchingCount};
}
