import {
  ATT_HEADER_BYTES,
  INTERVALS_PER_ROUND_TRIP,
  type LinkProfile,
  countPackets,
} from './linkProfiles';

/** Unacknowledged writes that the phone accepts before it blocks the sender. */
const PHONE_QUEUE_CAPACITY = 8;

export interface Message {
  characteristicUuid: string;
  value: Uint8Array;
  /** A lost message uses the link and is not delivered. */
  isLost?: boolean;
}

interface LinkEndpoints {
  /** Returns the light's next notification, if it has one. */
  takeNotification(): Message | undefined;
  deliverNotification(message: Message): void;
  deliverWrite(message: Message): void;
}

interface LinkModel {
  /** Calls `onArrival` at the light, and resolves when the response is back. */
  sendRequest(roundTripCount: number, onArrival?: () => void): Promise<void>;
  /** Resolves when the phone has room to queue the message. */
  sendUnacknowledged(message: Message): Promise<void>;
  setPriority(priority: 'high' | 'balanced'): void;
  /** Schedules the next connection event. An idle link runs no timer. */
  scheduleEvent(): void;
  close(): void;
}

/** Returns a function that moves up to `packetBudget` packets in one direction. */
function createDirection(
  profile: LinkProfile,
  takeMessage: () => Message | undefined,
  deliverMessage: (message: Message) => void,
): (packetBudget: number) => {isIdle: boolean} {
  let message: Message | undefined;
  let sentPacketCount = 0;
  return packetBudget => {
    for (let packetIndex = 0; packetIndex < packetBudget; packetIndex += 1) {
      message ??= takeMessage();
      if (!message) {
        return {isIdle: true};
      }
      const value = message.value.subarray(0, profile.mtu - ATT_HEADER_BYTES);
      sentPacketCount += 1;
      if (sentPacketCount === countPackets(profile, value.length)) {
        if (!message.isLost) {
          deliverMessage({...message, value});
        }
        message = undefined;
        sentPacketCount = 0;
      }
    }
    return {isIdle: false};
  };
}

/** Models a BLE link as connection events with a packet budget each. */
export function createLinkModel(
  profile: LinkProfile,
  endpoints: LinkEndpoints,
): LinkModel {
  const openedAt = Date.now();
  const requests: {
    remainingEventCount: number;
    onArrival?: () => void;
    resolve: () => void;
  }[] = [];
  const writes: {message: Message; resolve: () => void}[] = [];
  const runDownlink = createDirection(
    profile,
    endpoints.takeNotification,
    endpoints.deliverNotification,
  );
  const runUplink = createDirection(
    profile,
    () => writes.shift()?.message,
    endpoints.deliverWrite,
  );
  let timing = profile.balanced;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isClosed = false;

  function scheduleEvent(): void {
    if (!isClosed) {
      const phaseMs = (Date.now() - openedAt) % timing.intervalMs;
      timer ??= setTimeout(runEvent, timing.intervalMs - phaseMs);
    }
  }

  function acceptWrites(): void {
    writes.slice(0, PHONE_QUEUE_CAPACITY).forEach(({resolve}) => resolve());
  }

  function advanceRequest(): void {
    const [request] = requests;
    if (!request) {
      return;
    }
    request.remainingEventCount -= 1;
    if (request.remainingEventCount === 1) {
      request.onArrival?.();
    } else if (request.remainingEventCount === 0) {
      requests.shift();
      request.resolve();
    }
  }

  function runEvent(): void {
    timer = undefined;
    // The active request takes one packet, alternately up and down.
    const hasResponse = (requests[0]?.remainingEventCount ?? 0) % 2 === 1;
    const hasRequest = requests.length > 0 && !hasResponse;
    // The downlink runs first, so that a reply leaves at the next event.
    const downlink = runDownlink(timing.packetsPerEvent - Number(hasResponse));
    advanceRequest();
    const uplink = runUplink(timing.packetsPerEvent - Number(hasRequest));
    acceptWrites();
    if (!downlink.isIdle || !uplink.isIdle || requests.length > 0) {
      scheduleEvent();
    }
  }

  return {
    sendRequest: (roundTripCount, onArrival) =>
      new Promise(resolve => {
        const remainingEventCount = roundTripCount * INTERVALS_PER_ROUND_TRIP;
        requests.push({remainingEventCount, onArrival, resolve});
        scheduleEvent();
      }),
    sendUnacknowledged: message =>
      new Promise(resolve => {
        writes.push({message, resolve});
        acceptWrites();
        scheduleEvent();
      }),
    setPriority: priority => {
      timing = profile[priority];
    },
    scheduleEvent,
    close: () => {
      isClosed = true;
      clearTimeout(timer);
      requests.length = 0;
      writes.length = 0;
    },
  };
}
