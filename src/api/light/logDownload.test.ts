import {createRandomBytes} from '../../../dev/randomBytes';
import {LINK_PROFILES} from '../../../dev/simulator/linkProfiles';
import {encodeText} from '../../../test/helpers/builders';
import {
  areBytesEqual,
  createLinkedLight,
} from '../../../test/helpers/linkedLight';
import {advanceTime, runToCompletion} from '../../../test/helpers/virtualTime';
import {computeCrc} from '../protocol/crc';
import {downloadLog} from './logDownload';

function startDownload({sizeBytes = 18_000, faults = {}, profile} = {}) {
  const content = createRandomBytes(sizeBytes);
  const link = createLinkedLight({createLog: () => content, faults}, profile);
  const sendCommand = jest.spyOn(link.client, 'sendCommand');
  const download = downloadLog(link.client, link.options);
  return {
    ...link,
    content,
    sendCommand,
    waitForResult: () => runToCompletion(download),
  };
}

describe('downloadLog', () => {
  it.each([0, 1, 180, 181, 4 * 1024 * 1024])(
    'downloads %i bytes',
    async sizeBytes => {
      const {content, waitForResult} = startDownload({sizeBytes});

      expect(areBytesEqual(await waitForResult(), content)).toBe(true);
    },
  );

  it.each([
    ['swapped chunks', {logSwapRate: 0.3}],
    ['duplicated chunks', {logDuplicateRate: 0.3}],
    ['loss of the first and last chunk', {lostLogChunkIndexes: [0, 99]}],
    [
      'more than 32 gaps',
      {lostLogChunkIndexes: Array.from({length: 50}, (_, index) => index * 2)},
    ],
    ['a stall at 60%', {logStallFraction: 0.6}],
    ['one chunk every 2.5 s', {logChunkDelayMs: 2500}],
  ])('returns the exact bytes with %s', async (_description, faults) => {
    const {content, waitForResult} = startDownload({faults});

    expect(areBytesEqual(await waitForResult(), content)).toBe(true);
  });

  it('requests an out-of-order chunk again', async () => {
    const {sendCommand, waitForResult} = startDownload({
      sizeBytes: 360,
      faults: {logSwapRate: 1},
    });

    await waitForResult();

    const requestedRanges = sendCommand.mock.calls.flatMap(
      ([{request}]) => request.ranges ?? [],
    );
    expect(requestedRanges).toEqual([
      [0, 1],
      [0, 0],
    ]);
  });

  it.each([
    ['logCrcMismatch', {faults: {logCorruptionRate: 0.1}}],
    ['transferStalled', {faults: {logLossRate: 1}}],
    ['mtuTooSmall', {profile: {...LINK_PROFILES.ios, mtu: 23}}],
  ])('fails with %s', async (code, options) => {
    await expect(startDownload(options).waitForResult()).rejects.toMatchObject({
      code,
    });
  });

  it('refuses a size above 4 MiB without requesting a chunk', async () => {
    const {light, waitForResult} = startDownload({
      faults: {announcedLogBytes: 4 * 1024 * 1024 + 1},
    });

    await expect(waitForResult()).rejects.toMatchObject({code: 'logTooLarge'});

    expect(light.state.receivedCommands).not.toContain('readLog');
  });

  it('sends closeLog after a cancel', async () => {
    const {light, controller, waitForResult} = startDownload();
    await advanceTime(600);

    controller.abort();

    await expect(waitForResult()).rejects.toMatchObject({code: 'cancelled'});
    await advanceTime(500);
    expect(light.state.receivedCommands.at(-1)).toBe('closeLog');
  });

  it('returns to balanced priority', async () => {
    const {connection, waitForResult} = startDownload();
    const setPriority = jest.spyOn(connection, 'setPriority');

    await waitForResult();

    expect(setPriority).toHaveBeenLastCalledWith('balanced');
  });
});

describe('computeCrc', () => {
  it('matches the CRC-32 check value', () => {
    expect(computeCrc(encodeText('123456789'))).toBe('cbf43926');
  });
});
