import fc from 'fast-check';

import {buildSegments} from '../../test/helpers/builders';
import {scheduleArbitrary} from '../../test/helpers/scheduleArbitrary';
import {validateSchedule} from './scheduleValidation';

/** Lists the minutes after midnight that a segment covers at the equinox. */
function listCoveredMinutes({anchor, clockTime, offsetMin, durationMin}) {
  const startTime = {dusk: '18:00', dawn: '06:00', clock: clockTime}[anchor];
  const [hours, minutes] = startTime.split(':').map(Number);
  return Array.from(
    {length: durationMin},
    (_, minute) => (1440 + hours * 60 + minutes + offsetMin + minute) % 1440,
  );
}

function findIssuesByMinute(segments) {
  const minuteSets = segments.map(
    segment => new Set(listCoveredMinutes(segment)),
  );
  const totalMin = minuteSets.reduce((total, {size}) => total + size, 0);
  const overlaps = minuteSets.flatMap((minutes, segmentIndex) =>
    minuteSets.slice(0, segmentIndex).map((otherMinutes, otherIndex) => ({
      code: 'overlap',
      segmentIndex,
      otherIndex,
      overlapMin: [...minutes].filter(minute => otherMinutes.has(minute))
        .length,
    })),
  );
  return [
    ...(totalMin > 900 ? [{code: 'totalDuration'}] : []),
    ...overlaps.filter(({overlapMin}) => overlapMin > 0),
  ];
}

function listIssueCodes(...overrides) {
  return validateSchedule(buildSegments(...overrides)).map(({code}) => code);
}

describe('validateSchedule', () => {
  it('agrees with a minute-by-minute oracle', () => {
    fc.assert(
      fc.property(scheduleArbitrary, segments => {
        expect(validateSchedule(segments)).toMatchObject(
          findIssuesByMinute(segments),
        );
      }),
      {numRuns: 2000},
    );
  });

  it('accepts segments that touch', () => {
    expect(listIssueCodes({durationMin: 240}, {clockTime: '22:00'})).toEqual(
      [],
    );
  });

  it('detects an overlap across noon', () => {
    expect(listIssueCodes({clockTime: '11:30'}, {clockTime: '12:15'})).toEqual([
      'overlap',
    ]);
  });

  it.each([0, 9])('rejects %i segments', length => {
    const overrides = Array.from({length}, (_, index) => ({
      offsetMin: index * 60,
    }));

    expect(listIssueCodes(...overrides)).toEqual(['segmentCount']);
  });

  it('accepts a total of exactly 900 minutes', () => {
    expect(
      listIssueCodes({durationMin: 600}, {offsetMin: 600, durationMin: 300}),
    ).toEqual([]);
  });

  it('rejects a clock anchor without clockTime', () => {
    expect(listIssueCodes({anchor: 'clock'})).toEqual(['clockTimeMissing']);
  });

  it.each([
    {brightnessPct: 101},
    {brightnessPct: -1},
    {durationMin: 0},
    {durationMin: 1.5},
    {offsetMin: 721},
  ])('rejects %j', values => {
    expect(listIssueCodes(values)).toEqual(['outOfRange']);
  });
});
