import {expect} from '@playwright/test';

import {test} from './appPage';

async function applyAndGoBack(app) {
  await app.pressButton('Apply');
  await expect(app.getButton('Apply')).toBeDisabled();
  await app.waitForText('Settings applied and verified');
  await app.pressButton('Back');
}

test.beforeEach(async ({app}) => {
  await app.open();
  await app.connect();
});

test('applies a preset, motion and thresholds', async ({app, page}) => {
  await app.pressButton(/^Profile/);
  await app.selectOption(/Evening and morning/);
  await applyAndGoBack(app);

  await app.pressButton(/^Motion/);
  await app.pressButton(/^Hold time/);
  await page.getByRole('combobox').selectOption('120');
  await applyAndGoBack(app);

  await app.pressButton(/^Ambient Thresholds/);
  await app.getField('On below').fill('20');
  await app.getField('Off above').fill('25');
  await applyAndGoBack(app);

  await expect
    .poll(() => app.getLightSettings())
    .toEqual({
      profile: {kind: 'preset', presetId: 7},
      motion: {on: true, holdSec: 120, idlePct: 20},
      ambient: {onLux: 20, offLux: 25},
    });
});

test('reorders segments by drag', async ({app}) => {
  await app.pressButton(/^Profile/);
  await app.selectOption('Time-based');
  await app.pressButton('Add segment');
  await app.pressButton('Add segment');
  const card = await app.getButton(/^1 · At dusk/).boundingBox();
  const handle = {x: card.x + card.width - 26, y: card.y + card.height / 2};

  await app.drag(handle, {x: handle.x, y: handle.y + 110});
  await app.waitForText('2 · At dusk');
  await app.pressButton('Apply');
  await app.waitForText('Settings applied and verified');

  const {profile} = await app.getLightSettings();
  expect(profile.segments.map(({offset}) => offset)).toEqual([240, 0]);
});

test('moves a threshold with the slider', async ({app, page}) => {
  await app.pressButton(/^Ambient Thresholds/);
  const track = await page
    .getByRole('slider', {name: 'Off above slider'})
    .boundingBox();
  const y = track.y + track.height / 2;

  await app.drag(
    {x: track.x + track.width / 2, y},
    {x: track.x + track.width, y},
  );

  await expect(app.getField('Off above')).toHaveValue('400');
});
