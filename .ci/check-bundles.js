// Checks the output of `npm run export`.
const assert = require('node:assert/strict');
const fs = require('node:fs');
const path = require('node:path');

const MAX_BYTECODE_BYTES = 6_500_000;
const DEVELOPMENT_SOURCE_PATTERN = /^\/(bench|dev|server|test)\//;

function readJson(filePath) {
  return JSON.parse(fs.readFileSync(filePath, 'utf8'));
}

const outputDirectory = path.resolve(__dirname, '../dist');
const {fileMetadata} = readJson(path.join(outputDirectory, 'metadata.json'));

for (const platform of ['ios', 'android']) {
  const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
  const {size} = fs.statSync(bundlePath);
  const {sources} = readJson(`${bundlePath}.map`);
  console.log(
    `${platform}: ${size} bytes of bytecode, ${sources.length} modules`,
  );

  assert.ok(
    sources.includes('/src/api/adapters/ble/index.ts'),
    `BLE adapter missing from the bundle: platform=${platform}`,
  );
  assert.deepEqual(
    sources.filter(source => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
  );
  assert.ok(
    size < MAX_BYTECODE_BYTES,
    `Bytecode too large: platform=${platform}, size=${size}, limit=${MAX_BYTECODE_BYTES}`,
  );
}
