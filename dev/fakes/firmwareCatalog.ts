import {createHash} from 'node:crypto';

import type {FirmwareRelease} from '@domain/firmware';

import {createRandomBytes} from '../randomBytes';

const RELEASES: Omit<FirmwareRelease, 'url' | 'sha256'>[] = [
  {
    model: 'M1',
    version: '1.4.0',
    sizeBytes: 188_416,
    notes: 'Lower standby drain',
  },
  {
    model: 'M2',
    version: '1.7.0',
    sizeBytes: 204_800,
    notes: 'Fewer false motion triggers in rain',
  },
  {model: 'M3', version: '2.3.0', sizeBytes: 409_600, notes: 'Clock segments'},
  {
    model: 'M3',
    version: '2.4.1',
    sizeBytes: 412_672,
    notes: 'Smoother dawn fade',
  },
  {
    model: 'M4',
    version: '1.9.2',
    sizeBytes: 229_376,
    notes: 'Keeps the clock through a battery change',
  },
  {
    model: 'M5',
    version: '3.1.0',
    sizeBytes: 466_944,
    notes: 'Charges earlier on cold mornings',
  },
  {
    model: 'M6',
    version: '2.10.0',
    sizeBytes: 438_272,
    notes: 'Reacts faster to motion',
  },
];

/** Image content by file name. */
export const CATALOG_IMAGES = new Map<string, Uint8Array>();

const CATALOG = RELEASES.map(release => {
  const fileName = `${release.model.toLowerCase()}-${release.version}.bin`;
  const content = createRandomBytes(release.sizeBytes);
  CATALOG_IMAGES.set(fileName, content);
  return {
    release,
    fileName,
    sha256: createHash('sha256').update(content).digest('hex'),
  };
});

export function buildManifest(baseUrl: string): FirmwareRelease[] {
  return CATALOG.map(({release, fileName, sha256}) => ({
    ...release,
    url: `${baseUrl}/${fileName}`,
    sha256,
  }));
}
