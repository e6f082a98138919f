import {analyzeLog, parseLog} from '@domain/log';

import {generateLog} from '../../../../dev/simulator/logGenerator';
import {buildBatteryPoints, buildCutoffPoints} from './chartData';

describe.each([3, 14, 90, 800])('battery chart of %i days', dayCount => {
  let nights;

  beforeAll(async () => {
    ({nights} = await analyzeLog(
      await parseLog(generateLog({dayCount, fault: 'batteryCapacityLoss'})),
    ));
  });

  it('has at most 500 points', () => {
    expect(
      buildBatteryPoints(nights).length + buildCutoffPoints(nights).length,
    ).toBeLessThanOrEqual(500);
  });

  it('keeps a dip and a peak of one row each', () => {
    nights[1].rows[41].battV = 9;
    nights[1].rows[42].battV = 16;

    expect(buildBatteryPoints(nights).map(({row}) => row.battV)).toEqual(
      expect.arrayContaining([9, 16]),
    );
  });
});
