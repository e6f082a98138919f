import type {Simulation} from './simulation';

const LIGHTS_IN_RANGE_COUNT = 4;

/** Brings the next few lights into range and takes the others out of it. */
export function walkToNextLights({radio: {lights}}: Simulation): void {
  const lastIndex = lights.findLastIndex(({state}) => state.isInRange);
  const startIndex = (lastIndex + 1) % lights.length;
  lights.forEach((light, index) =>
    light.setInRange(
      index >= startIndex && index < startIndex + LIGHTS_IN_RANGE_COUNT,
    ),
  );
}
