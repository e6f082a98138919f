import fc from 'fast-check';

import {LOG_FAULTS, generateLog} from '../../../dev/simulator/logGenerator';
import {analyzeLog, parseLog} from './index';

async function analyzeText(text: string) {
  return analyzeLog(await parseLog(text));
}

async function listCodes(text: string) {
  return (await analyzeText(text)).findings.map(({code}) => code);
}

const optionsArbitrary = fc.record({
  seed: fc.nat(),
  dayCount: fc.integer({min: 14, max: 90}),
  lampW: fc.integer({min: 3, max: 120}),
  daylightHours: fc.integer({min: 6, max: 17}),
  utcOffsetMin: fc.constantFrom(-600, 0, 345, 780),
});

describe('analyzeLog', () => {
  it.each([...LOG_FAULTS, null])(
    'finds %s across lamp sizes, day lengths and log lengths',
    async fault => {
      await fc.assert(
        fc.asyncProperty(optionsArbitrary, async options => {
          expect(await listCodes(generateLog({...options, fault}))).toEqual(
            fault ? [fault] : [],
          );
        }),
        {numRuns: 25},
      );
    },
  );

  describe('with two cut-offs on either side of midnight', () => {
    const text = `time,battV,chargeW,loadW,brightnessPct,lux,tempC,motionCount,event
2027-01-07T12:00:00+09:00,12.5,40,0,0,20000,5,0,
2027-01-07T23:45:00+09:00,11.2,0,8,0,0,5,0,low_battery
2027-01-08T11:45:00+09:00,11.1,20,4,0,20000,5,0,low_battery`;

    it('counts one night from noon to noon in local time', async () => {
      expect((await analyzeText(text)).depletedNightCount).toBe(1);
    });

    it('sums energy over 15-minute rows', async () => {
      expect(await analyzeText(text)).toMatchObject({
        chargedWh: 15,
        consumedWh: 3,
        minBattV: 11.1,
      });
    });
  });

  it('reports a battery that ran out for no recognised reason', async () => {
    const chargeCellPattern = /^(20[^,]+,[^,]+),[^,]+/gm;
    const text = generateLog({fault: 'highConsumption'}).replace(
      chargeCellPattern,
      '$1,0',
    );

    expect(await listCodes(text)).toEqual(['unexplainedDepletion']);
  });

  it('recognises a cut-off whose event is missing', async () => {
    const text = generateLog({fault: 'batteryCapacityLoss'}).replaceAll(
      'low_battery',
      '',
    );

    expect(await listCodes(text)).toEqual(['batteryCapacityLoss']);
  });

  it('reports a covered panel before the first cut-off', async () => {
    const text = generateLog({
      fault: 'chargeDropped',
      faultStartFraction: 0.75,
    });

    expect(await analyzeText(text)).toMatchObject({
      depletedNightCount: 0,
      findings: [{code: 'chargeDropped'}],
    });
  });

  it('does not advise a new battery after a single cut-off', async () => {
    const text = generateLog().replace('dawn', 'low_battery');

    expect(await listCodes(text)).toEqual(['unexplainedDepletion']);
  });

  it.each([
    [0, 'earlyShutoff'],
    [100, 'litInDaylight'],
  ])('reports a lamp stuck at %i%% as %s', async (brightnessPct, code) => {
    const brightnessCellPattern = /^(20(?:[^,]+,){4})[^,]+/gm;
    const text = generateLog().replace(
      brightnessCellPattern,
      (_, cells) => cells + brightnessPct,
    );

    expect(await listCodes(text)).toEqual([code]);
  });

  it('puts a battery finding before restarts', async () => {
    const text = generateLog({fault: 'chargeDropped'}).replaceAll(
      'dawn',
      'restart',
    );

    expect(await listCodes(text)).toEqual([
      'chargeDropped',
      'frequentRestarts',
    ]);
  });

  it('does not call a two-night log healthy', async () => {
    expect(await listCodes(generateLog({dayCount: 2}))).toEqual([
      'logTooShort',
    ]);
  });

  it.each(['', 'a,b\n1,2', '\u0000\u0001binary'])(
    'reports %j as an unknown format',
    async text => {
      expect(await listCodes(text)).toEqual(['unknownFormat']);
    },
  );
});
