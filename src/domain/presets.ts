export interface Preset {
  id: number;
  name: string;
  /** A step function in ascending order. The last value holds until dawn. */
  curve: {minuteFromDusk: number; pct: number}[];
}

export const PRESETS: readonly Preset[] = [
  {id: 1, name: 'Dusk to dawn', curve: [{minuteFromDusk: 0, pct: 100}]},
  {id: 2, name: 'Steady 70%', curve: [{minuteFromDusk: 0, pct: 70}]},
  {id: 3, name: 'Steady 40%', curve: [{minuteFromDusk: 0, pct: 40}]},
  {
    id: 4,
    name: 'Dim after 3 hours',
    curve: [
      {minuteFromDusk: 0, pct: 100},
      {minuteFromDusk: 180, pct: 50},
    ],
  },
  {
    id: 5,
    name: 'Dim after 5 hours',
    curve: [
      {minuteFromDusk: 0, pct: 100},
      {minuteFromDusk: 300, pct: 30},
    ],
  },
  {
    id: 6,
    name: 'Step down',
    curve: [
      {minuteFromDusk: 0, pct: 100},
      {minuteFromDusk: 120, pct: 70},
      {minuteFromDusk: 240, pct: 50},
      {minuteFromDusk: 360, pct: 30},
    ],
  },
  {
    id: 7,
    name: 'Evening and morning',
    curve: [
      {minuteFromDusk: 0, pct: 100},
      {minuteFromDusk: 300, pct: 30},
      {minuteFromDusk: 600, pct: 100},
    ],
  },
  {
    id: 8,
    name: 'Commuter',
    curve: [
      {minuteFromDusk: 0, pct: 100},
      {minuteFromDusk: 180, pct: 50},
      {minuteFromDusk: 300, pct: 20},
      {minuteFromDusk: 600, pct: 70},
    ],
  },
  {
    id: 9,
    name: 'Late night',
    curve: [
      {minuteFromDusk: 0, pct: 60},
      {minuteFromDusk: 120, pct: 100},
      {minuteFromDusk: 480, pct: 30},
    ],
  },
  {
    id: 10,
    name: 'Off after 6 hours',
    curve: [
      {minuteFromDusk: 0, pct: 100},
      {minuteFromDusk: 360, pct: 0},
    ],
  },
  {
    id: 11,
    name: 'Winter saver',
    curve: [
      {minuteFromDusk: 0, pct: 60},
      {minuteFromDusk: 120, pct: 30},
      {minuteFromDusk: 300, pct: 10},
    ],
  },
];

export function getPreset(presetId: number): Preset {
  const preset = PRESETS.find(({id}) => id === presetId);
  if (!preset) {
    throw new RangeError(`Unknown preset: presetId=${presetId}`);
  }
  return preset;
}
