import type {LogTime, TimeParser} from './logTime';

export const ROW_MINUTES = 15;
export const ROW_INTERVAL_MS = ROW_MINUTES * 60_000;
export const ROW_HOURS = ROW_MINUTES / 60;

const COLUMN_NAMES = [
  'time',
  'battV',
  'chargeW',
  'loadW',
  'brightnessPct',
  'lux',
  'tempC',
  'motionCount',
  'event',
] as const;

const KNOWN_EVENTS = ['', 'dusk', 'dawn', 'low_battery', 'restart'];

export interface LogRow extends LogTime {
  battV: number;
  chargeW: number;
  loadW: number;
  brightnessPct: number;
  lux: number;
  tempC: number;
  motionCount: number;
  event: string;
}

export interface LogHeader {
  indexes: Record<(typeof COLUMN_NAMES)[number], number>;
  columnCount: number;
}

/** Returns null unless `cells` names every column, in any order and case. */
export function parseHeader(cells: string[]): LogHeader | null {
  const names = cells.map(cell => cell.trim().toLowerCase());
  const entries = COLUMN_NAMES.map(name => [
    name,
    names.indexOf(name.toLowerCase()),
  ]);
  return entries.some(([, index]) => index === -1)
    ? null
    : {indexes: Object.fromEntries(entries), columnCount: cells.length};
}

/** Returns NaN for an empty, non-numeric or physically impossible value. */
function parseMeasurement(
  cell: string | undefined,
  min: number,
  max: number,
): number {
  const value = Number(cell);
  // Number() converts a blank cell to 0.
  const isBlank = value === 0 && cell?.trim() === '';
  return !isBlank && value >= min && value <= max ? value : NaN;
}

/** Returns null for a damaged row. */
export function parseRow(
  cells: string[],
  {indexes, columnCount}: LogHeader,
  parseTime: TimeParser,
): LogRow | null {
  const time = parseTime(cells[indexes.time]?.trim() ?? '');
  if (!time || cells.length !== columnCount) {
    return null;
  }
  const row: LogRow = {
    epochMs: time.epochMs,
    localMs: time.localMs,
    battV: parseMeasurement(cells[indexes.battV], 1, 100),
    chargeW: parseMeasurement(cells[indexes.chargeW], 0, 10_000),
    loadW: parseMeasurement(cells[indexes.loadW], 0, 10_000),
    brightnessPct: parseMeasurement(cells[indexes.brightnessPct], 0, 100),
    lux: parseMeasurement(cells[indexes.lux], 0, 1_000_000),
    tempC: parseMeasurement(cells[indexes.tempC], -100, 150),
    motionCount: parseMeasurement(cells[indexes.motionCount], 0, 100_000),
    event: cells[indexes.event]?.trim().toLowerCase() ?? '',
  };
  // The sum is NaN if any term is.
  const valueSum =
    row.battV +
    row.chargeW +
    row.loadW +
    row.brightnessPct +
    row.lux +
    row.tempC +
    row.motionCount;
  return Number.isNaN(valueSum) || isTruncatedEvent(row.event) ? null : row;
}

/** Any other unknown event may come from newer firmware, and keeps its row. */
function isTruncatedEvent(event: string): boolean {
  return (
    !KNOWN_EVENTS.includes(event) &&
    KNOWN_EVENTS.some(name => name.startsWith(event))
  );
}
