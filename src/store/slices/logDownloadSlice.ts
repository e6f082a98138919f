import {rejectOnAbort} from '@api/async/abort';
import {throttleProgress} from '@api/async/progress';
import {type ErrorCode, getErrorCode} from '@api/errors';
import {downloadLog} from '@api/light/logDownload';
import type {Progress, ProgressListener} from '@api/types';
import type {Light} from '@domain/light';

import type {SliceContext} from '../types';

type LogDownload = {lightId: string} & (
  | {status: 'downloading'; progress: Progress}
  | {status: 'failed'; errorCode: ErrorCode}
);

export interface LogDownloadSlice {
  logDownload: LogDownload | null;
  /** At the cap this replaces the oldest log, so the caller asks first. */
  downloadLightLog(lightId: string): Promise<void>;
}

export function createLogDownloadSlice({
  set,
  get,
  sessions,
  services: {haptics},
}: SliceContext): LogDownloadSlice {
  async function downloadAndSave(
    light: Light,
    signal: AbortSignal,
  ): Promise<void> {
    const showProgress: ProgressListener = progress =>
      set({logDownload: {lightId: light.id, status: 'downloading', progress}});
    showProgress({completedBytes: 0, totalBytes: 0});
    get().reserveLogSlot();
    const session = sessions.getSession(light.id);
    const client = await rejectOnAbort(session.waitForClient(), signal);
    const content = await downloadLog(client, {
      signal,
      onProgress: throttleProgress(showProgress),
    });
    // The light may have been renamed or configured during the download.
    await get().saveLog(get().savedLights[light.id] ?? light, content);
  }

  return {
    logDownload: null,
    downloadLightLog: async lightId => {
      const light = get().savedLights[lightId];
      if (!light || get().activeTransfer) {
        return;
      }
      try {
        await get().runTransfer('log', signal =>
          downloadAndSave(light, signal),
        );
        set({logDownload: null});
        get().showSuccess({textKey: 'logs.saved'});
      } catch (error) {
        const errorCode = getErrorCode(error);
        if (errorCode === 'cancelled') {
          set({logDownload: null});
        } else {
          set({logDownload: {lightId, status: 'failed', errorCode}});
          haptics.playFeedback('error');
        }
      }
    },
  };
}
