import {z} from 'zod';

import {
  REFERENCE_NIGHT,
  formatClockTime,
  normalizeClockTime,
  parseClockTime,
  resolveSegment,
} from '@domain/nightAxis';
import {createIntegerTextSchema} from '@domain/range';
import {
  ANCHORS,
  DURATION_MINUTES_RANGE,
  OFFSET_MINUTES_RANGE,
  PERCENT_RANGE,
  type Segment,
} from '@domain/segment';
import type {TextFormat} from '@lib/components/NumberField';

/** The slider's value is the axis minute, so that the night lies in its middle. */
export const CLOCK_TIME_FORMAT: TextFormat = {
  parse: text => parseClockTime(normalizeClockTime(text) ?? '00:00'),
  format: formatClockTime,
  inputWidth: 76,
};

export const segmentFormSchema = z.object({
  anchor: z.enum(ANCHORS),
  clockTime: z.string().refine(normalizeClockTime, {error: 'ruleViolated'}),
  offsetMin: createIntegerTextSchema(OFFSET_MINUTES_RANGE),
  durationMin: createIntegerTextSchema(DURATION_MINUTES_RANGE),
  brightnessPct: createIntegerTextSchema(PERCENT_RANGE),
});

export type SegmentFormValues = z.input<typeof segmentFormSchema>;

/** Returns the segment's start on the reference night as `HH:mm`. */
export function getStartTime(segment: Segment): string {
  const interval = resolveSegment(segment, REFERENCE_NIGHT);
  return formatClockTime(interval?.startMin ?? REFERENCE_NIGHT.duskMin);
}

export function createFormValues(segment: Segment): SegmentFormValues {
  return {
    anchor: segment.anchor,
    clockTime:
      segment.anchor === 'clock'
        ? (segment.clockTime ?? '')
        : getStartTime(segment),
    offsetMin: String(segment.offsetMin),
    durationMin: String(segment.durationMin),
    brightnessPct: String(segment.brightnessPct),
  };
}

function parseNumber(text: string): number | undefined {
  return /^[+-]?\d+([.,]\d+)?$/.test(text.trim())
    ? Number(text.replace(',', '.'))
    : undefined;
}

export function hasFieldWithoutNumber(values: SegmentFormValues): boolean {
  return [values.offsetMin, values.durationMin, values.brightnessPct]
    .map(parseNumber)
    .includes(undefined);
}

/**
 * Converts typed values to a draft segment. An invalid number is kept, so that
 * validation reports it; a field without a number keeps the `original` value.
 */
export function createDraftSegment(
  values: SegmentFormValues,
  original: Segment,
): Omit<Segment, 'index'> {
  return {
    anchor: values.anchor,
    clockTime:
      values.anchor === 'clock' ? normalizeClockTime(values.clockTime) : null,
    offsetMin: parseNumber(values.offsetMin) ?? original.offsetMin,
    durationMin: parseNumber(values.durationMin) ?? original.durationMin,
    brightnessPct: parseNumber(values.brightnessPct) ?? original.brightnessPct,
  };
}
