import {buildSnapshot} from '../../test/helpers/builders';
import {addToHistory} from './settingsHistory';

function recordPresets(...presetIds) {
  return presetIds
    .reduce(
      (history, presetId) => addToHistory(history, buildSnapshot({presetId})),
      [],
    )
    .map(({presetId}) => presetId);
}

describe('addToHistory', () => {
  it('keeps the last five settings, newest first', () => {
    expect(recordPresets(1, 2, 3, 4, 5, 6)).toEqual([6, 5, 4, 3, 2]);
  });

  it('keeps one entry for settings that are read again', () => {
    expect(recordPresets(1, 2, 1, 1)).toEqual([1, 2]);
  });
});
