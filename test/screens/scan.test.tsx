import {screen} from '@testing-library/react-native';

import {
  applyEvent,
  connectToLight,
  findText,
  getButton,
  passTime,
  pressButton,
  renderApp,
  renderConnectedApp,
} from '../helpers/renderApp';

describe('Scan', () => {
  it('resumes after location is switched on in the settings', async () => {
    const app = await renderApp('location-off');
    await findText('Location is off');

    await pressButton('Open settings');
    app.radio.isLocationOn = true;
    await applyEvent(() => app.phone.setForeground(true));

    expect(app.phone.openedSettingsPages).toEqual(['location']);
    expect(await findText('6 lights in range')).toBeOnTheScreen();
  });

  it('marks a light that was connected before as known', async () => {
    await renderConnectedApp();

    await pressButton('Disconnect');
    await findText('Known');

    expect(getButton('Known')).toHaveTextContent(/…0417/);
  });

  it('stops scanning while another screen is shown', async () => {
    const app = await renderConnectedApp();

    expect(app.radio.isScanning).toBe(false);
  });

  it('is filtered to a light chosen in Saved Lights', async () => {
    await renderConnectedApp();
    await pressButton('Disconnect');
    await pressButton('Saved Lights');

    await pressButton('M3 Street …0417');

    expect(await findText('1 light in range')).toBeOnTheScreen();
    await pressButton('Show all');
    expect(await findText('6 lights in range')).toBeOnTheScreen();
  });
});

describe('Connecting', () => {
  it('cancels the attempt', async () => {
    const app = await renderApp();
    await pressButton(/…0417/);

    await pressButton('Cancel');
    await passTime(5000);

    expect(app.radio.connectionCount).toBe(0);
  });

  it('offers Retry after a timeout', async () => {
    const app = await renderApp('slow-connect');
    await pressButton(/…0417/);
    await findText(/Another phone may be connected/);

    app.light.state.faults = {};
    await pressButton('Retry');

    expect(await findText('Dusk to dawn')).toBeOnTheScreen();
  });

  it('shows only the values of the newly connected light', async () => {
    await renderConnectedApp();
    await pressButton('Open menu');
    await pressButton('Nearby lights');

    await connectToLight('9204');

    expect(screen.getByText('On 20 · Off 50 lux')).toBeOnTheScreen();
    expect(screen.queryByText('2.3.0')).toBeNull();
  });
});
