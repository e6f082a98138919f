import {test} from './fixtures';

async function openFirmware(app, names, scenario, serialTail?) {
  await app.open(scenario);
  await app.connect(serialTail);
  await app.rename(names.nickname, names.site);
  await app.pressButton(/^Firmware, /);
}

for (const [state, scenario, text] of [
  ['checking', 'server-hang', 'Checking for updates'],
  ['no-manifest', 'offline', 'Could not check'],
  ['up-to-date', 'default', 'Up to date'],
]) {
  test(`firmware ${state}`, async ({app, names, captureState}) => {
    await openFirmware(app, names, scenario, '7730');
    await app.waitForText(text);
    await captureState(`firmware-${state}`);
  });
}

test('firmware download', async ({app, page, names, captureState}) => {
  await openFirmware(app, names, 'low-battery');
  await captureState('firmware-available');
  // Hashing takes milliseconds, so it is delayed for the screenshot.
  await page.evaluate(() => {
    const {cryptoProvider} = window.duskline.runtime.services;
    const {computeSha256} = cryptoProvider;
    cryptoProvider.computeSha256 = content =>
      new Promise(resolve => setTimeout(resolve, 2500, computeSha256(content)));
  });
  await app.pressButton('Download');
  await captureState('firmware-downloading');
  await app.waitForText('Verifying');
  await captureState('firmware-verifying');
  await app.waitForText('Downloaded');
  await captureState('firmware-ready');
  await page.evaluate(() => {
    window.duskline.simulation.isOnline = false;
  });
  await app.pressButton('Check for updates');
  await captureState('firmware-last-fetched');
  await app.pressButton('Install');
  await app.waitForText('Battery too low for update');
  await captureState('firmware-refused');
});

test('firmware install', async ({app, names, captureState}) => {
  await openFirmware(app, names, 'transfer-drop');
  await app.pressButton('Install');
  await app.waitForText('failed');
  await captureState('firmware-failed');
  await app.pressButton('Restart');
  await app.waitForText(/^2\d\d kB of/);
  await captureState('firmware-transferring');
  await app.waitForText('Waiting for the light');
  await captureState('firmware-rebooting');
  await app.waitForText('Updated to');
  await captureState('firmware-done');
});

test('firmware for all models', async ({app, captureState}) => {
  await app.open();
  await app.openDrawerPage('Firmware');
  await app.pressButton('Download for M1 Bollard');
  await app.waitForText('1 of 6');
  await app.pressButton('Download for M3 Street');
  await captureState('firmware-all-models');
});
