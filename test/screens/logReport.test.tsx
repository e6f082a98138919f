import {fireEvent, screen} from '@testing-library/react-native';

import {generateLog} from '../../dev/simulator/logGenerator';
import {startApp} from '../helpers/TestApp';
import {
  findText,
  getButton,
  pressButton,
  renderConnectedApp,
} from '../helpers/renderApp';

async function openReport(text: string) {
  const app = await startApp();
  await app.saveLogs(1, text);
  await renderConnectedApp(app);
  await pressButton(/^Logs, /);
  await pressButton('View report');
}

describe('Log report', () => {
  it('leads from a finding to the screen that fixes it', async () => {
    await openReport(generateLog({fault: 'strayLight'}));
    await findText(/Another lamp likely shines on it/);

    await pressButton('Open Thresholds');

    expect(
      screen.getByRole('heading', {name: 'Ambient Thresholds'}),
    ).toBeOnTheScreen();
  });

  it('lets a screen reader step through a chart', async () => {
    await openReport(generateLog());
    await findText('No problem found');

    fireEvent(
      screen.getByRole('adjustable', {name: 'Battery'}),
      'accessibilityAction',
      {nativeEvent: {actionName: 'increment'}},
    );

    expect(screen.getByText(/, \d\d:\d\d · 12\.\d\d V$/)).toBeOnTheScreen();
  });

  it('still offers to send a log of unknown format', async () => {
    await openReport('not a log');

    expect(await findText('This log cannot be shown')).toBeOnTheScreen();
    expect(getButton('Send to support')).toBeEnabled();
  });
});
