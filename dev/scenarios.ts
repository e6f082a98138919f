import {FAULT_SWITCHES} from './faultSwitches';
import type {Simulation} from './simulation';
import {SimulatedLight} from './simulator/SimulatedLight';
import {SimulatedRadio} from './simulator/SimulatedRadio';
import {type LightOptions, createLogSource} from './simulator/lightState';
import {buildManufacturerData} from './simulator/wire';

const DEFAULT_LIGHTS: LightOptions[] = [
  {
    model: 'M3',
    serial: '24100417',
    rssi: -52,
    createLog: createLogSource({fault: 'chargeDropped'}),
  },
  {
    model: 'M4',
    serial: '24105522',
    rssi: -63,
    createLog: createLogSource({fault: 'strayLight'}),
    version: '1.9.2',
  },
  {
    model: 'M5',
    serial: '24101186',
    rssi: -68,
    createLog: createLogSource({fault: 'highConsumption'}),
    version: '3.0.4',
    battV: 12.2,
  },
  {model: 'M1', serial: '24107730', rssi: -77, version: '1.4.0', battV: 13.1},
  {
    model: 'M2',
    serial: '24103051',
    rssi: -81,
    createLog: createLogSource({fault: 'lowTemperatureLockout'}),
    version: '1.6.1',
    battV: 12.9,
  },
  {
    model: 'M6',
    serial: '24109204',
    rssi: -92,
    createLog: createLogSource({fault: 'batteryCapacityLoss'}),
    version: '2.9.0',
    battV: 12.4,
  },
];

/** Forty identical poles, then a neighbour's light. */
const SITE_LIGHTS: LightOptions[] = [
  ...Array.from({length: 40}, (_, index): LightOptions => ({
    model: 'M3',
    serial: String(24_100_417 + index),
    rssi: -50 - index,
  })),
  {model: 'M4', serial: '23108890', rssi: -93, version: '1.9.2'},
];

const LIGHT_SETS = new Map<string, LightOptions[]>([
  ['default', DEFAULT_LIGHTS],
  ['empty', []],
  ['site-40', SITE_LIGHTS],
]);

const FOREIGN_MANUFACTURER_DATA = [
  buildManufacturerData(7, 24100001),
  buildManufacturerData(3, 24100002, 0x004c),
  Uint8Array.of(0xff, 0xff, 3),
];

/** `scenario` is a comma-separated list of a light set and fault switches. */
export function createSimulation(scenario = 'default'): Simulation {
  const names = scenario.split(',').map(name => name.trim().toLowerCase());
  const [lights = DEFAULT_LIGHTS] = names
    .map(name => LIGHT_SETS.get(name))
    .filter(Boolean);
  const radio = new SimulatedRadio(
    lights.map(options => new SimulatedLight(options)),
  );
  radio.foreignAdvertisements = FOREIGN_MANUFACTURER_DATA.map(
    (manufacturerData, index) => ({
      peripheralId: `foreign-${index}`,
      manufacturerData,
      rssi: -45,
    }),
  );
  const simulation: Simulation = {
    radio,
    isOnline: true,
    updateServerFault: null,
  };

  const switches = new Map(
    Object.values(FAULT_SWITCHES).flatMap(section => Object.entries(section)),
  );
  for (const name of names.filter(value => !LIGHT_SETS.has(value))) {
    const faultSwitch = switches.get(name);
    if (!faultSwitch) {
      const knownNames = [...LIGHT_SETS.keys(), ...switches.keys()].join(', ');
      throw new Error(`Unknown scenario: name=${name}, expected=${knownNames}`);
    }
    faultSwitch.setOn(simulation, true);
  }
  return simulation;
}
