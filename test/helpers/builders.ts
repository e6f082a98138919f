import {reindexSegments} from '@domain/segment';

export function buildSegments(...overrides) {
  return reindexSegments(
    overrides.map(values => ({
      anchor: values.clockTime ? 'clock' : 'dusk',
      offsetMin: 0,
      clockTime: null,
      durationMin: 60,
      brightnessPct: 100,
      ...values,
    })),
  );
}

/** Eight valid segments whose values all have their longest wire encoding. */
export function buildLongestSegments() {
  return buildSegments(
    ...['06', '08', '10', '12', '14', '16', '18', '20'].map(hour => ({
      clockTime: `${hour}:00`,
      offsetMin: -720,
      durationMin: 110,
    })),
  );
}

export function buildSnapshot(overrides = {}) {
  return {
    profileKind: 'preset',
    presetId: 1,
    schedule: null,
    motionEnabled: true,
    motionHoldSec: 60,
    motionIdlePct: 20,
    ambientOnLux: 10,
    ambientOffLux: 30,
    readAt: '2027-01-08T09:12:00.000Z',
    ...overrides,
  };
}

export function buildLight({
  model = 'M3',
  serial = '24100417',
  ...overrides
} = {}) {
  return {
    id: `${model}-${serial}`,
    model,
    serial,
    nickname: '',
    site: '',
    firmwareVersion: '2.3.0',
    lastConnectedAt: '2027-01-08T09:12:00.000Z',
    lastKnownSettings: buildSnapshot(),
    ...overrides,
  };
}

export function encodeText(text: string) {
  return new TextEncoder().encode(text);
}

/** Differs from the factory settings in all three groups. */
export function buildTemplate(settingOverrides = {}) {
  const {readAt, ...settings} = buildSnapshot({
    presetId: 7,
    motionHoldSec: 90,
    ambientOnLux: 15,
    ...settingOverrides,
  });
  return {id: 'template-1', name: 'Park paths', model: 'M3', settings};
}

/** What a simulated light holds after `buildTemplate()` has been applied. */
export const TEMPLATE_WIRE_SETTINGS = {
  profile: {kind: 'preset', presetId: 7},
  motion: {on: true, holdSec: 90, idlePct: 20},
  ambient: {onLux: 15, offLux: 30},
};
