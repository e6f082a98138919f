import {startApp} from '../../../test/helpers/TestApp';
import {advanceTime} from '../../../test/helpers/virtualTime';

async function startScanningApp(scenario?: string) {
  const app = await startApp(scenario);
  const stopWatching = app.state.watchNearbyLights();
  await advanceTime(500);
  return {app, stopWatching};
}

function listModels(app) {
  return app.state.nearbyLights.map(({model}) => model).join(' ');
}

describe('nearby lights', () => {
  it('lists only supported lights, strongest first', async () => {
    const {app} = await startScanningApp();

    expect(listModels(app)).toBe('M3 M4 M5 M1 M2 M6');
  });

  it('keeps the row order when a signal changes', async () => {
    const {app} = await startScanningApp();

    app.light.state.rssi = -99;
    await advanceTime(5000);

    expect(app.state.nearbyLights[0]).toMatchObject({model: 'M3', rssi: -99});
  });

  it('appends a late arrival with the strongest signal', async () => {
    const app = await startApp();
    app.light.setInRange(false);
    app.state.watchNearbyLights();
    await advanceTime(500);

    app.light.setInRange(true);
    await advanceTime(500);

    expect(listModels(app)).toBe('M4 M5 M1 M2 M6 M3');
  });

  it('sorts by signal on refresh', async () => {
    const {app} = await startScanningApp();
    app.light.state.rssi = -99;
    await advanceTime(5000);

    app.state.refreshNearbyLights();

    expect(listModels(app)).toBe('M4 M5 M1 M2 M6 M3');
  });

  it('marks a light unseen for 10 s as out of range', async () => {
    const {app} = await startScanningApp();

    app.light.setInRange(false);
    await advanceTime(10_500);

    expect(app.state.nearbyLights[0]).toMatchObject({
      model: 'M3',
      isInRange: false,
    });
  });

  it('clears the list when no light is left in range', async () => {
    const {app} = await startScanningApp();

    app.radio.lights.forEach(light => light.setInRange(false));
    await advanceTime(10_500);

    expect(app.state.nearbyLights).toEqual([]);
  });

  it('ends the searching state after 3 s', async () => {
    const {app} = await startScanningApp('empty');
    await advanceTime(2400);
    expect(app.state.isSearching).toBe(true);

    await advanceTime(500);

    expect(app.state.isSearching).toBe(false);
  });

  it('writes nothing to storage', async () => {
    const {app} = await startScanningApp();

    expect(app.phone.valueWriteCount).toBe(0);
  });
});

describe('scan control', () => {
  it('stops when the last watcher unsubscribes', async () => {
    const {app, stopWatching} = await startScanningApp();

    stopWatching();

    expect(app.radio.isScanning).toBe(false);
  });

  it('stops in the background', async () => {
    const {app} = await startScanningApp();

    app.phone.setForeground(false);

    expect(app.radio.isScanning).toBe(false);
  });

  it('finds a light after ten refreshes and six returns within 30 s', async () => {
    const app = await startApp('out-of-range');
    for (let visitIndex = 0; visitIndex < 6; visitIndex += 1) {
      const stopWatching = app.state.watchNearbyLights();
      app.state.refreshNearbyLights();
      app.state.refreshNearbyLights();
      await advanceTime(1000);
      stopWatching();
    }

    app.state.watchNearbyLights();
    app.light.setInRange(true);
    await advanceTime(500);

    expect(listModels(app)).toBe('M3');
  });

  it('stays in the searching state while the start budget defers the scan', async () => {
    const {app} = await startScanningApp('empty');
    for (let switchIndex = 0; switchIndex < 6; switchIndex += 1) {
      app.phone.setForeground(false);
      app.phone.setForeground(true);
    }

    await advanceTime(20_000);
    expect(app.state).toMatchObject({isSearching: true, radioStatus: 'ready'});

    await advanceTime(12_000);
    expect(app.radio.isScanning).toBe(true);
  });

  it('starts exactly one scan after 20 s of unknown adapter state', async () => {
    const app = await startApp();
    app.radio.setAdapterState('pending');
    app.state.watchNearbyLights();
    await advanceTime(20_000);
    expect(app.state).toMatchObject({
      radioStatus: 'pending',
      isSearching: true,
    });

    app.radio.setAdapterState('ready');
    await advanceTime(5000);

    expect(app.radio.scanStartTimes).toHaveLength(1);
  });

  it('renews a long scan before Android downgrades it', async () => {
    const {app} = await startScanningApp('empty');

    await advanceTime(5 * 60_000);

    expect(app.radio.scanStartTimes).toHaveLength(2);
  });
});
