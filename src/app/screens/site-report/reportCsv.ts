import {format} from 'date-fns/format';
import type {TFunction} from 'i18next';
import Papa from 'papaparse';

import {formatLightName} from '@domain/light';
import {formatModelName} from '@domain/models';
import type {SiteReport, SiteReportRow} from '@domain/siteReport';

import {
  type GroupFormatter,
  createGroupFormatter,
  formatRowStatus,
} from './reportText';

/** Without it, Excel reads the file in a legacy code page. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Text that a spreadsheet would read as a formula, a number or a date. */
const CONVERTIBLE_TEXT_PATTERN = /^[=+\-@]|^\d[\d\s.,:/%eE+-]*$/;

const COLUMNS = [
  'site',
  'name',
  'model',
  'serial',
  'firmware',
  'profile',
  'motionEnabled',
  'motionHoldSec',
  'motionIdlePct',
  'ambientOnLux',
  'ambientOffLux',
  'readAt',
  'status',
] as const;

type Cells = Partial<Record<(typeof COLUMNS)[number], string | number>>;

function protectText(text: string): string {
  return CONVERTIBLE_TEXT_PATTERN.test(text) ? `'${text}` : text;
}

function buildCells(
  t: TFunction,
  row: SiteReportRow,
  formatGroup: GroupFormatter,
): Cells {
  const {light} = row;
  const snapshot = light.lastKnownSettings;
  return {
    site: protectText(light.site),
    name: protectText(formatLightName(light)),
    model: formatModelName(light.model),
    // Conversion to a number harms a serial only by dropping leading zeros.
    serial: light.serial.startsWith('0')
      ? protectText(light.serial)
      : light.serial,
    // Some locales read "2.3.0" as a date.
    firmware: `v${light.firmwareVersion}`,
    profile: row.settings ? formatGroup(row.settings, 'profile') : '',
    status: formatRowStatus(t, row),
    ...(snapshot && {
      ...snapshot,
      motionEnabled: snapshot.motionEnabled ? t('common.on') : t('common.off'),
      readAt: format(snapshot.readAt, 'yyyy-MM-dd HH:mm xxx'),
    }),
  };
}

export function buildReportCsv(t: TFunction, {rows}: SiteReport): string {
  const formatGroup = createGroupFormatter(t);
  const fields = COLUMNS.map(column => t(`siteReport.columns.${column}`));
  const data = rows
    .map(row => buildCells(t, row, formatGroup))
    .map(cells => COLUMNS.map(column => cells[column]));
  // Quoting every cell also protects it where the list separator is a semicolon.
  return BYTE_ORDER_MARK + Papa.unparse({fields, data}, {quotes: true});
}
