import {screen} from '@testing-library/react-native';

import {TestApp} from '../helpers/TestApp';
import {
  applyEvent,
  enterText,
  findText,
  getField,
  passTime,
  pressButton,
  renderApp,
  renderConnectedApp,
} from '../helpers/renderApp';

describe('Overview', () => {
  it('blinks the light', async () => {
    const app = await renderConnectedApp();

    await pressButton('Blink');
    await findText('The light blinks for 5 seconds');

    expect(app.light.state.receivedCommands).toContain('identify');
  });

  it('sets a wrong clock', async () => {
    await renderConnectedApp('wrong-clock');
    await findText('The light’s clock is 1 h 35 min behind');

    await pressButton('Set clock');
    await findText('Clock set and verified');
    await passTime(1);

    expect(screen.queryByText(/clock is .* behind/)).toBeNull();
  });

  it('keeps an error until it is dismissed', async () => {
    await renderConnectedApp('no-clock');

    await pressButton('Blink');
    await passTime(30_000);

    expect(
      screen.getByText('This light does not have that function.'),
    ).toBeOnTheScreen();
  });

  it('refuses a nickname above 40 characters without cutting it', async () => {
    await renderConnectedApp();
    await pressButton('Rename');

    await enterText('Nickname', 'x'.repeat(41));
    await pressButton('Save');

    expect(screen.getByText('Use at most 40 characters')).toBeOnTheScreen();
    expect(getField('Nickname')).toHaveDisplayValue('x'.repeat(41));
  });

  it('returns to Scan with a toast when the link is lost for good', async () => {
    const app = await renderConnectedApp();
    await pressButton(/^Motion/);

    await applyEvent(() => app.light.setInRange(false));

    expect(
      await findText('Connection to M3 Street …0417 was lost'),
    ).toBeOnTheScreen();
    expect(
      screen.getByRole('heading', {name: 'Nearby lights'}),
    ).toBeOnTheScreen();
  });
});

describe('storage failures', () => {
  it('shows a failed write until Retry succeeds', async () => {
    const app = await new TestApp().start();
    app.phone.faults.valueWrite = true;
    await renderConnectedApp(app);
    await findText('Your latest changes are not saved');

    app.phone.faults.valueWrite = false;
    await pressButton('Retry');

    expect(screen.queryByText('Your latest changes are not saved')).toBeNull();
  });

  it('offers Retry after a failed load', async () => {
    const app = new TestApp();
    app.phone.faults.valueRead = true;
    await renderApp(await app.start());
    await findText('Could not open your saved data');

    app.phone.faults.valueRead = false;
    await pressButton('Retry');

    expect(await findText('6 lights in range')).toBeOnTheScreen();
  });
});

describe('a rendering error', () => {
  it('shows the crash screen, whose Restart returns to Scan', async () => {
    const logError = jest.spyOn(console, 'error').mockImplementation();
    const {runtime} = await renderApp();
    await applyEvent(() => runtime.store.setState({nearbyLights: null}));
    await findText('Something went wrong');
    logError.mockRestore();

    await applyEvent(() => runtime.store.setState({nearbyLights: []}));
    await pressButton('Restart');

    expect(await findText('6 lights in range')).toBeOnTheScreen();
  });
});
