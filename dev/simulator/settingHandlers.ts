import type {LightState} from './lightState';
import {type WireReply, type WireRequest, createRefusal} from './wire';
import {
  createFactorySettings,
  wireClockSchema,
  wireSettingsSchema,
} from './wireSettings';

const settingChangeSchema = wireSettingsSchema.partial();

function getEpochSec(): number {
  return Math.round(Date.now() / 1000);
}

export function handleGet(state: LightState, key: unknown): WireReply {
  const {model, serial, version, battV, utcOffsetMin} = state;
  switch (key) {
    case 'info':
      return {ok: true, info: {model, serial, version, battV}};
    case 'profile':
    case 'motion':
    case 'ambient':
      return {ok: true, [key]: state.settings[key]};
    case 'factory':
      return {ok: true, factory: createFactorySettings(model).ambient};
    case 'clock': {
      const epochSec = getEpochSec() + state.clockOffsetSec;
      return state.faults.lacksOptionalCommands
        ? createRefusal('unsupported')
        : {ok: true, clock: {epochSec, utcOffsetMin}};
    }
    default:
      return createRefusal('unsupported');
  }
}

function handleSetClock(state: LightState, value: unknown): WireReply {
  if (state.faults.lacksOptionalCommands) {
    return createRefusal('unsupported');
  }
  const clock = wireClockSchema.safeParse(value).data;
  if (!clock) {
    return createRefusal('range');
  }
  if (!state.faults.ignoresWrites) {
    state.clockOffsetSec = clock.epochSec - getEpochSec();
    state.utcOffsetMin = clock.utcOffsetMin;
  }
  return {ok: true};
}

export function handleSet(state: LightState, request: WireRequest): WireReply {
  const [key, ...otherKeys] = Object.keys(request).filter(
    name => name !== 'cmd',
  );
  if (!key || otherKeys.length > 0) {
    return createRefusal('syntax');
  }
  if (state.faults.refusedKeys?.includes(key)) {
    return createRefusal('range');
  }
  if (key === 'clock') {
    return handleSetClock(state, request.clock);
  }
  const change = settingChangeSchema.safeParse({[key]: request[key]}).data;
  if (!change) {
    return createRefusal('range');
  }
  if (!state.faults.ignoresWrites) {
    state.settings = {...state.settings, ...change};
  }
  return {ok: true};
}
