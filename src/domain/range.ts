import {z} from 'zod';

/** An inclusive range. */
export interface NumberRange {
  min: number;
  max: number;
}

export function isInRange(value: number, {min, max}: NumberRange): boolean {
  return value >= min && value <= max;
}

export function clampToRange(value: number, {min, max}: NumberRange): number {
  return Math.min(max, Math.max(min, value));
}

export function createIntegerSchema({min, max}: NumberRange): z.ZodInt {
  return z.int().min(min).max(max);
}

/**
 * Parses typed text as an integer within `range`. Issue messages are the codes
 * `notWholeNumber` and `outOfRange`, which the form fields translate.
 */
export function createIntegerTextSchema(
  range: NumberRange,
): z.ZodType<number, string> {
  return z
    .string()
    .trim()
    .regex(/^[+-]?\d+$/, {error: 'notWholeNumber', abort: true})
    .transform(Number)
    .refine(value => isInRange(value, range), {
      error: 'outOfRange',
      abort: true,
    });
}
