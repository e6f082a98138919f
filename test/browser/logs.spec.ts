import {expect} from '@playwright/test';
import {randomUUID} from 'node:crypto';

import {DEV_PORTS} from '../../dev/ports';
import {test} from './appPage';

test.beforeEach(async ({app}) => {
  await app.open();
  await app.connect();
  await app.pressButton(/^Logs, /);
  await app.downloadLog();
});

test('sends a log to the local inbox after a reload', async ({app, page}) => {
  const note = `Pôle 北 ${randomUUID()}`;
  await page.reload();
  await app.openDrawerPage('Logs');

  await app.pressButton('Add a note');
  await app.getField('Note').fill(note);
  await app.pressButton('Save');
  await app.pressButton('Send to support');
  await app.getField('Your e-mail').fill('installer@example.com');
  await app.pressButton('Send');
  await app.waitForText('Log sent to support');

  const inbox = await page.request.get(`http://localhost:${DEV_PORTS.inbox}`);
  expect(await inbox.text()).toContain(note);
});

test('deletes a log by swipe and restores it', async ({app, page}) => {
  const {x, y} = await page.getByText('Unsent', {exact: true}).boundingBox();

  await app.drag({x, y}, {x: x - 200, y});
  await app.waitForText('No saved logs');
  await app.pressButton('Undo');

  await app.waitForText('1 of 20');
});
