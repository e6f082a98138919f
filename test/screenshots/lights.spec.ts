import {test} from './fixtures';

test('scan without lights', async ({app, captureState}) => {
  await app.open('empty');
  await app.waitForText('Looking for lights');
  await captureState('scan-searching');
  await app.waitForText('No supported lights in range');
  await captureState('scan-empty');
  await app.openDrawerPage('Saved Lights');
  await captureState('saved-empty');
  await app.openDrawerPage('About');
  await captureState('app-about');
});

for (const [scenario, title] of [
  ['bluetooth-off', 'Bluetooth is off'],
  ['permission-denied', 'needs your permission'],
  ['location-off', 'Location is off'],
  ['no-bluetooth', 'has no Bluetooth'],
]) {
  test(`notice for ${scenario}`, async ({app, captureState}) => {
    await app.open(scenario);
    await app.waitForText(title);
    await captureState(`scan-${scenario}`);
  });
}

test('connecting', async ({app, captureState}) => {
  await app.open('slow-connect');
  await app.pressButton(/…0417/);
  await captureState('connecting-in-progress');
  await app.waitForText('Could not connect');
  await captureState('connecting-failed');
});

test('overview while loading', async ({app, page, captureState}) => {
  await app.open();
  await page.evaluate(() => {
    window.duskline.simulation.radio.linkProfile.balanced.intervalMs = 600;
  });
  await app.pressButton(/…0417/);
  await app.waitForText('Reading…');
  await captureState('overview-loading');
});

for (const scenario of ['low-battery', 'wrong-clock', 'bad-reply']) {
  test(`overview with ${scenario}`, async ({app, captureState}) => {
    await app.open(scenario);
    await app.connect('7730');
    await captureState(`overview-${scenario}`);
  });
}

test('overview and saved lights', async ({app, page, names, captureState}) => {
  await app.open();
  for (const [serialTail, nickname, site] of [
    ['1186', 'Boat ramp', names.site],
    ['9204', 'Entrance', 'Station car park'],
    ['7730', 'Pole 2', names.site],
  ]) {
    await app.connect(serialTail);
    await app.rename(nickname, site);
    await captureState('overview-ready');
    await app.pressButton('Disconnect');
  }
  await app.connect();
  await app.rename(names.nickname, names.site);
  await captureState('overview-update-available');
  await app.pressButton('Open menu');
  await captureState('app-drawer');
  await app.pressButton('Saved Lights');
  await captureState('saved-list');
  await app.pressButton('More actions for Boat ramp');
  await captureState('saved-menu');
  await page.keyboard.press('Escape');
  await app.pressMenuItem(`More actions for ${names.nickname}`, 'Rename');
  await captureState('saved-edit');
  await app.pressButton('Cancel');
  await app.pressMenuItem(`More actions for ${names.nickname}`, 'Delete');
  await captureState('saved-delete');
  await app.pressButton('Cancel');
  await page.getByRole('searchbox').fill('harbour');
  await captureState('saved-no-match');
  await app.pressButton('Show all');

  await app.pressButton(new RegExp(`^${names.nickname}`));
  await page.evaluate(() =>
    window.duskline.simulation.radio.lights[0].setInRange(false),
  );
  await captureState('overview-reconnecting');
  await app.pressButton('Disconnect');
  await app.pressButton('Saved Lights');
  await app.pressButton(new RegExp(`^${names.nickname}`));
  await app.waitForText('is not in range');
  await captureState('scan-filtered-out-of-range');
  await app.updateLights({isInRange: true});
  await app.waitForText('1 light in range');
  await captureState('scan-filtered');
  await app.pressButton('Show all');
  await app.pressButton(/6 lights in range/);
  await captureState('scan-list');
});
