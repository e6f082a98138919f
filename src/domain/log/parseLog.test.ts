import {parseLog} from './parseLog';

const HEADER =
  'time,battV,chargeW,loadW,brightnessPct,lux,tempC,motionCount,event';
const ROWS = [
  '2027-01-07T16:45:00+05:30,12.86,1.5,0.1,0,43,-2,0,',
  '2027-01-07T17:00:00+05:30,12.84,0.0,36.5,95,6,-3,2,dusk',
  '2027-01-07T17:15:00+05:30,11.10,0.0,0.1,0,0,-3,1,low_battery',
];
const LINES = [HEADER, ...ROWS];

function mapCells(transformCells) {
  return LINES.map(line => transformCells(line.split(',')).join(',')).join(
    '\n',
  );
}

describe('parseLog', () => {
  it('reads a row in the local time of the light', async () => {
    const {rows} = await parseLog(LINES.join('\n'));

    expect(rows[1]).toEqual({
      epochMs: Date.UTC(2027, 0, 7, 11, 30),
      localMs: Date.UTC(2027, 0, 7, 17),
      battV: 12.84,
      chargeW: 0,
      loadW: 36.5,
      brightnessPct: 95,
      lux: 6,
      tempC: -3,
      motionCount: 2,
      event: 'dusk',
    });
  });

  it.each([
    ['CRLF', LINES.join('\r\n')],
    ['a byte-order mark', `\uFEFF${LINES.join('\n')}`],
    ['empty rows', `\n${LINES.join('\n\n,,,\n')}\n`],
    ['a title row', `Light log\n${LINES.join('\n')}`],
    ['an upper-case header', [HEADER.toUpperCase(), ...ROWS].join('\n')],
    ['reordered columns', mapCells(cells => cells.reverse())],
    ['an extra column', mapCells(cells => ['extra', ...cells])],
    ['quoted cells', mapCells(cells => cells.map(cell => `"${cell}"`))],
    ['padded cells', mapCells(cells => cells.map(cell => ` ${cell} `))],
    ['semicolons', LINES.join('\n').replaceAll(',', ';')],
    ['offsets without a colon', LINES.join('\n').replaceAll('+05:30', '+0530')],
  ])('gives the clean result with %s', async (_description, text) => {
    expect(await parseLog(text)).toEqual(await parseLog(LINES.join('\n')));
  });

  it.each(['', 'n/a', '-5', '"12.84', '12,84'])(
    'counts a row with battV %j as damaged',
    async cell => {
      const log = await parseLog(LINES.join('\n').replace('12.84', cell));

      expect(log).toMatchObject({
        damagedRowCount: 1,
        clockJumpCount: 0,
        rows: [{battV: 12.86}, {battV: 11.1}],
      });
    },
  );

  it.each([4, 30, 50])(
    'counts a last row that lacks %i characters as damaged',
    async length => {
      expect(
        (await parseLog(LINES.join('\n').slice(0, -length))).damagedRowCount,
      ).toBe(1);
    },
  );

  it.each(['2000-01-01T00:00', '2027-01-07T17:00', '2027-01-09T17:15'])(
    'counts a clock jump to %s and keeps the row',
    async time => {
      const log = await parseLog(
        LINES.join('\n').replace('2027-01-07T17:15', time),
      );

      expect(log).toMatchObject({clockJumpCount: 1, damagedRowCount: 0});
    },
  );

  it('does not count a change of UTC offset as a clock jump', async () => {
    const text = LINES.join('\n').replace('17:15:00+05:30', '18:15:00+06:30');

    expect((await parseLog(text)).clockJumpCount).toBe(0);
  });
});
