import {
  LIGHT_ID,
  startApp,
  startConnectedApp,
} from '../../../test/helpers/TestApp';
import {advanceTime, waitUntil} from '../../../test/helpers/virtualTime';
import {getSettingGroups} from '../lightQueries';

const OTHER_LIGHT_ID = 'M4-24105522';

describe('connectLight', () => {
  it('saves the light with a settings snapshot', async () => {
    const app = await startConnectedApp();

    expect(app.state.savedLights[LIGHT_ID]).toMatchObject({
      firmwareVersion: '2.3.0',
      lastKnownSettings: {presetId: 1, motionEnabled: true, ambientOffLux: 30},
    });
  });

  it('fails at 10 s and stays disconnected if the light accepts after 15 s', async () => {
    const app = await startApp('slow-connect');
    const startedAt = Date.now();

    await expect(app.connect()).rejects.toMatchObject({code: 'connectTimeout'});

    expect(Date.now() - startedAt).toBe(10_000);
    await advanceTime(10_000);
    expect(app.radio.connectionCount).toBe(0);
  });

  it.each([50, 400, 800])(
    'leaves no connection when cancelled after %i ms',
    async delayMs => {
      const app = await startApp();
      const attempt = app.state.connectLight(LIGHT_ID);
      await advanceTime(delayMs);

      app.state.disconnectLight();

      await expect(attempt).rejects.toMatchObject({code: 'cancelled'});
      await advanceTime(5000);
      expect(app.radio.connectionCount).toBe(0);
    },
  );

  it('disconnects the previous light', async () => {
    const app = await startConnectedApp();

    await app.connect(OTHER_LIGHT_ID);

    expect(app.radio.lights.filter(light => light.isConnected)).toMatchObject([
      {id: OTHER_LIGHT_ID},
    ]);
  });

  it('rejects a peripheral whose info names another light', async () => {
    const app = await startApp();
    const info = {
      model: 'M3',
      serial: '99999999',
      version: '2.3.0',
      battV: 12.6,
    };
    app.light.state.faults.replyOverrides = {
      info: JSON.stringify({ok: true, info}),
    };

    await expect(app.connect()).rejects.toMatchObject({code: 'wrongLight'});

    expect(app.state.savedLights).toEqual({});
    expect(app.radio.connectionCount).toBe(0);
  });

  it('keeps the entry of a light that returns under a new peripheral id', async () => {
    const app = await startConnectedApp();
    app.state.renameLight(LIGHT_ID, {nickname: 'North gate', site: ''});
    app.state.saveDraft(LIGHT_ID, 'preset', {presetId: 7});
    await app.state.flushStorage();
    await app.restart();

    app.light.state.peripheralId = 'rotated-address';
    await app.connect();

    expect(Object.values(app.state.savedLights)).toMatchObject([
      {nickname: 'North gate'},
    ]);
    expect(app.state.drafts[LIGHT_ID].preset).toEqual({presetId: 7});
  });

  it('reads the other groups when one reply is truncated', async () => {
    const app = await startConnectedApp('bad-reply');

    expect(getSettingGroups(app.runtime.queryClient, LIGHT_ID)).toMatchObject({
      profile: {presetId: 1},
      motion: undefined,
      ambient: {ambientOnLux: 10},
    });
  });
});

describe('disconnectLight', () => {
  it('clears all values of the light', async () => {
    const app = await startConnectedApp();

    app.state.disconnectLight();

    expect(app.state).toMatchObject({connection: null, telemetry: null});
    expect(getSettingGroups(app.runtime.queryClient, LIGHT_ID)).toEqual({});
  });

  it('leaves no timer after ending a reconnect', async () => {
    const app = await startConnectedApp();
    app.light.dropLink();

    app.state.disconnectLight();
    await advanceTime(1);

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe('link loss', () => {
  it('reconnects once and resumes the readings', async () => {
    const app = await startConnectedApp();
    const connect = jest.spyOn(app.radio, 'connect');

    app.light.dropLink();
    app.light.state.lux = 55;
    await advanceTime(30_000);

    expect(connect).toHaveBeenCalledTimes(1);
    expect(app.state).toMatchObject({
      connection: {status: 'connected'},
      telemetry: {lux: 55},
    });
  });

  it('makes three attempts 2 s apart and then reports the loss', async () => {
    const app = await startConnectedApp();
    const droppedAt = Date.now();
    const attemptDelaysMs = [];
    jest
      .spyOn(app.runtime.sightings, 'findPeripheralId')
      .mockImplementation(async () => {
        attemptDelaysMs.push(Date.now() - droppedAt);
        throw new Error('Injected connect failure');
      });

    app.light.dropLink();
    await waitUntil(() => !app.state.connection);

    expect(attemptDelaysMs).toEqual([2000, 4000, 6000]);
    expect(app.state.snackbar.textKey).toBe('connection.lost');
  });

  it('reconnects to a light whose peripheral id changed', async () => {
    const app = await startConnectedApp();

    app.light.state.peripheralId = 'rotated-address';
    app.light.dropLink();
    await advanceTime(20_000);

    expect(app.state.connection.status).toBe('connected');
  });
});
