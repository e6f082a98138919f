import {File} from 'expo-file-system';

import {AppError, type ErrorCode} from '../errors';
import type {DownloadRequest} from '../types';
import {createParentDirectory, getStoredFile} from './fileStorage';

/** expo-file-system has one error code for these causes; only the text differs. */
function classifyFailure(message: string): ErrorCode {
  if (message.includes('response has status')) {
    return 'updateServerRefused';
  }
  return /ENOSPC|space/.test(message)
    ? 'storageWriteFailed'
    : 'networkUnreachable';
}

/** A failure can leave a partial file at `path`, which the caller deletes. */
export async function downloadFile({
  url,
  path,
  signal,
  onBytesWritten,
}: DownloadRequest): Promise<void> {
  try {
    const file = getStoredFile(path);
    createParentDirectory(file);
    await File.downloadFileAsync(url, file, {
      signal,
      onProgress: ({bytesWritten}) => onBytesWritten(bytesWritten),
    });
  } catch (cause) {
    throw new AppError(
      classifyFailure(String(cause)),
      `Download failed: url=${url}`,
      {cause},
    );
  }
}
