import {createSimulation} from '../../dev/scenarios';
import {UUIDS} from '../../dev/simulator/wire';
import {encodeText} from '../helpers/builders';
import {advanceTime, runToCompletion} from '../helpers/virtualTime';

/** The behaviour that the light client expects of every LightTransport. */
export function describeTransportContract(name: string, createTransport) {
  describe(`LightTransport contract: ${name}`, () => {
    let radio;
    let light;
    let transport;
    let controller;

    beforeEach(() => {
      jest.clearAllTimers();
      ({radio} = createSimulation());
      [light] = radio.lights;
      transport = createTransport(radio);
      controller = new AbortController();
    });

    function startConnect(signal = controller.signal) {
      return transport.connect(light.state.peripheralId, {
        signal,
        refreshGatt: false,
      });
    }

    async function sendRequest(connection, request) {
      await runToCompletion(
        connection.write(UUIDS.command, encodeText(JSON.stringify(request))),
      );
      const reply = await runToCompletion(connection.read(UUIDS.command));
      return JSON.parse(new TextDecoder().decode(reply));
    }

    async function watchAdapterState() {
      const listener = jest.fn();
      transport.watchAdapterState(listener);
      await transport.requestPermission();
      await advanceTime(0);
      return listener;
    }

    function startScan() {
      const listener = {onAdvertisement: jest.fn(), onError: jest.fn()};
      return {...listener, stopScan: transport.startScan(listener)};
    }

    it.each([
      'pending',
      'ready',
      'bluetoothOff',
      'bluetoothUnsupported',
      'permissionDenied',
    ])('reports the initial adapter state %s', async state => {
      radio.adapterState = state;

      expect(await watchAdapterState()).toHaveBeenLastCalledWith(state);
    });

    it('reports a change of the adapter state', async () => {
      const listener = await watchAdapterState();

      radio.setAdapterState('bluetoothOff');

      expect(listener).toHaveBeenLastCalledWith('bluetoothOff');
    });

    it('reports advertisements with their manufacturer data', async () => {
      const {onAdvertisement} = startScan();
      await advanceTime(200);

      expect(onAdvertisement).toHaveBeenCalledWith(light.createAdvertisement());
    });

    it('stops the scan on unsubscribe', async () => {
      startScan().stopScan();
      await advanceTime(200);

      expect(radio.isScanning).toBe(false);
    });

    it('reports locationOff to the scan listener', async () => {
      radio.isLocationOn = false;
      const {onError} = startScan();
      await advanceTime(200);

      expect(onError.mock.calls).toMatchObject([[{code: 'locationOff'}]]);
    });

    it('resolves connect with the negotiated MTU', async () => {
      expect((await runToCompletion(startConnect())).mtu).toBe(185);
    });

    it('carries a request and its reply', async () => {
      const connection = await runToCompletion(startConnect());

      const reply = await sendRequest(connection, {cmd: 'get', key: 'info'});

      expect(reply.info.serial).toBe('24100417');
    });

    it('writes only the bytes of a subarray', async () => {
      const connection = await runToCompletion(startConnect());
      const value = encodeText('xx{"cmd":"identify"}xx').subarray(2, -2);

      await runToCompletion(connection.write(UUIDS.command, value));

      expect(light.state.receivedCommands).toEqual(['identify']);
    });

    it('rejects a value above 512 bytes with commandFailed', async () => {
      const connection = await runToCompletion(startConnect());

      await expect(
        connection.write(UUIDS.command, new Uint8Array(513)),
      ).rejects.toMatchObject({code: 'commandFailed'});
    });

    it('delivers a write without response', async () => {
      const connection = await runToCompletion(startConnect());

      await connection.writeWithoutResponse(
        UUIDS.firmwareData,
        new Uint8Array(20),
      );
      await advanceTime(100);

      expect(light.state.receivedChunkCount).toBe(1);
    });

    it('delivers notifications to the monitor', async () => {
      const connection = await runToCompletion(startConnect());
      const texts = [];

      connection.monitor(UUIDS.telemetry, value =>
        texts.push(new TextDecoder().decode(value)),
      );
      await advanceTime(1000);

      expect(texts).toEqual(['{"lux":14,"battV":12.6}']);
    });

    it.each([
      ['a link drop', () => light.dropLink()],
      ['Bluetooth switching off', () => radio.setAdapterState('bluetoothOff')],
      ['disconnect()', connection => connection.disconnect()],
      ['an abort', () => controller.abort()],
    ])('calls onDisconnect once after %s', async (_cause, endLink) => {
      const connection = await runToCompletion(startConnect());
      const listener = jest.fn();
      connection.monitor(UUIDS.telemetry, () => {});
      connection.onDisconnect(listener);

      endLink(connection);
      await advanceTime(1000);

      expect(listener).toHaveBeenCalledTimes(1);
      expect(radio.connectionCount).toBe(0);
    });

    it('rejects a pending write with disconnected when the link drops', async () => {
      const connection = await runToCompletion(startConnect());
      const write = connection.write(UUIDS.command, encodeText('{}'));

      light.dropLink();

      await expect(runToCompletion(write)).rejects.toMatchObject({
        code: 'disconnected',
      });
    });

    it('keeps a closed connection from using a newer link', async () => {
      const closedConnection = await runToCompletion(startConnect());
      light.dropLink();
      await runToCompletion(startConnect());

      await closedConnection.disconnect();

      await expect(
        sendRequest(closedConnection, {cmd: 'identify'}),
      ).rejects.toMatchObject({code: 'disconnected'});
      expect(radio.connectionCount).toBe(1);
    });

    it('leaves no connection after an aborted connect', async () => {
      const attempt = startConnect();
      await advanceTime(100);

      controller.abort();

      await expect(attempt).rejects.toMatchObject({code: 'cancelled'});
      await advanceTime(20_000);
      expect(radio.connectionCount).toBe(0);
    });

    it('connects directly after an aborted connect', async () => {
      startConnect().catch(() => {});
      await advanceTime(100);
      controller.abort();

      const connection = await runToCompletion(
        startConnect(new AbortController().signal),
      );

      expect(await sendRequest(connection, {cmd: 'identify'})).toEqual({
        ok: true,
      });
    });
  });
}
