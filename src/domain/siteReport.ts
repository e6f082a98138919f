import {greatest} from 'd3-array';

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
  /** Null if they are not known. Rows with equal settings share the object. */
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
  const segments = profile.schedule?.map(segment => [
    segment.anchor,
    segment.clockTime,
    segment.offsetMin,
    segment.durationMin,
    segment.brightnessPct,
  ]);
  return JSON.stringify([profile.presetId, segments, motion, ambient]);
}

export function buildSiteReport({site, lights}: SiteGroup): SiteReport {
  const variants = new Map<
    string,
    {settings: SettingGroups; lightCount: number}
  >();
  const entries = lights.map(light => {
    if (!light.lastKnownSettings) {
      return {light, settings: null};
    }
    const settings = splitSettings(light.lastKnownSettings);
    const key = buildSettingsKey(settings);
    const variant = variants.get(key) ?? {settings, lightCount: 0};
    variant.lightCount += 1;
    variants.set(key, variant);
    return {light, settings: variant.settings};
  });
  const commonSettings =
    greatest(variants.values(), ({lightCount}) => lightCount)?.settings ?? null;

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
