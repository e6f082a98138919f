import {type ReceivedImage, createFirmwareReceiver} from './firmwareReceiver';
import {type LightState, isFaultDrawn} from './lightState';
import type {Message} from './linkModel';
import {createLogStreamer} from './logStreamer';
import {handleGet, handleSet} from './settingHandlers';
import {
  MAX_ATTRIBUTE_BYTES,
  UUIDS,
  type WireReply,
  type WireRequest,
  createRefusal,
  serializeJson,
} from './wire';

const TELEMETRY_INTERVAL_MS = 2000;
const HANG_DURATION_MS = 60 * 60_000;

interface GattServerEvents {
  onNotificationReady(): void;
  dropLink(): void;
  bootImage(image: ReceivedImage): void;
}

/** The light's side of one connection. */
interface GattServer {
  /** Returns the time until the light acknowledges the write. */
  writeCommand(value: Uint8Array): number;
  readReply(): Uint8Array;
  writeFirmwareData(value: Uint8Array): void;
  startTelemetry(): void;
  takeNotification(): Message | undefined;
  close(): void;
}

function parseRequest(value: Uint8Array): WireRequest {
  try {
    return {...JSON.parse(new TextDecoder().decode(value))};
  } catch {
    return {};
  }
}

export function createGattServer(
  state: LightState,
  mtu: number,
  events: GattServerEvents,
): GattServer {
  const notifications: Message[] = [];
  const log = createLogStreamer(state, mtu, events.onNotificationReady);
  const firmware = createFirmwareReceiver(state, {
    ...events,
    notifyStatus: status =>
      queueNotification({
        characteristicUuid: UUIDS.firmwareStatus,
        value: serializeJson(status),
        isLost: isFaultDrawn(state, state.faults.statusLossRate),
      }),
  });
  let replyText = '';
  let telemetryTimer: ReturnType<typeof setInterval> | undefined;

  function queueNotification(message: Message): void {
    notifications.push(message);
    events.onNotificationReady();
  }

  function notifyTelemetry(): void {
    if (!state.faults.isTelemetrySilent) {
      queueNotification({
        characteristicUuid: UUIDS.telemetry,
        value: serializeJson({lux: state.lux, battV: state.battV}),
      });
    }
  }

  function handleRequest(request: WireRequest): WireReply {
    switch (request.cmd) {
      case undefined:
        return createRefusal('syntax');
      case 'get':
        return handleGet(state, request.key);
      case 'set':
        return handleSet(state, request);
      case 'identify':
        return state.faults.lacksOptionalCommands
          ? createRefusal('unsupported')
          : {ok: true};
      case 'openLog':
        return log.openLog();
      case 'readLog':
        return log.readLog(request.ranges);
      case 'closeLog':
        return log.closeLog();
      case 'startUpdate':
        return firmware.startUpdate(request);
      case 'commitUpdate':
        return firmware.commitUpdate(request.crc);
      case 'abortUpdate':
        return firmware.abortUpdate();
      default:
        return createRefusal('unsupported');
    }
  }

  function writeCommand(value: Uint8Array): number {
    const {faults} = state;
    const request = parseRequest(value);
    const writeFault = request.cmd === 'set' ? faults.nextWrite : undefined;
    state.receivedCommands.push(String(request.cmd));

    if (writeFault) {
      delete faults.nextWrite;
      if (writeFault === 'dropAfterStoring') {
        handleRequest(request);
      }
      if (writeFault !== 'hang') {
        events.dropLink();
      }
      return HANG_DURATION_MS;
    }
    replyText =
      faults.replyOverrides?.[String(request.key ?? request.cmd)] ??
      JSON.stringify(handleRequest(request));
    return request.cmd === 'startUpdate' ? (faults.eraseDelayMs ?? 0) : 0;
  }

  return {
    writeCommand,
    readReply: () =>
      new TextEncoder().encode(replyText).subarray(0, MAX_ATTRIBUTE_BYTES),
    writeFirmwareData: firmware.receiveChunk,
    startTelemetry: () => {
      notifyTelemetry();
      telemetryTimer ??= setInterval(notifyTelemetry, TELEMETRY_INTERVAL_MS);
    },
    takeNotification: () => notifications.shift() ?? log.takeMessage(),
    close: () => clearInterval(telemetryTimer),
  };
}
