import type {TFunction} from 'i18next';

import {formatTime} from '@lib/format/dates';
import {formatGroupList} from '@lib/format/settings';
import type {SetupRow} from '@store/setup/setupRun';

interface RowContext {
  isRunning: boolean;
  isInRange: boolean;
  isNearest: boolean;
}

function describeSignal(
  t: TFunction,
  {isInRange, isNearest}: RowContext,
): string {
  if (!isInRange) {
    return t('scan.outOfRange');
  }
  return isNearest ? t('scan.nearest') : t('setup.inRange');
}

/** Returns one or two status lines for a row with no connection in progress. */
export function describeRow(
  t: TFunction,
  row: SetupRow,
  context: RowContext,
): string[] {
  const hasWrites = row.writtenGroups.length > 0;
  const writtenText = hasWrites
    ? t('settings.alreadyWritten', {
        groups: formatGroupList(t, row.writtenGroups),
      })
    : t('setup.nothingWritten');

  switch (row.status) {
    case 'available':
      return [
        context.isRunning ? describeSignal(t, context) : t('setup.notChosen'),
      ];
    case 'queued':
      return context.isRunning
        ? [context.isInRange ? t('setup.queued') : t('setup.waitingForRange')]
        : [t('setup.notDone'), writtenText];
    case 'failed':
      return [t(`errors.${row.errorCode ?? 'unknown'}`), writtenText];
    case 'verified': {
      const resultText =
        hasWrites && row.verifiedAt
          ? t('setup.verifiedAt', {time: formatTime(row.verifiedAt)})
          : t('setup.alreadyMatched');
      return row.lacksClock
        ? [resultText, t('setup.lacksClock')]
        : [resultText];
    }
  }
}
