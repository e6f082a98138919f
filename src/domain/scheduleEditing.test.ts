import fc from 'fast-check';

import {buildSegments} from '../../test/helpers/builders';
import {scheduleArbitrary} from '../../test/helpers/scheduleArbitrary';
import {createNextSegment, moveSegment, removeSegment} from './scheduleEditing';
import {validateSchedule} from './scheduleValidation';
import {sumDurations} from './segment';

describe('createNextSegment', () => {
  it('continues a dusk segment with the same anchor', () => {
    const segments = buildSegments({offsetMin: -30, durationMin: 240});

    expect(createNextSegment(segments)).toMatchObject({
      anchor: 'dusk',
      offsetMin: 210,
    });
  });

  it('continues a clock segment at its end time', () => {
    const segments = buildSegments({clockTime: '23:30', durationMin: 90});

    expect(createNextSegment(segments).clockTime).toBe('01:00');
  });

  it('keeps a valid schedule valid while room is left', () => {
    fc.assert(
      fc.property(scheduleArbitrary, segments => {
        fc.pre(segments.length < 8 && sumDurations(segments) < 900);
        fc.pre(validateSchedule(segments).length === 0);

        expect(
          validateSchedule([...segments, createNextSegment(segments)]),
        ).toEqual([]);
      }),
      {numRuns: 1000},
    );
  });
});

describe('list edits', () => {
  const [first, second, third] = [10, 20, 30].map(brightnessPct => ({
    brightnessPct,
  }));
  const segments = buildSegments(first, second, third);

  it('reindexes after a move', () => {
    expect(moveSegment(segments, 0, 2)).toEqual(
      buildSegments(second, third, first),
    );
  });

  it('reindexes after a removal', () => {
    expect(removeSegment(segments, 1)).toEqual(buildSegments(first, third));
  });
});
