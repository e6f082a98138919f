import {MAX_NICKNAME_LENGTH} from './light';
import {normalizeLabel} from './savedLights';

/** Leaves room for a space and a four-digit number. */
export const MAX_NAME_PATTERN_LENGTH = MAX_NICKNAME_LENGTH - 5;

/** Matches the last number, or a `#` in its position. */
const NUMBER_PATTERN = /(\d{1,9}|#)(?=[^\d#]*$)/;

/**
 * Returns the name at `index` of the sequence that starts with `pattern`:
 * "Pole 1" continues with "Pole 2", "P-09" with "P-10", and "Pole" is "Pole 1".
 */
export function formatPatternName(pattern: string, index: number): string {
  const firstName = NUMBER_PATTERN.test(pattern) ? pattern : `${pattern} 1`;
  return firstName.replace(NUMBER_PATTERN, digits => {
    const firstNumber = digits === '#' ? 1 : Number(digits);
    return String(firstNumber + index).padStart(digits.length, '0');
  });
}

/** Returns the first index from `startIndex` on whose name is not taken. */
export function findFreeNameIndex(
  pattern: string,
  startIndex: number,
  takenNames: readonly string[],
): number {
  const takenLabels = new Set(takenNames.map(normalizeLabel));
  let index = startIndex;
  while (takenLabels.has(normalizeLabel(formatPatternName(pattern, index)))) {
    index += 1;
  }
  return index;
}
