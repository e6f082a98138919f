import {createLightClient} from '@api/light/lightClient';
import {NOTIFY_CHANNELS} from '@api/protocol/gatt';

import {SimulatedLight} from '../../dev/simulator/SimulatedLight';
import {LINK_PROFILES} from '../../dev/simulator/linkProfiles';

/** A light client on an open link, without the stores. */
export function createLinkedLight(overrides = {}, profile = LINK_PROFILES.ios) {
  jest.clearAllTimers();
  const light = new SimulatedLight({
    model: 'M3',
    serial: '24100417',
    ...overrides,
  });
  const connection = light.acceptConnection(profile);
  const controller = new AbortController();
  return {
    light,
    connection,
    controller,
    client: createLightClient(light.id, connection, NOTIFY_CHANNELS),
    options: {
      signal: controller.signal,
      onProgress: () => {},
    },
  };
}

export function areBytesEqual(first: Uint8Array, second: Uint8Array) {
  return Buffer.from(first).equals(Buffer.from(second));
}
