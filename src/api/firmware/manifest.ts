import {z} from 'zod';

import {
  type FirmwareRelease,
  findNewestRelease,
  firmwareReleaseSchema,
} from '@domain/firmware';
import {MODEL_CODES} from '@domain/models';

import {runWithDeadline} from '../async/deadline';
import {AppError} from '../errors';
import {decodeJson} from '../json';
import type {UpdateServer} from '../types';

const MANIFEST_TIMEOUT_MS = 30_000;

const entryShape = z.object({model: z.string()});

const manifestSchema = z
  .array(z.unknown())
  .refine(
    entries =>
      entries.length === 0 ||
      entries.some(entry => entryShape.safeParse(entry).success),
  );

/** Returns the newest valid release of each model. Other entries are skipped. */
export function parseManifest(content: Uint8Array): FirmwareRelease[] {
  const entries = manifestSchema.safeParse(decodeJson(content)).data;
  if (!entries) {
    throw new AppError(
      'manifestInvalid',
      `Manifest is not a JSON array of releases: sizeBytes=${content.length}`,
    );
  }
  const releases = entries.flatMap(
    entry => firmwareReleaseSchema.safeParse(entry).data ?? [],
  );
  return MODEL_CODES.flatMap(model => findNewestRelease(releases, model) ?? []);
}

export function requireUpdateServer(
  updateServer: UpdateServer | null,
): UpdateServer {
  if (!updateServer) {
    throw new AppError(
      'updateServerNotConfigured',
      'AppServices.updateServer is null',
    );
  }
  return updateServer;
}

export async function fetchReleases(
  updateServer: UpdateServer,
  signal: AbortSignal,
): Promise<FirmwareRelease[]> {
  const content = await runWithDeadline(
    {
      operation: 'fetchManifest',
      timeoutMs: MANIFEST_TIMEOUT_MS,
      timeoutCode: 'networkUnreachable',
      signal,
    },
    requestSignal => updateServer.fetchManifest(requestSignal),
  );
  return parseManifest(content);
}
