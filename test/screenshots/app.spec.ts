import {readFileSync} from 'node:fs';

import appConfig from '../../app.config';
import {test} from './fixtures';

// The system draws the splash screen, so this page reproduces its configuration.
test('splash', async ({page, captureState}) => {
  const [, {image, imageWidth, backgroundColor}] = appConfig.plugins.find(
    plugin => plugin[0] === 'expo-splash-screen',
  );
  await page.setContent(
    `<body style="margin:0;height:100vh;display:grid;place-items:center;background:${backgroundColor}">
    <img width="${imageWidth}" src="data:image/png;base64,${readFileSync(image, 'base64')}">`,
  );
  await captureState('app-splash');
});

test.describe('failures', () => {
  test.use({expectedLog: /null/});

  for (const [name, state] of Object.entries({
    crash: {nearbyLights: null},
    'load-failed': {storageStatus: 'loadFailed'},
    'unsaved-changes': {hasUnsavedChanges: true},
  })) {
    test(name, async ({app, page, captureState}) => {
      await app.open();
      await app.waitForText('6 lights in range');
      await page.evaluate(
        values => window.duskline.runtime.store.setState(values),
        state,
      );
      await captureState(`app-${name}`);
    });
  }
});
