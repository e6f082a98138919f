import fc from 'fast-check';

import {formatClockTime} from '@domain/nightAxis';

import {buildSegments} from './builders';

/** Half of the values are whole hours, so that segments often touch exactly. */
function createMinutesArbitrary(min: number, max: number) {
  const hours = fc.integer({
    min: Math.ceil(min / 60),
    max: Math.floor(max / 60),
  });
  return fc.oneof(
    fc.integer({min, max}),
    hours.map(value => value * 60),
  );
}

const segmentArbitrary = fc
  .record({
    anchor: fc.constantFrom('dusk', 'dawn', 'clock'),
    clockTime: createMinutesArbitrary(0, 1439).map(formatClockTime),
    offsetMin: createMinutesArbitrary(-720, 720),
    durationMin: fc.oneof(
      createMinutesArbitrary(1, 120),
      createMinutesArbitrary(1, 900),
    ),
    brightnessPct: fc.integer({min: 0, max: 100}),
  })
  .map(segment =>
    segment.anchor === 'clock' ? segment : {...segment, clockTime: null},
  );

/** One to eight segments whose fields are in range. They may overlap. */
export const scheduleArbitrary = fc
  .array(segmentArbitrary, {minLength: 1, maxLength: 8})
  .map(segments => buildSegments(...segments));
