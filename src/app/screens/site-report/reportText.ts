import type {TFunction} from 'i18next';

import type {SiteReportRow} from '@domain/siteReport';
import {formatGroupList} from '@lib/format/settings';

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
