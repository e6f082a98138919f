import {rejectOnAbort, watchAbort} from '@api/async/abort';
import {estimateRemainingSec, throttleProgress} from '@api/async/progress';
import {type ErrorCode, getErrorCode} from '@api/errors';
import {assertInstallable} from '@api/firmware/installChecks';
import {
  type UpdateJob,
  type UpdateState,
  concludeJob,
  createUpdateJob,
  interruptJob,
  isJobRefused,
  isJobRunning,
  transitionJob,
} from '@api/firmware/updateJob';
import {transferFirmware} from '@api/light/firmwareTransfer';
import {readValue} from '@api/light/readValue';
import {GET_INFO} from '@api/protocol/deviceCommands';
import type {Progress} from '@api/types';
import type {FirmwareImage, FirmwareRelease} from '@domain/firmware';
import type {LightInfo} from '@domain/light';
import {type LightSettings, mergeSettingGroups} from '@domain/settings';

import {selectImageOfRelease} from '../firmwareSelectors';
import {getSettingGroups} from '../lightQueries';
import type {SliceContext} from '../types';

export interface UpdateSlice {
  /** Acknowledged bytes of the running job. */
  updateProgress: (Progress & {remainingSec: number | null}) | null;
  /** Runs an update to its end. The outcome is the light's job; never rejects. */
  installFirmware(lightId: string, release: FirmwareRelease): Promise<void>;
  /** Corrects a failed job with what a new connection reports. */
  reconcileUpdateJob(info: LightInfo): void;
  dismissUpdateJob(lightId: string): void;
}

export function createUpdateSlice({
  set,
  get,
  sessions,
  queryClient,
  storageLoaded,
  services: {haptics},
}: SliceContext): UpdateSlice {
  function saveJob(job: UpdateJob): void {
    set(state => {
      state.updateJobs[job.lightId] = job;
    });
  }

  function updateJob(
    lightId: string,
    getNextJob: (job: UpdateJob) => UpdateJob,
  ): void {
    const job = get().updateJobs[lightId];
    if (job) {
      saveJob(getNextJob(job));
    }
  }

  function enterState(
    lightId: string,
    state: UpdateState,
    error?: ErrorCode,
  ): void {
    const bytesSent = get().updateProgress?.completedBytes ?? 0;
    updateJob(lightId, job => transitionJob({...job, bytesSent}, state, error));
  }

  function getSettings(lightId: string): LightSettings | null {
    return mergeSettingGroups(getSettingGroups(queryClient, lightId));
  }

  function applyVersion(lightId: string, actualVersion: string): void {
    updateJob(lightId, job =>
      concludeJob({...job, settingsAfter: getSettings(lightId)}, actualVersion),
    );
  }

  storageLoaded.subscribe(() =>
    Object.values(get().updateJobs)
      .filter(isJobRunning)
      .map(interruptJob)
      .forEach(saveJob),
  );

  async function obtainImage(
    lightId: string,
    release: FirmwareRelease,
    signal: AbortSignal,
  ): Promise<FirmwareImage> {
    const storedImage = selectImageOfRelease(get(), release);
    if (storedImage) {
      return storedImage;
    }
    enterState(lightId, 'downloading');
    const download = get().downloadImage(release);
    return download.finally(
      watchAbort(signal, () => get().cancelImageDownload(release.model)),
    );
  }

  async function runSteps(
    lightId: string,
    release: FirmwareRelease,
    signal: AbortSignal,
  ): Promise<void> {
    const session = sessions.getSession(lightId);
    const info = await rejectOnAbort(readValue(session, GET_INFO), signal);
    updateJob(lightId, job => ({...job, battV: info.battV}));
    assertInstallable(release, info);

    const image = await obtainImage(lightId, release, signal);
    // A download that was already running can be of an earlier release.
    updateJob(lightId, job => ({...job, version: image.version}));
    enterState(lightId, 'verifying');
    const content = await get().readImage(image);

    const totalBytes = content.length;
    const startedAt = Date.now();
    const showProgress = (progress: Progress): void =>
      set({
        updateProgress: {
          ...progress,
          remainingSec: estimateRemainingSec(progress, Date.now() - startedAt),
        },
      });
    showProgress({completedBytes: 0, totalBytes});
    enterState(lightId, 'transferring');
    const actualVersion = await transferFirmware(session, image, content, {
      signal,
      onProgress: throttleProgress(showProgress),
      onImageSent: () => {
        showProgress({completedBytes: totalBytes, totalBytes});
        // Captured last, because the user can change settings during the transfer.
        updateJob(lightId, job => ({
          ...job,
          settingsBefore: getSettings(lightId),
        }));
        enterState(lightId, 'rebooting');
      },
    });

    await get().readSettings(lightId);
    applyVersion(lightId, actualVersion);
  }

  return {
    updateProgress: null,
    installFirmware: async (lightId, release) => {
      if (get().activeTransfer) {
        return;
      }
      saveJob(createUpdateJob(lightId, release.version));
      try {
        await get().runTransfer('firmware', signal =>
          runSteps(lightId, release, signal),
        );
      } catch (error) {
        const errorCode = getErrorCode(error);
        enterState(lightId, 'failed', errorCode);
        // The light's screens have closed, so only a snackbar can explain this.
        if (errorCode === 'updateNotConfirmed') {
          get().showError(errorCode);
        }
      }
      set({updateProgress: null});
      haptics.playFeedback(
        get().updateJobs[lightId]?.state === 'done' ? 'success' : 'error',
      );
    },
    reconcileUpdateJob: ({id, firmwareVersion}) => {
      const job = get().updateJobs[id];
      if (job && isJobRefused(job)) {
        // The reason for a refusal, such as a low battery, may no longer hold.
        get().dismissUpdateJob(id);
      } else if (job?.state === 'failed') {
        applyVersion(id, firmwareVersion);
      }
    },
    dismissUpdateJob: lightId =>
      set(state => {
        delete state.updateJobs[lightId];
      }),
  };
}
