import {createPresetProfile, createTimedProfile} from '@domain/settings';

import {
  LIGHT_ID,
  startApp,
  startConnectedApp,
} from '../../../test/helpers/TestApp';
import {
  buildLongestSegments,
  buildSegments,
} from '../../../test/helpers/builders';
import {runToCompletion} from '../../../test/helpers/virtualTime';

const ambient = {ambientOnLux: 20, ambientOffLux: 25};
const clockProfile = createTimedProfile(buildSegments({clockTime: '22:00'}));

function applySettings(app, target) {
  return runToCompletion(app.state.applySettings(LIGHT_ID, target));
}

describe('applySettings', () => {
  it('stores the read-back in the snapshot', async () => {
    const app = await startConnectedApp();

    expect(await applySettings(app, {ambient})).toEqual({
      writtenGroups: ['ambient'],
      errorCode: null,
    });

    expect(app.state.savedLights[LIGHT_ID].lastKnownSettings).toMatchObject(
      ambient,
    );
  });

  it.each(['write-ignored', 'write-refused'])(
    'reports the actual values for %s',
    async scenario => {
      const app = await startConnectedApp(scenario);

      expect(await applySettings(app, {ambient})).toEqual({
        writtenGroups: [],
        errorCode: 'settingsNotAccepted',
        mismatch: {
          group: 'ambient',
          actualValue: {ambientOnLux: 10, ambientOffLux: 30},
        },
      });
    },
  );

  it('names the groups that were written before a failure', async () => {
    const app = await startConnectedApp();
    app.light.state.faults.refusedKeys = ['ambient'];

    const result = await applySettings(app, {
      profile: createPresetProfile(7),
      ambient,
    });

    expect(result.writtenGroups).toEqual(['profile']);
  });

  it.each([
    ['dropAfterStoring', null],
    ['dropBeforeStoring', 'settingsNotAccepted'],
  ])('lets the read-back decide after %s', async (fault, expectedCode) => {
    const app = await startConnectedApp();
    app.light.state.faults.nextWrite = fault;

    expect((await applySettings(app, {ambient})).errorCode).toBe(expectedCode);
  });

  it('reports disconnected if the light does not return', async () => {
    const app = await startConnectedApp();
    const write = app.state.applySettings(LIGHT_ID, {ambient});

    app.light.setInRange(false);

    expect((await runToCompletion(write)).errorCode).toBe('disconnected');
  });

  it('keeps no snapshot after a write that was never read back', async () => {
    const app = await startConnectedApp();
    app.light.state.faults.nextWrite = 'dropAfterStoring';
    app.light.state.isInRange = false;

    await applySettings(app, {ambient});

    expect(app.state.savedLights[LIGHT_ID].lastKnownSettings).toBeNull();
  });

  it('lets the read-back decide after a garbled reply', async () => {
    const app = await startConnectedApp();
    app.light.state.faults.replyOverrides = {set: '{"ok":tr'};

    expect(
      (await applySettings(app, {ambient})).mismatch.actualValue.ambientOnLux,
    ).toBe(10);
  });

  it('recovers from a write that never settles', async () => {
    const app = await startConnectedApp('write-hangs');

    expect((await applySettings(app, {ambient})).errorCode).toBe(
      'commandTimeout',
    );
    expect((await applySettings(app, {ambient})).errorCode).toBeNull();
  });

  it.each([23, 185, 247])(
    'verifies the longest schedule at MTU %i',
    async mtu => {
      const app = await startApp();
      app.radio.linkProfile = {...app.radio.linkProfile, mtu};
      await app.connect();

      const result = await applySettings(app, {
        profile: createTimedProfile(buildLongestSegments()),
      });

      expect(result.errorCode).toBeNull();
      expect(app.light.state.settings.profile.segments).toHaveLength(8);
    },
  );

  it('keeps the replies of concurrent writes apart', async () => {
    const app = await startConnectedApp();

    const results = await runToCompletion(
      Promise.all([
        app.state.applySettings(LIGHT_ID, {ambient}),
        app.state.applySettings(LIGHT_ID, {profile: createPresetProfile(7)}),
      ]),
    );

    expect(results).toMatchObject([{errorCode: null}, {errorCode: null}]);
  });

  it('never writes to a light that was connected in the meantime', async () => {
    const app = await startConnectedApp();
    const otherLight = app.radio.lights[1];
    app.light.dropLink();
    const write = app.state.applySettings(LIGHT_ID, {ambient});

    await app.connect(otherLight.id);

    expect((await write).errorCode).toBe('disconnected');
    expect(otherLight.state.receivedCommands).not.toContain('set');
  });

  it('sets the clock with a schedule that has a clock segment', async () => {
    const app = await startConnectedApp('wrong-clock');

    await applySettings(app, {profile: clockProfile});

    expect(Math.abs(app.light.state.clockOffsetSec)).toBeLessThanOrEqual(1);
  });

  it('leaves the clock alone without a clock segment', async () => {
    const app = await startConnectedApp('wrong-clock');

    await applySettings(app, {profile: createTimedProfile(buildSegments({}))});

    expect(app.light.state.clockOffsetSec).toBe(-5700);
  });

  it('applies a clock segment to a light without the clock command', async () => {
    const app = await startConnectedApp('no-clock');

    expect(
      (await applySettings(app, {profile: clockProfile})).errorCode,
    ).toBeNull();
  });

  it('reports a refused clock after writing the schedule', async () => {
    const app = await startConnectedApp();
    app.light.state.faults.refusedKeys = ['clock'];

    expect(await applySettings(app, {profile: clockProfile})).toEqual({
      writtenGroups: ['profile'],
      errorCode: 'clockNotSet',
    });
  });
});
