import {
  DeviceEventEmitter,
  NativeModules,
  PermissionsAndroid,
  Platform,
} from 'react-native';

import {UUIDS} from '../../dev/simulator/wire';

const NATIVE_STATES = {
  pending: 'Unknown',
  ready: 'PoweredOn',
  bluetoothOff: 'PoweredOff',
  bluetoothUnsupported: 'Unsupported',
  // Android never reports Unauthorized.
  permissionDenied: Platform.OS === 'ios' ? 'Unauthorized' : 'PoweredOn',
};

/** The native module reports an error as JSON in the message. */
export function createNativeError(errorCode: number) {
  return new Error(JSON.stringify({errorCode, reason: null}));
}

function encodeBase64(bytes: Uint8Array) {
  return Buffer.from(bytes).toString('base64');
}

function createScanMethods(radio) {
  let stopScan;
  return {
    startDeviceScan: () => {
      stopScan = radio.startScan({
        onAdvertisement: ({peripheralId, manufacturerData, rssi}) =>
          DeviceEventEmitter.emit('ScanEvent', [
            null,
            {
              id: peripheralId,
              rssi,
              manufacturerData: encodeBase64(manufacturerData),
            },
          ]),
        onError: ({code}) =>
          DeviceEventEmitter.emit('ScanEvent', [
            createNativeError(code === 'locationOff' ? 601 : 600).message,
            null,
          ]),
      });
    },
    stopDeviceScan: () => stopScan?.(),
  };
}

function createLinkMethods(radio) {
  const links = new Map();
  const monitorRejections = new Map();

  function endLink(id) {
    links.delete(id);
    // The event also fires for a cancel and for a failed attempt.
    DeviceEventEmitter.emit('DisconnectionEvent', [null, {id}]);
  }

  async function runOnLink(id, serviceUuid, operation) {
    const link = links.get(id);
    if (!link?.connection) {
      throw createNativeError(205);
    }
    if (!link.isDiscovered || serviceUuid !== UUIDS.service) {
      throw createNativeError(302);
    }
    return operation(link.connection).catch(({code}) => {
      throw createNativeError(code === 'commandFailed' ? 401 : 201);
    });
  }

  return {
    isDeviceConnected: async id => Boolean(links.get(id)?.connection),
    connectToDevice: async (id, {timeout}) => {
      const link = {controller: new AbortController()};
      links.set(id, link);
      const timer = setTimeout(() => link.controller.abort(), timeout);
      try {
        link.connection = await radio.connect(id, {
          signal: link.controller.signal,
        });
      } catch ({code}) {
        endLink(id);
        throw createNativeError(code === 'cancelled' ? 2 : 102);
      } finally {
        clearTimeout(timer);
      }
      link.connection.onDisconnect(() => endLink(id));
      return {id, mtu: 23};
    },
    cancelDeviceConnection: async id => {
      if (!links.has(id)) {
        throw createNativeError(205);
      }
      links.get(id).controller.abort();
      return {id};
    },
    discoverAllServicesAndCharacteristicsForDevice: async id => {
      links.get(id).isDiscovered = true;
      return {id, mtu: 23};
    },
    servicesForDevice: async () => [{uuid: UUIDS.service}],
    requestMTUForDevice: async (id, mtu) => ({
      id,
      mtu: Math.min(mtu, radio.linkProfile.mtu),
    }),
    requestConnectionPriorityForDevice: async id => ({id}),
    readCharacteristicForDevice: (id, serviceUuid, uuid) =>
      runOnLink(id, serviceUuid, async connection => ({
        value: encodeBase64(await connection.read(uuid)),
      })),
    writeCharacteristicForDevice: (
      id,
      serviceUuid,
      uuid,
      base64,
      withResponse,
    ) =>
      runOnLink(id, serviceUuid, async connection => {
        const value = Uint8Array.from(Buffer.from(base64, 'base64'));
        await (withResponse
          ? connection.write(uuid, value)
          : connection.writeWithoutResponse(uuid, value));
        return {};
      }),
    monitorCharacteristicForDevice: (id, serviceUuid, uuid, transactionId) =>
      runOnLink(id, serviceUuid, connection => {
        connection.monitor(uuid, value =>
          DeviceEventEmitter.emit('ReadEvent', [
            null,
            {value: encodeBase64(value)},
            transactionId,
          ]),
        );
        return new Promise((_resolve, reject) => {
          monitorRejections.set(transactionId, () => reject({}));
          connection.onDisconnect(() => reject({}));
        });
      }),
    cancelTransaction: transactionId =>
      monitorRejections.get(transactionId)?.(),
  };
}

/**
 * Implements `NativeModules.BlePlx` on a SimulatedRadio, so that ble-plx's own
 * JavaScript runs unchanged. Every method is a Jest mock.
 */
export function installBlePlxStub(radio, apiLevel = 34) {
  const methods = {
    createClient: () => {},
    destroyClient: async () => {},
    addListener: () => {},
    removeListeners: () => {},
    state: async () => NATIVE_STATES[radio.adapterState],
    ...createScanMethods(radio),
    ...createLinkMethods(radio),
  };
  for (const [name, method] of Object.entries(methods)) {
    NativeModules.BlePlx[name] = jest.fn(method);
  }
  for (const name of ['Scan', 'Read', 'StateChange', 'Disconnection']) {
    NativeModules.BlePlx[`${name}Event`] = `${name}Event`;
  }
  radio.watchAdapterState(state =>
    DeviceEventEmitter.emit('StateChangeEvent', NATIVE_STATES[state]),
  );

  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  PermissionsAndroid.check = jest.fn(
    async () => radio.adapterState !== 'permissionDenied',
  );
  PermissionsAndroid.requestMultiple = jest.fn(async () => ({}));
  return NativeModules.BlePlx;
}
