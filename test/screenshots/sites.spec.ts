import {test} from './fixtures';

async function saveTemplate(app, names) {
  await app.connect();
  await app.rename(names.nickname, names.site);
  await app.pressButton(/^Profile/);
  await app.selectOption(/Evening and morning/);
  await app.pressButton('Apply');
  await app.waitForText('Settings applied');
  await app.pressButton('Back');
  await app.pressButton(/^Templates, /);
  await app.pressButton('Save as template');
  await app.getField('Template name').fill(names.template);
  await app.pressButton('Save');
  await app.pressButton('Back');
}

test('templates and history', async ({app, page, names, captureState}) => {
  await app.open();
  await app.openDrawerPage('Templates');
  await captureState('templates-empty');
  await app.pressButton('Find nearby lights');
  await saveTemplate(app, names);
  await app.pressButton(/^History, /);
  await captureState('history-list');
  await app.pressButton('Back');
  await app.pressButton('Disconnect');
  await app.connect('5522');
  await app.openDrawerPage('Templates');
  await captureState('templates-list');
  await app.pressMenuItem(/^More actions/, 'Rename');
  await captureState('templates-edit');
  await app.pressButton('Cancel');
  await app.pressMenuItem(/^More actions/, 'Delete');
  await captureState('templates-delete');
  await app.pressButton('Cancel');
  await page.getByRole('searchbox').fill('harbour');
  await captureState('templates-no-match');
  await app.pressButton('Show all');
  await app.pressButton(new RegExp(`^${names.template}`));
  await captureState('templates-review');
});

test('setting up many lights', async ({app, page, names, captureState}) => {
  await app.open('site-40');
  await saveTemplate(app, names);
  await app.openDrawerPage('Templates');
  await app.pressButton('Set up many lights');
  await app.getField('Site').fill(names.site);
  await app.getField('Name of the first light').fill('Pole 1');
  await captureState('setup-choices');
  await page.evaluate(() => {
    const {lights} = window.duskline.simulation.radio;
    lights[2].state.faults.ignoresWrites = true;
    lights[4].state.faults.nextWrite = 'hang';
  });
  await app.pressButton('Start');
  await app.waitForText('…0418');
  await captureState('setup-running');
  for (const serialTail of ['0417', '0418', '0419', '0420', '0421']) {
    await app.pressButton(
      `Set up ${serialTail === '0417' ? names.nickname : `M3 Street …${serialTail}`}`,
    );
  }
  await app.waitForText('3 lights verified');
  await page.getByText('3 lights verified').scrollIntoViewIfNeeded();
  await captureState('setup-with-failures');
  await app.pressButton('Back');
  await app.pressButton('Open');
  await captureState('setup-paused');
  await app.pressButton('Finish');
  await app.pressButton('Finish');
  await captureState('setup-summary');
  await app.pressButton('Site report');
  await captureState('site-report');
  await app.pressButton('Back');
  await app.pressButton('Done');
  await app.pressButton('Set up many lights');
  await app.selectOption('Return visit');
  await app.selectOption(new RegExp(`^${names.site}`));
  await app.pressButton('Choose lights');
  await captureState('setup-checklist');
});
