import {buildSegments} from '../../test/helpers/builders';
import {NIGHTS, formatClockTime} from './nightAxis';
import {buildNightCurve} from './nightCurve';
import {createPresetProfile, createTimedProfile} from './settings';

function formatCurve(profile, night) {
  return buildNightCurve(profile, night).map(
    ({startMin, endMin, brightnessPct}) =>
      `${formatClockTime(startMin)}-${formatClockTime(endMin)} ${brightnessPct}`,
  );
}

describe('buildNightCurve', () => {
  const schedule = createTimedProfile(
    buildSegments(
      {durationMin: 240},
      {clockTime: '22:00', durationMin: 480, brightnessPct: 30},
    ),
  );

  it('holds the last value of a preset until dawn', () => {
    expect(formatCurve(createPresetProfile(4), NIGHTS.winter)).toEqual([
      '16:30-19:30 100',
      '19:30-07:30 50',
    ]);
  });

  it('omits preset steps that start after dawn', () => {
    expect(formatCurve(createPresetProfile(7), NIGHTS.summer)).toEqual([
      '21:00-02:00 100',
      '02:00-05:00 30',
    ]);
  });

  it('gives an overlap to the later segment', () => {
    expect(formatCurve(schedule, NIGHTS.summer)).toEqual([
      '21:00-22:00 100',
      '22:00-05:00 30',
    ]);
  });

  it('has brightness 0 in gaps', () => {
    expect(formatCurve(schedule, NIGHTS.winter)).toEqual([
      '16:30-20:30 100',
      '20:30-22:00 0',
      '22:00-06:00 30',
      '06:00-07:30 0',
    ]);
  });
});
