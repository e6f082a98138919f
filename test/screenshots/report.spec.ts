import {generateLog} from '../../dev/simulator/logGenerator';
import {test} from './fixtures';

const LOG_TEXTS = {
  healthy: generateLog(),
  findings: generateLog({fault: 'chargeDropped'}),
  'long-and-damaged': generateLog({
    fault: 'highConsumption',
    dayCount: 90,
  }).slice(0, -20),
  unreadable: 'not a log',
};

async function saveLog(app, names, text) {
  await app.open();
  await app.connect();
  await app.rename(names.nickname, names.site);
  await app.page.evaluate(logText => {
    const state = window.duskline.runtime.store.getState();
    return state.saveLog(
      Object.values(state.savedLights)[0],
      new TextEncoder().encode(logText),
    );
  }, text);
  await app.pressButton(/^Logs, /);
}

for (const [state, text] of Object.entries(LOG_TEXTS)) {
  test(`report ${state}`, async ({app, page, names, captureState}) => {
    await saveLog(app, names, text);
    await app.pressButton(/View report/);
    await app.waitForText(/Coldest|cannot be shown/);
    await captureState(`report-${state}`);
    if (state !== 'unreadable') {
      await page.getByRole('slider', {name: 'Energy a day'}).click();
      await page.getByText('Touch a chart').scrollIntoViewIfNeeded();
      await captureState(`report-${state}-charts`);
    }
  });
}

test('report loading', async ({app, page, names, captureState}) => {
  await saveLog(app, names, '');
  await page.evaluate(() => {
    window.duskline.runtime.services.fileStorage.readFile = () =>
      new Promise(() => {});
  });
  await app.pressButton(/View report/);
  await captureState('report-loading');
});
