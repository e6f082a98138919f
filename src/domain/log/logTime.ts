/** ISO 8601 with the offset `Z`, `±HH:mm` or `±HHmm`. */
const TIME_PATTERN =
  /^\d{4}-\d\d-\d\d[T ](?:[01]\d|2[0-3]):[0-5]\d[\d:.]*(?:Z|[+-][01]\d:?[0-5]\d)$/;

const DATE_LENGTH = 'YYYY-MM-DD'.length;
const HOURS_INDEX = 'YYYY-MM-DDT'.length;
const MINUTES_INDEX = 'YYYY-MM-DDTHH:'.length;
const ZERO_CHAR_CODE = '0'.charCodeAt(0);
const MINUTE_MS = 60_000;

export interface LogTime {
  epochMs: number;
  /** The light's wall-clock time, as if it were UTC. */
  localMs: number;
}

/** Returns null for an invalid time. Seconds are ignored. */
export type TimeParser = (text: string) => LogTime | null;

function readTwoDigits(text: string, index: number): number {
  const tens = text.charCodeAt(index) - ZERO_CHAR_CODE;
  return tens * 10 + text.charCodeAt(index + 1) - ZERO_CHAR_CODE;
}

function readUtcOffsetMin(text: string): number {
  if (text.endsWith('Z')) {
    return 0;
  }
  const signIndex = text.length - (text[text.length - 3] === ':' ? 6 : 5);
  const offsetMin =
    readTwoDigits(text, signIndex + 1) * 60 +
    readTwoDigits(text, text.length - 2);
  return text[signIndex] === '-' ? -offsetMin : offsetMin;
}

/** The parser calls Date.parse once a day; once a row would dominate the time. */
export function createTimeParser(): TimeParser {
  let day: {date: string; startMs: number} | null = null;
  return text => {
    if (!TIME_PATTERN.test(text)) {
      return null;
    }
    if (!day || !text.startsWith(day.date)) {
      const date = text.slice(0, DATE_LENGTH);
      day = {date, startMs: Date.parse(date)};
    }
    const minuteOfDay =
      readTwoDigits(text, HOURS_INDEX) * 60 +
      readTwoDigits(text, MINUTES_INDEX);
    const localMs = day.startMs + minuteOfDay * MINUTE_MS;
    const epochMs = localMs - readUtcOffsetMin(text) * MINUTE_MS;
    return Number.isNaN(localMs) ? null : {epochMs, localMs};
  };
}
