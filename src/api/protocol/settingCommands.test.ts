import fc from 'fast-check';

import {createTimedProfile} from '@domain/settings';

import {buildLongestSegments, encodeText} from '../../../test/helpers/builders';
import {scheduleArbitrary} from '../../../test/helpers/scheduleArbitrary';
import {encodeJson} from '../json';
import {parseReply} from './command';
import {
  buildGetSettingCommand,
  buildSetSettingCommand,
} from './settingCommands';

const MOTION = {motionEnabled: true, motionHoldSec: 60, motionIdlePct: 20};

function parseMotionReply(text) {
  return parseReply(buildGetSettingCommand('motion'), encodeText(text));
}

describe('setting commands', () => {
  it('encodes the motion request of the specification', () => {
    expect(
      JSON.stringify(buildSetSettingCommand('motion', MOTION).request),
    ).toBe('{"cmd":"set","motion":{"on":true,"holdSec":60,"idlePct":20}}');
  });

  it('encodes the longest schedule in 469 bytes', () => {
    const {request} = buildSetSettingCommand(
      'profile',
      createTimedProfile(buildLongestSegments()),
    );

    expect(encodeJson(request)).toHaveLength(469);
  });

  it('decodes every schedule that it encodes', () => {
    fc.assert(
      fc.property(scheduleArbitrary.map(createTimedProfile), profile => {
        const {request} = buildSetSettingCommand('profile', profile);
        const reply = encodeJson({ok: true, profile: request.profile});

        expect(parseReply(buildGetSettingCommand('profile'), reply)).toEqual(
          profile,
        );
      }),
    );
  });

  it('ignores unknown reply fields', () => {
    expect(
      parseMotionReply(
        '{"ok":true,"seq":4,"motion":{"on":true,"holdSec":60,"idlePct":20,"zone":2}}',
      ),
    ).toEqual(MOTION);
  });

  it.each([
    '{"ok":false,"err":"range"}',
    '{"ok":false,"err":"overheated"}',
    '{"ok":false}',
  ])('treats %s as a refusal', text => {
    expect(() => parseMotionReply(text)).toThrow(
      expect.objectContaining({code: 'commandRefused'}),
    );
  });

  it.each([
    '',
    'null',
    '{"ok":true}',
    '{"ok":true,"motion":{"on":tr',
    '{"ok":true,"motion":{"on":true,"holdSec":9000,"idlePct":20}}',
  ])('rejects the reply %j', text => {
    expect(() => parseMotionReply(text)).toThrow(
      expect.objectContaining({code: 'invalidReply'}),
    );
  });
});
