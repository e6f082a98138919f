import {expect} from '@playwright/test';
import path from 'node:path';

import {test as appTest} from '../browser/appPage';
import {findInaccessibleControls} from './accessibility';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const ANIMATION_DURATION_MS = 400;

const USUAL_NAMES = {
  nickname: 'North gate',
  site: 'Riverside Park',
  template: 'Park paths',
  note: 'Goes dark around 3 am since December',
};

const LONGEST_NAMES = {
  nickname: 'North-west pedestrian gate by the bridge',
  site: 'Wollombi Riverside Memorial Park and Community Sports Ground',
  template: 'Woodland paths and meadow walkways, 2027',
  note: 'Goes dark around 3 am since December. '.repeat(14).slice(0, 500),
};

export const test = appTest.extend({
  hasLongestNames: [false, {option: true}],
  names: ({hasLongestNames}, runTest) =>
    runTest(hasLongestNames ? LONGEST_NAMES : USUAL_NAMES),
  captureState: ({page}, runTest, {project}) =>
    runTest(async name => {
      await page.mouse.move(0, 0);
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      expect.soft(await findInaccessibleControls(page), name).toEqual([]);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, project.name, `${name}.png`),
      });
    }),
});
