import Papa from 'papaparse';

import {
  type LogHeader,
  type LogRow,
  ROW_INTERVAL_MS,
  parseHeader,
  parseRow,
} from './logRow';
import {createTimeParser} from './logTime';
import {createTimeSlicer} from './timeSlicer';

const SLICE_LENGTH = 16 * 1024;

/** Allows for a title and empty rows above the header. */
const MAX_HEADER_LINE_NUMBER = 20;

const CLOCK_JUMP_TOLERANCE_MS = ROW_INTERVAL_MS / 2;

export interface ParsedLog {
  isFormatKnown: boolean;
  rows: LogRow[];
  damagedRowCount: number;
  /** Steps in time, forwards or backwards, that damaged rows do not explain. */
  clockJumpCount: number;
}

interface CsvLayout {
  header: LogHeader;
  delimiter: string;
  /** Offset in the text of the line after the header. */
  bodyOffset: number;
}

function findLayout(text: string): CsvLayout | null {
  let bodyOffset = 0;
  for (const line of text
    .slice(0, SLICE_LENGTH)
    .split('\n', MAX_HEADER_LINE_NUMBER)) {
    bodyOffset += line.length + 1;
    const {data, meta} = Papa.parse<string[]>(line);
    const header = parseHeader(data[0] ?? []);
    if (header) {
      return {header, delimiter: meta.delimiter, bodyOffset};
    }
  }
  return null;
}

function parseLines(text: string, delimiter: string): string[][] {
  const options = {delimiter, newline: '\n'} as const;
  const {data} = Papa.parse<string[]>(text, options);
  // No cell spans lines, so one that does began with a stray quote.
  const hasStrayQuote =
    text.includes('"') &&
    data.some(cells => cells.some(cell => cell.includes('\n')));
  return hasStrayQuote
    ? text.split('\n').flatMap(line => Papa.parse<string[]>(line, options).data)
    : data;
}

function isClockJump(
  previousRow: LogRow,
  row: LogRow,
  skippedRowCount: number,
): boolean {
  const stepMs = row.epochMs - previousRow.epochMs;
  return (
    stepMs < ROW_INTERVAL_MS - CLOCK_JUMP_TOLERANCE_MS ||
    stepMs > ROW_INTERVAL_MS * (1 + skippedRowCount) + CLOCK_JUMP_TOLERANCE_MS
  );
}

export async function parseLog(
  logText: string,
  signal?: AbortSignal,
): Promise<ParsedLog> {
  const yieldIfDue = createTimeSlicer(signal);
  const text = logText.replace(/\r\n?/g, '\n');
  const layout = findLayout(text);
  const log: ParsedLog = {
    isFormatKnown: layout !== null,
    rows: [],
    damagedRowCount: 0,
    clockJumpCount: 0,
  };
  if (!layout) {
    return log;
  }

  const parseTime = createTimeParser();
  let skippedRowCount = 0;
  let offset = layout.bodyOffset;
  while (offset < text.length) {
    const lineEnd = text.indexOf('\n', offset + SLICE_LENGTH);
    const sliceEnd = lineEnd === -1 ? text.length : lineEnd;
    for (const cells of parseLines(
      text.slice(offset, sliceEnd),
      layout.delimiter,
    )) {
      const row = parseRow(cells, layout.header, parseTime);
      if (row) {
        const previousRow = log.rows.at(-1);
        if (previousRow && isClockJump(previousRow, row, skippedRowCount)) {
          log.clockJumpCount += 1;
        }
        log.rows.push(row);
        skippedRowCount = 0;
      } else if (cells.some(cell => cell.trim() !== '')) {
        log.damagedRowCount += 1;
        skippedRowCount += 1;
      }
    }
    offset = sliceEnd + 1;
    await yieldIfDue();
  }
  return log;
}
