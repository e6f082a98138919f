import type {AdapterState} from '@api/types';

import type {Simulation, UpdateServerFault} from './simulation';
import type {LightFaults} from './simulator/faults';
import type {LightState} from './simulator/lightState';

interface FaultSwitch {
  label: string;
  isOn(simulation: Simulation): boolean;
  setOn(simulation: Simulation, isOn: boolean): void;
}

function createAdapterSwitch(label: string, state: AdapterState): FaultSwitch {
  return {
    label,
    isOn: ({radio}) => radio.adapterState === state,
    setOn: ({radio}, isOn) => radio.setAdapterState(isOn ? state : 'ready'),
  };
}

function createServerSwitch(
  label: string,
  fault: UpdateServerFault,
): FaultSwitch {
  return {
    label,
    isOn: simulation => simulation.updateServerFault === fault,
    setOn: (simulation, isOn) => {
      simulation.updateServerFault = isOn ? fault : null;
    },
  };
}

function createLightFaultSwitch<Name extends keyof LightFaults>(
  label: string,
  name: Name,
  value: LightFaults[Name],
): FaultSwitch {
  return {
    label,
    isOn: ({radio}) => radio.lights.some(({state}) => state.faults[name]),
    setOn: ({radio}, isOn) =>
      radio.lights.forEach(({state}) => {
        state.faults[name] = isOn ? value : undefined;
      }),
  };
}

function createLightStateSwitch<Name extends keyof LightState>(
  label: string,
  name: Name,
  values: {on: LightState[Name]; off: LightState[Name]},
): FaultSwitch {
  return {
    label,
    isOn: ({radio}) =>
      radio.lights.some(({state}) => state[name] === values.on),
    setOn: ({radio}, isOn) =>
      radio.lights.forEach(({state}) => {
        state[name] = isOn ? values.on : values.off;
      }),
  };
}

/** By panel section, then by the name that `?scenario=` takes. */
export const FAULT_SWITCHES: Record<string, Record<string, FaultSwitch>> = {
  Phone: {
    offline: {
      label: 'No internet',
      isOn: simulation => !simulation.isOnline,
      setOn: (simulation, isOn) => {
        simulation.isOnline = !isOn;
      },
    },
    'bluetooth-off': createAdapterSwitch('Bluetooth off', 'bluetoothOff'),
    'permission-denied': createAdapterSwitch(
      'Permission denied',
      'permissionDenied',
    ),
    'no-bluetooth': createAdapterSwitch(
      'No Bluetooth hardware',
      'bluetoothUnsupported',
    ),
    'location-off': {
      label: 'Location off (from the next scan)',
      isOn: ({radio}) => !radio.isLocationOn,
      setOn: ({radio}, isOn) => {
        radio.isLocationOn = !isOn;
      },
    },
  },
  Lights: {
    'out-of-range': {
      label: 'Out of range',
      isOn: ({radio}) => !radio.lights.some(({state}) => state.isInRange),
      setOn: ({radio}, isOn) =>
        radio.lights.forEach(light => light.setInRange(!isOn)),
    },
    'slow-connect': createLightFaultSwitch(
      'Connect takes 15 s',
      'connectDelayMs',
      15_000,
    ),
    'write-ignored': createLightFaultSwitch(
      'Ignore writes',
      'ignoresWrites',
      true,
    ),
    'write-refused': createLightFaultSwitch('Refuse writes', 'refusedKeys', [
      'profile',
      'motion',
      'ambient',
    ]),
    'write-hangs': createLightFaultSwitch(
      'Next write hangs',
      'nextWrite',
      'hang',
    ),
    'bad-reply': createLightFaultSwitch(
      'Truncated motion reply',
      'replyOverrides',
      {motion: '{"ok":true,"motion":{"on'},
    ),
    'no-telemetry': createLightFaultSwitch(
      'No live reading',
      'isTelemetrySilent',
      true,
    ),
    'no-clock': createLightFaultSwitch(
      'No clock or blink command',
      'lacksOptionalCommands',
      true,
    ),
    'wrong-clock': createLightStateSwitch(
      'Clock 95 min behind',
      'clockOffsetSec',
      {on: -95 * 60, off: 0},
    ),
    daylight: createLightStateSwitch('Daylight', 'lux', {on: 18_400, off: 14}),
    'low-battery': createLightStateSwitch('Battery at 11.5 V', 'battV', {
      on: 11.5,
      off: 12.6,
    }),
  },
  Transfers: {
    'bad-crc': createLightFaultSwitch(
      'Log has a bad CRC',
      'hasBadLogCrc',
      true,
    ),
    'lossy-log': createLightFaultSwitch(
      'Lose 5% of log chunks',
      'logLossRate',
      0.05,
    ),

    'transfer-drop': createLightFaultSwitch(
      'Next update drops at 40%',
      'transferDropFraction',
      0.4,
    ),
    'slow-reboot': createLightFaultSwitch(
      'Reboot takes 45 s',
      'rebootDurationMs',
      45_000,
    ),
    'old-image': createLightFaultSwitch(
      'Boots the old image',
      'bootsOldImage',
      true,
    ),
    'settings-reset': createLightFaultSwitch(
      'Update resets the settings',
      'resetsSettingsOnUpdate',
      true,
    ),
  },
  'Update server': {
    'server-error': createServerSwitch('Answers 500', 'error'),
    'server-hang': createServerSwitch('Hangs', 'hang'),
    'corrupt-image': createServerSwitch('Corrupts images', 'corrupt'),
  },
};
