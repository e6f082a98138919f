import {type SettingsSnapshot, areSettingsEqual} from './settings';

export const MAX_HISTORY_LENGTH = 5;

/** Returns the distinct settings, most recently read first. */
export function addToHistory(
  history: readonly SettingsSnapshot[],
  snapshot: SettingsSnapshot,
): SettingsSnapshot[] {
  const otherSnapshots = history.filter(
    entry => !areSettingsEqual(entry, snapshot),
  );
  return [snapshot, ...otherSnapshots].slice(0, MAX_HISTORY_LENGTH);
}
