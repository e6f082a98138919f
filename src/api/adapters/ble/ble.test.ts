import {DeviceEventEmitter, PermissionsAndroid, Platform} from 'react-native';
import {BleManager} from 'react-native-ble-plx';

import {describeTransportContract} from '../../../../test/contract/transportContract';
import {LIGHT_ID, TestApp} from '../../../../test/helpers/TestApp';
import {
  createNativeError,
  installBlePlxStub,
} from '../../../../test/helpers/blePlxStub';
import {
  advanceTime,
  runToCompletion,
} from '../../../../test/helpers/virtualTime';
import {createBleTransport} from './index';

// BleManager is a singleton, and its constructor returns the existing instance.
afterEach(() => new BleManager().destroy());

describeTransportContract('ble-plx adapter', radio => {
  installBlePlxStub(radio);
  return createBleTransport();
});

function createBleApp({scenario, apiLevel} = {}) {
  const app = new TestApp(scenario);
  const nativeModule = installBlePlxStub(app.radio, apiLevel);
  const transport = createBleTransport();
  app.serviceOverrides = {lightTransport: transport};
  const connect = (refreshGatt = false) =>
    runToCompletion(
      transport.connect(app.light.state.peripheralId, {
        signal: new AbortController().signal,
        refreshGatt,
      }),
    );
  return {app, nativeModule, transport, connect};
}

describe('ble-plx adapter', () => {
  it('creates the manager on first use only', async () => {
    const {app, nativeModule} = createBleApp();
    expect(nativeModule.createClient).not.toHaveBeenCalled();

    await app.start();
    await app.connect();

    expect(nativeModule.createClient).toHaveBeenCalledTimes(1);
  });

  it('scans for the service with low latency and duplicates', () => {
    const {transport, nativeModule} = createBleApp();

    transport.startScan({onAdvertisement: jest.fn(), onError: jest.fn()});

    expect(nativeModule.startDeviceScan).toHaveBeenCalledWith(
      ['2fde0001-5806-4ac6-bf68-318740d4a704'],
      {allowDuplicates: true, scanMode: 2},
    );
  });

  it.each([
    {manufacturerData: null, rssi: -50},
    {manufacturerData: '//8DAW++QQ==', rssi: null},
    {manufacturerData: '//8DAW++QQ==', rssi: 127},
  ])('ignores the scan event %j', fields => {
    const onAdvertisement = jest.fn();
    createBleApp().transport.startScan({onAdvertisement, onError: jest.fn()});

    DeviceEventEmitter.emit('ScanEvent', [null, {id: 'device', ...fields}]);

    expect(onAdvertisement).not.toHaveBeenCalled();
  });

  it('connects within 10 s after errors 201 and 203', async () => {
    const {app, nativeModule} = createBleApp();
    nativeModule.connectToDevice
      .mockRejectedValueOnce(createNativeError(201))
      .mockRejectedValueOnce(createNativeError(203));
    await app.start();
    const startedAt = Date.now();

    await app.connect();

    expect(Date.now() - startedAt).toBeLessThan(10_000);
    expect(app.state.connection.status).toBe('connected');
    expect(app.radio.connectionCount).toBe(1);
  });

  it('applies the 10 s deadline to service discovery', async () => {
    const {app, nativeModule} = createBleApp();
    nativeModule.discoverAllServicesAndCharacteristicsForDevice.mockReturnValue(
      new Promise(() => {}),
    );
    await app.start();

    await expect(app.connect()).rejects.toMatchObject({code: 'connectTimeout'});

    expect(app.radio.connectionCount).toBe(0);
  });

  it('closes a link that comes up although it was cancelled', async () => {
    const {app, nativeModule} = createBleApp();
    nativeModule.cancelDeviceConnection.mockRejectedValueOnce(
      createNativeError(205),
    );
    await app.start();
    app.state.connectLight(LIGHT_ID).catch(() => {});
    await advanceTime(300);

    app.state.disconnectLight();
    await advanceTime(5000);

    expect(nativeModule.cancelDeviceConnection).toHaveBeenCalledTimes(2);
    expect(app.radio.connectionCount).toBe(0);
  });

  it('continues at MTU 23 when the MTU request fails', async () => {
    const {nativeModule, connect} = createBleApp();
    nativeModule.requestMTUForDevice.mockRejectedValue(createNativeError(206));

    expect((await connect()).mtu).toBe(23);
  });

  it('passes refreshGatt to the native connect', async () => {
    const {nativeModule, connect} = createBleApp();

    await connect(true);

    expect(nativeModule.connectToDevice.mock.calls[0][1].refreshGatt).toBe(
      'OnConnected',
    );
  });

  it('ends the link on PoweredOff without a disconnect event', async () => {
    const listener = jest.fn();
    (await createBleApp().connect()).onDisconnect(listener);

    DeviceEventEmitter.emit('StateChangeEvent', 'PoweredOff');

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('removes the listeners of a closed link', async () => {
    const {app} = createBleApp();
    await app.start();
    await app.connect();

    app.state.disconnectLight();
    await advanceTime(100);

    expect(DeviceEventEmitter.listenerCount('ReadEvent')).toBe(0);
    expect(DeviceEventEmitter.listenerCount('DisconnectionEvent')).toBe(0);
  });

  it('resolves setPriority when the native request fails', async () => {
    const {nativeModule, connect} = createBleApp();
    nativeModule.requestConnectionPriorityForDevice.mockRejectedValue(
      createNativeError(4),
    );
    const connection = await connect();

    await expect(connection.setPriority('high')).resolves.toBeUndefined();
  });
});

if (Platform.OS === 'android') {
  describe('Android permissions', () => {
    it.each([
      [30, ['ACCESS_FINE_LOCATION']],
      [31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']],
    ])('on API %i requests only %j', async (apiLevel, permissions) => {
      await createBleApp({scenario: 'permission-denied', apiLevel}).app.start();

      expect(PermissionsAndroid.requestMultiple.mock.calls).toEqual([
        [permissions.map(name => `android.permission.${name}`)],
      ]);
    });

    it('reports no denial while the prompt is open', async () => {
      const {app} = createBleApp({scenario: 'permission-denied'});
      PermissionsAndroid.requestMultiple.mockReturnValue(new Promise(() => {}));
      await app.start();

      app.phone.setForeground(false);
      await advanceTime(1000);

      expect(app.state.radioStatus).toBe('pending');
    });

    it('checks the permission again on return to the foreground', async () => {
      const {app} = createBleApp({scenario: 'permission-denied'});
      await app.start();

      app.radio.adapterState = 'ready';
      app.phone.setForeground(true);
      await advanceTime(0);

      expect(app.state.radioStatus).toBe('ready');
    });
  });
}
