import {randomLcg} from 'd3-random';

/** Returns the same bytes for the same `length`. */
export function createRandomBytes(length: number): Uint8Array<ArrayBuffer> {
  const getRandom = randomLcg(length);
  return new Uint8Array(length).map(() => getRandom() * 256);
}
