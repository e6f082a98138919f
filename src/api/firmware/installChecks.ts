import {type FirmwareRelease, isNewerVersion} from '@domain/firmware';
import type {LightInfo} from '@domain/light';
import {isBatteryLow} from '@domain/models';

import {AppError} from '../errors';

export function assertInstallable(
  release: FirmwareRelease,
  {model, firmwareVersion, battV}: LightInfo,
): void {
  if (release.model !== model) {
    throw new AppError(
      'imageWrongModel',
      `Model mismatch: imageModel=${release.model}, lightModel=${model}`,
    );
  }
  if (!isNewerVersion(release.version, firmwareVersion)) {
    throw new AppError(
      'imageNotNewer',
      `Image not newer: imageVersion=${release.version}, lightVersion=${firmwareVersion}`,
    );
  }
  if (isBatteryLow(model, battV)) {
    throw new AppError('batteryTooLow', `Battery too low: battV=${battV}`);
  }
}
