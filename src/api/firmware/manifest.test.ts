import {encodeText} from '../../../test/helpers/builders';
import {parseManifest} from './manifest';

const RELEASE = {
  model: 'M3',
  version: '2.4.1',
  url: 'https://updates.duskline.example/m3-2.4.1.bin',
  sha256: 'ab12'.repeat(16),
  sizeBytes: 412_672,
  notes: 'Smoother dawn fade',
};

function parseEntries(entries, prefix = '') {
  return parseManifest(encodeText(prefix + JSON.stringify(entries)));
}

describe('parseManifest', () => {
  it.each([
    {channel: 'stable'},
    {localPath: '../logs/other.csv'},
    {sha256: RELEASE.sha256.toUpperCase()},
    {model: ' m3 '},
    {sizeBytes: '412672'},
    {version: 'v2.4.1'},
  ])('gives the clean release for %j', overrides => {
    expect(parseEntries([{...RELEASE, ...overrides}])).toEqual([RELEASE]);
  });

  it('ignores a byte-order mark', () => {
    expect(parseEntries([RELEASE], '\uFEFF')).toEqual([RELEASE]);
  });

  it.each([
    {model: 'M9'},
    {version: 'latest'},
    {sha256: 'ab12'},
    {sizeBytes: 8 * 1024 * 1024 + 1},
  ])('skips an entry with %j', overrides => {
    expect(
      parseEntries([
        {...RELEASE, version: '9.0.0', ...overrides},
        null,
        RELEASE,
      ]),
    ).toEqual([RELEASE]);
  });

  it('orders versions as semver', () => {
    const entries = ['2.9.0', '2.10.0', '2.10.0-rc.1'].map(version => ({
      ...RELEASE,
      version,
    }));

    expect(parseEntries(entries)).toMatchObject([{version: '2.10.0'}]);
  });
});
