import {parseManufacturerData} from './advertisement';

describe('parseManufacturerData', () => {
  it.each([
    ['ffff03016fbe41', 'M3-24100417'],
    ['ffff0100000007', 'M1-00000007'],
    ['ffff06ffffffff', 'M6-4294967295'],
  ])('parses %s as %s', (hex, expectedId) => {
    expect(parseManufacturerData(Buffer.from(hex, 'hex')).id).toBe(expectedId);
  });

  it.each([
    ['another company', '4c0003016fbe41'],
    ['model 0', 'ffff00016fbe41'],
    ['model 7', 'ffff07016fbe41'],
    ['truncated data', 'ffff03016fbe'],
  ])('returns null for %s', (_description, hex) => {
    expect(parseManufacturerData(Buffer.from(hex, 'hex'))).toBeNull();
  });
});
