import fc from 'fast-check';
import {format} from 'node:util';

fc.configureGlobal({seed: Number(process.env.TEST_SEED ?? 20270108)});

const consoleMessages: string[] = [];

for (const level of ['warn', 'error']) {
  Object.assign(console, {
    [level]: (...values) => consoleMessages.push(format(...values)),
  });
}

afterEach(() => {
  expect(consoleMessages.splice(0)).toEqual([]);
});
