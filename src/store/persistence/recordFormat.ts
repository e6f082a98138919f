import {z} from 'zod';

import {parseJson} from '@api/json';

import {type CollectionName, RECORD_SCHEMAS} from './persistedState';

const FORMAT_VERSION = 1;

const envelopeSchema = z.object({
  version: z.literal(FORMAT_VERSION),
  record: z.unknown(),
});

export function buildKeyPrefix(collectionName: CollectionName): string {
  return `duskline/${collectionName}/`;
}

export function serializeRecord(record: unknown): string {
  return JSON.stringify({version: FORMAT_VERSION, record});
}

/** Returns undefined for a value that is damaged or has an unknown version. */
export function parseRecord(
  collectionName: CollectionName,
  value: string,
): unknown {
  const record = envelopeSchema.safeParse(parseJson(value)).data?.record;
  return RECORD_SCHEMAS[collectionName].safeParse(record).data;
}
