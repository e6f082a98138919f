import isGreaterVersion from 'semver/functions/gt';
import {z} from 'zod';

import {versionSchema} from './light';
import {type ModelCode, modelCodeSchema} from './models';

const MAX_IMAGE_BYTES = 8 * 1024 * 1024;

export const firmwareReleaseSchema = z.object({
  model: z.string().trim().toUpperCase().pipe(modelCodeSchema),
  version: versionSchema,
  url: z.string().trim().min(1),
  sha256: z
    .string()
    .trim()
    .toLowerCase()
    .regex(/^[0-9a-f]{64}$/),
  sizeBytes: z.coerce.number().int().min(1).max(MAX_IMAGE_BYTES),
  notes: z.string().trim().catch(''),
});

/** A release whose file is on the phone and has been verified. */
export const firmwareImageSchema = firmwareReleaseSchema.extend({
  localPath: z.string(),
});

export const cachedManifestSchema = z.object({
  releases: z.array(firmwareReleaseSchema),
  fetchedAt: z.iso.datetime(),
});

export type FirmwareRelease = z.infer<typeof firmwareReleaseSchema>;
export type FirmwareImage = z.infer<typeof firmwareImageSchema>;

export function isNewerVersion(version: string, otherVersion: string): boolean {
  return isGreaterVersion(version, otherVersion);
}

/** Among equal versions, the first in `releases` wins. */
export function findNewestRelease(
  releases: readonly FirmwareRelease[],
  model: ModelCode,
): FirmwareRelease | undefined {
  let newest: FirmwareRelease | undefined;
  for (const release of releases) {
    if (
      release.model === model &&
      (!newest || isNewerVersion(release.version, newest.version))
    ) {
      newest = release;
    }
  }
  return newest;
}
