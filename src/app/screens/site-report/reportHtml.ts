import escapeHtml from 'escape-html';
import type {TFunction} from 'i18next';

import {formatLightName} from '@domain/light';
import {formatModelName} from '@domain/models';
import {SETTING_GROUPS, type SettingGroups} from '@domain/settings';
import type {SiteReport, SiteReportRow} from '@domain/siteReport';
import {formatDateTime} from '@lib/format/dates';
import {formatSettingGroup} from '@lib/format/settings';
import {joinDetails} from '@lib/format/text';

import {REPORT_STYLES} from './reportStyles';
import {
  type GroupFormatter,
  createGroupFormatter,
  formatRowStatus,
} from './reportText';

/** All text enters the document through this function, which escapes it. */
function renderText(tagName: string, text: string, className = ''): string {
  return `<${tagName} class="${className}">${escapeHtml(text)}</${tagName}>`;
}

function renderHeader(
  t: TFunction,
  {site, rows, matchingCount}: SiteReport,
): string {
  const figures = [
    {label: t('siteReport.lightsLabel'), value: rows.length},
    {label: t('siteReport.matchingLabel'), value: matchingCount},
    {label: t('siteReport.flaggedLabel'), value: rows.length - matchingCount},
  ].map(
    ({label, value}) =>
      `<div>${renderText('b', String(value))}${renderText('span', label)}</div>`,
  );
  const time = formatDateTime(new Date().toISOString());
  return `<header>
    ${renderText('div', t('siteReport.title'))}
    ${renderText('h1', site || t('savedLights.noSite'))}
    ${renderText('div', t('siteReport.created', {time}))}
    <div class="figures">${figures.join('')}</div>
  </header>`;
}

function renderCommonSettings(t: TFunction, settings: SettingGroups): string {
  const rows = SETTING_GROUPS.map(group => {
    const label = renderText('th', t(`settings.groups.${group}`));
    const value = renderText(
      'td',
      formatSettingGroup(t, group, settings[group]),
    );
    return `<tr>${label}${value}</tr>`;
  });
  return `${renderText('h2', t('siteReport.commonSettings'))}<table>${rows.join('')}</table>`;
}

function renderRow(
  t: TFunction,
  row: SiteReportRow,
  formatGroup: GroupFormatter,
): string {
  const {light, settings, differingGroups, isFlagged} = row;
  const readAt = light.lastKnownSettings?.readAt;
  const identity = [
    renderText('b', formatLightName(light)),
    renderText(
      'small',
      joinDetails(formatModelName(light.model), light.serial),
    ),
    isFlagged ? renderText('small', formatRowStatus(t, row), 'flag') : '',
  ];
  const settingCells = SETTING_GROUPS.map(group =>
    renderText(
      'td',
      settings ? formatGroup(settings, group) : t('common.noValue'),
      differingGroups.includes(group) ? 'flag' : '',
    ),
  );
  return `<tr class="${isFlagged ? 'flagged' : ''}">
    <td>${identity.join('')}</td>
    ${renderText('td', light.firmwareVersion)}
    ${settingCells.join('')}
    ${renderText('td', readAt ? formatDateTime(readAt) : t('common.noValue'))}
  </tr>`;
}

export function buildReportHtml(t: TFunction, report: SiteReport): string {
  const formatGroup = createGroupFormatter(t);
  const headings = [
    t('siteReport.columns.name'),
    t('siteReport.columns.firmware'),
    t('settings.groups.profile'),
    t('settings.groups.motion'),
    t('siteReport.columns.thresholds'),
    t('siteReport.columns.readAt'),
  ].map(heading => renderText('th', heading));

  return `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  ${renderText('title', joinDetails(t('siteReport.title'), report.site))}
  <style>${REPORT_STYLES}</style>
</head>
<body>
  ${renderHeader(t, report)}
  ${report.commonSettings ? renderCommonSettings(t, report.commonSettings) : ''}
  ${renderText('h2', t('siteReport.lightsLabel'))}
  <table>
    <thead><tr>${headings.join('')}</tr></thead>
    <tbody>${report.rows.map(row => renderRow(t, row, formatGroup)).join('')}</tbody>
  </table>
  ${renderText('footer', t('siteReport.footnote'))}
</body>
</html>`;
}
