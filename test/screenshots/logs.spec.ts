import {test} from './fixtures';

async function openLogs(app, names, scenario) {
  await app.open(scenario);
  await app.connect();
  await app.rename(names.nickname, names.site);
  await app.pressButton(/^Logs, /);
}

test('log download', async ({app, page, names, captureState}) => {
  await openLogs(app, names, 'bad-crc');
  await captureState('logs-empty');
  await app.pressButton('Download log');
  await app.waitForText(/^[2-9]\d,\d+ of/);
  await captureState('logs-downloading');
  await app.waitForText('The log was not saved');
  await captureState('logs-crc-failed');
  await page.evaluate(async () => {
    const {saveLog, savedLights} = window.duskline.runtime.store.getState();
    for (let index = 0; index < 20; index += 1) {
      await saveLog(Object.values(savedLights)[0], new Uint8Array(70_000));
    }
  });
  await app.pressButton('Retry');
  await captureState('logs-cap-reached');
});

test('log sending', async ({app, page, names, captureState}) => {
  await openLogs(app, names, 'default');
  await app.downloadLog();
  await app.pressButton('Send to support');
  await app.getField('Your e-mail').fill('installer@example.com');
  await captureState('logs-send-form');
  await app.pressButton('Send');
  await app.waitForText('Log sent to support');
  await captureState('logs-sent');

  await app.downloadLog();
  await app.pressButton('Add a note');
  await app.getField('Note').fill(names.note);
  await captureState('logs-note');
  await app.pressButton('Save');
  await page.evaluate(() => {
    window.duskline.simulation.isOnline = false;
  });
  await app.pressButton('Send to support');
  await app.pressButton('Send');
  await app.downloadLog();
  await captureState('logs-unsent-and-failed');

  await page.reload();
  await app.openDrawerPage('Logs');
  await captureState('logs-not-connected');
  await page.route('**/logs', () => {});
  await app.pressButton('Resend');
  await captureState('logs-sending');
});
