import type {TFunction} from 'i18next';

import type {SettingGroup, SettingGroups} from '@domain/settings';
import type {SiteReportRow} from '@domain/siteReport';
import {formatGroupList, formatSettingGroup} from '@lib/format/settings';

export function formatRowStatus(
  t: TFunction,
  {settings, differingGroups}: SiteReportRow,
): string {
  if (!settings) {
    return t('siteReport.notRead');
  }
  return differingGroups.length > 0
    ? t('siteReport.differs', {groups: formatGroupList(t, differingGroups)})
    : t('siteReport.matches');
}

export type GroupFormatter = (
  settings: SettingGroups,
  group: SettingGroup,
) => string;

/** Translates each distinct value once, because most lights of a site share it. */
export function createGroupFormatter(t: TFunction): GroupFormatter {
  const textsByValue = new Map<object, string>();
  return (settings, group) => {
    const value = settings[group];
    const text = textsByValue.get(value) ?? formatSettingGroup(t, group, value);
    textsByValue.set(value, text);
    return text;
  };
}
