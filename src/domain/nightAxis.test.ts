import {normalizeClockTime} from './nightAxis';

describe('normalizeClockTime', () => {
  it.each([
    [' 22:30 ', '22:30'],
    ['2230', '22:30'],
    ['22.30', '22:30'],
    ['22h30', '22:30'],
    ['730', '07:30'],
    ['7', '07:00'],
    ['24:00', '00:00'],
  ])('converts %j to %s', (text, expectedTime) => {
    expect(normalizeClockTime(text)).toBe(expectedTime);
  });

  it.each(['', '25', '24:30', '22:60', '22:3', '10 pm'])('rejects %j', text => {
    expect(normalizeClockTime(text)).toBeNull();
  });
});
