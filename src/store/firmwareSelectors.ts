import type {UpdateJob} from '@api/firmware/updateJob';
import {
  type FirmwareImage,
  type FirmwareRelease,
  findNewestRelease,
  isNewerVersion,
} from '@domain/firmware';
import type {Light} from '@domain/light';
import type {ModelCode} from '@domain/models';

import type {ImageDownload} from './slices/firmwareSlice';
import type {AppState} from './types';

/** A downloaded image counts even if the manifest no longer lists it. */
export function selectNewestRelease(
  state: AppState,
  model: ModelCode,
): FirmwareRelease | undefined {
  const manifestReleases = state.manifests.latest?.releases ?? [];
  return findNewestRelease(
    [...Object.values(state.firmwareImages), ...manifestReleases],
    model,
  );
}

export function selectAvailableUpdate(
  state: AppState,
  light: Light,
): FirmwareRelease | undefined {
  const release = selectNewestRelease(state, light.model);
  return release && isNewerVersion(release.version, light.firmwareVersion)
    ? release
    : undefined;
}

export function selectImageOfRelease(
  state: AppState,
  {model, version}: FirmwareRelease,
): FirmwareImage | undefined {
  const image = state.firmwareImages[model];
  return image?.version === version ? image : undefined;
}

/** Returns the downloaded image if it is newer than the light's firmware. */
export function selectInstallableImage(
  state: AppState,
  light: Light,
): FirmwareImage | undefined {
  const image = state.firmwareImages[light.model];
  return image && isNewerVersion(image.version, light.firmwareVersion)
    ? image
    : undefined;
}

export function selectRunningDownload(
  state: AppState,
  model: ModelCode,
): Exclude<ImageDownload, {status: 'failed'}> | undefined {
  const download = state.imageDownloads[model];
  return download?.status === 'failed' ? undefined : download;
}

/** Ignores a job for a version that the light has since moved past. */
export function selectRelevantJob(
  state: AppState,
  light: Light,
): UpdateJob | undefined {
  const job = state.updateJobs[light.id];
  return job && !isNewerVersion(light.firmwareVersion, job.version)
    ? job
    : undefined;
}
