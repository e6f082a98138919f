import {createTimedProfile} from '@domain/settings';

import {startApp, startConnectedApp} from '../../../test/helpers/TestApp';
import {
  TEMPLATE_WIRE_SETTINGS,
  buildLight,
  buildSegments,
  buildTemplate,
} from '../../../test/helpers/builders';
import {
  advanceTime,
  runToCompletion,
  waitUntil,
} from '../../../test/helpers/virtualTime';

async function startRun(app, choices = {}) {
  app.state.startSetupRun({
    template: buildTemplate(),
    site: 'Park',
    namePattern: 'Pole 1',
    ...choices,
  });
  await advanceTime(500);
}

function getRow(app, light = app.light) {
  return app.state.setupRuns.current.rows.find(({id}) => id === light.id);
}

async function setUpLights(app, lightCount = 1) {
  const lights = app.radio.lights.slice(0, lightCount);
  lights.forEach(({id}) => app.state.queueSetupLight(id));
  await waitUntil(() =>
    lights.every(light => getRow(app, light).status !== 'queued'),
  );
  return lights.map(({id}) => app.state.savedLights[id]);
}

describe('setup run', () => {
  it('writes only the groups that differ', async () => {
    const app = await startApp();
    app.light.state.settings.motion = TEMPLATE_WIRE_SETTINGS.motion;
    await startRun(app);

    await setUpLights(app);

    expect(getRow(app)).toMatchObject({
      status: 'verified',
      writtenGroups: ['profile', 'ambient'],
    });
  });

  it('keeps an existing nickname and site', async () => {
    const app = await startConnectedApp();
    const labels = {nickname: 'North gate', site: 'Harbour'};
    app.state.renameLight(app.light.id, labels);
    await startRun(app);

    expect(await setUpLights(app)).toMatchObject([labels]);
  });

  it('gives no number twice at a site', async () => {
    const app = await startConnectedApp();
    app.state.renameLight(app.light.id, {nickname: 'Pole 2', site: 'park'});
    await startRun(app);

    const lights = await setUpLights(app, 3);

    expect(lights.map(({nickname}) => nickname)).toEqual([
      'Pole 2',
      'Pole 1',
      'Pole 3',
    ]);
  });

  it('sets the clock for clock segments even if the settings match', async () => {
    const app = await startApp();
    await startRun(app, {
      template: buildTemplate(
        createTimedProfile(buildSegments({clockTime: '22:00'})),
      ),
    });
    await setUpLights(app);
    app.light.state.clockOffsetSec = 3600;

    await setUpLights(app);

    expect(Math.abs(app.light.state.clockOffsetSec)).toBeLessThanOrEqual(1);
  });

  it('records a failure and continues with the next light', async () => {
    const app = await startApp();
    app.light.state.faults.refusedKeys = ['motion'];
    await startRun(app);

    await setUpLights(app, 2);

    expect(getRow(app)).toMatchObject({
      status: 'failed',
      errorCode: 'settingsNotAccepted',
      writtenGroups: ['profile'],
    });
    expect(getRow(app, app.radio.lights[1]).status).toBe('verified');
  });

  it.each([300, 700, 900, 1200, 1500, 1750])(
    'fails a light that leaves range after %i ms',
    async delayMs => {
      const app = await startApp();
      await startRun(app);
      setTimeout(() => app.light.setInRange(false), delayMs);

      await setUpLights(app);

      expect(getRow(app).status).toBe('failed');
    },
  );

  it('keeps the number of a failed light for its retry', async () => {
    const app = await startApp();
    app.light.state.faults.ignoresWrites = true;
    await startRun(app);
    await setUpLights(app, 2);
    app.light.state.faults = {};

    expect(await setUpLights(app)).toMatchObject([{nickname: 'Pole 1'}]);
  });

  it('does not contact a light whose choice was taken back', async () => {
    const app = await startApp();
    const otherLight = app.radio.lights[1];
    await startRun(app);
    app.state.blinkSetupLight(otherLight.id);
    app.state.queueSetupLight(app.light.id);

    app.state.unqueueSetupLight(app.light.id);
    await advanceTime(10_000);

    expect(app.light.state.receivedCommands).toEqual([]);
  });

  it('notes a light that lacks the clock which the template needs', async () => {
    const app = await startApp('no-clock');
    await startRun(app, {
      template: buildTemplate(
        createTimedProfile(buildSegments({clockTime: '22:00'})),
      ),
    });

    await setUpLights(app);

    expect(getRow(app)).toMatchObject({status: 'verified', lacksClock: true});
  });

  it('keeps the queue while Bluetooth is off', async () => {
    const app = await startApp();
    await startRun(app);
    app.radio.setAdapterState('bluetoothOff');
    setTimeout(() => app.radio.setAdapterState('ready'), 4000);

    await setUpLights(app);

    expect(getRow(app).status).toBe('verified');
  });

  it('refuses another write to the light in progress', async () => {
    const app = await startApp();
    await startRun(app, {chosenLights: [buildLight()]});
    await waitUntil(() => app.state.setupActivity?.step === 'writing');

    const result = await app.state.applySettings(app.light.id, {
      ambient: {ambientOnLux: 1, ambientOffLux: 9},
    });

    expect(result.errorCode).toBe('disconnected');
  });

  it('blinks a light without saving or writing to it', async () => {
    const app = await startApp();
    await startRun(app);

    await runToCompletion(app.state.blinkSetupLight(app.light.id));

    expect(app.light.state.receivedCommands).toEqual(['get', 'identify']);
    expect(app.state.savedLights).toEqual({});
  });

  it('sets up a light of a return visit when it comes into range', async () => {
    const app = await startApp();
    app.light.setInRange(false);
    await startRun(app, {chosenLights: [buildLight()]});
    await advanceTime(60_000);

    app.light.setInRange(true);
    await advanceTime(5000);

    expect(app.state.setupRuns.current.rows).toMatchObject([
      {status: 'verified'},
    ]);
  });

  it('comes back paused after a restart and can be resumed', async () => {
    const app = await startApp();
    await startRun(app, {chosenLights: [buildLight()]});
    await waitUntil(() => app.state.setupActivity?.step === 'writing');

    await app.restart();
    await advanceTime(10_000);
    expect(getRow(app).status).toBe('queued');

    app.state.resumeSetupRun();
    await advanceTime(5000);
    expect(app.light.state.settings).toEqual(TEMPLATE_WIRE_SETTINGS);
  });

  it('uses one scan start for all lights', async () => {
    const app = await startApp();
    await startRun(app);

    await setUpLights(app, 6);

    expect(app.radio.scanStartTimes).toHaveLength(1);
  });

  it('keeps the screen on until it is finished', async () => {
    const app = await startApp();
    await startRun(app);
    expect(app.phone.keepAwakeLockCount).toBe(1);

    app.state.finishSetupRun();

    expect(app.phone.keepAwakeLockCount).toBe(0);
  });
});
