import {maxIndex, minIndex, range} from 'd3-array';

/** Splits `items` into at most `maxBucketCount` consecutive runs of equal length. */
export function splitIntoBuckets<T>(
  items: readonly T[],
  maxBucketCount: number,
): T[][] {
  const bucketSize = Math.max(1, Math.ceil(items.length / maxBucketCount));
  return range(0, items.length, bucketSize).map(index =>
    items.slice(index, index + bucketSize),
  );
}

/** Keeps the minimum and the maximum of each bucket, in their original order. */
export function downsampleExtremes<T>(
  items: readonly T[],
  maxPointCount: number,
  getValue: (item: T) => number,
): T[] {
  return splitIntoBuckets(items, Math.floor(maxPointCount / 2)).flatMap(
    bucket => {
      const indexes = [minIndex(bucket, getValue), maxIndex(bucket, getValue)];
      return [...new Set(indexes)]
        .sort((first, second) => first - second)
        .flatMap(index => bucket[index] ?? []);
    },
  );
}
