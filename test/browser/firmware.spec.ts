import {test} from './appPage';

test('installs offline an image that was downloaded earlier', async ({app}) => {
  await app.open();
  await app.openDrawerPage('Firmware');
  await app.pressButton('Download for M2 Path');
  await app.waitForText('1 of 6 on this phone');

  await app.open('offline');
  await app.connect('3051');
  await app.pressButton('View');
  await app.pressButton('Install');

  await app.waitForText('Updated to 1.7.0', 120_000);
});
