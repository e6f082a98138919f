import {fireEvent, screen} from '@testing-library/react-native';

import {TestApp, startApp} from '../helpers/TestApp';
import {
  applyEvent,
  connectToLight,
  findText,
  getButton,
  openDrawerPage,
  pressButton,
  renderApp,
  renderConnectedApp,
} from '../helpers/renderApp';

async function openFirmware(prepare) {
  const app = await startApp();
  const {updateServer} = app.phone.services;
  updateServer.publishRelease();
  prepare?.(updateServer, app.light.state);
  await renderConnectedApp(app);
  await pressButton(/^Firmware, /);
  return {app, updateServer};
}

describe('Firmware', () => {
  it('disables Download without a manifest', async () => {
    await openFirmware(server => (server.fault = 'offline'));

    expect(await findText('Could not check for updates')).toBeOnTheScreen();
    expect(getButton('Download')).toBeDisabled();
  });

  it('replaces "Up to date" with "Last fetched" after a failed check', async () => {
    const {updateServer} = await openFirmware(server =>
      server.publishRelease({version: '2.3.0'}),
    );
    await findText('Up to date');

    updateServer.fault = 'error';
    await pressButton('Check for updates');
    await findText(/^Last fetched /);

    expect(screen.queryByText('Up to date')).toBeNull();
  });

  it('cancels a check that hangs', async () => {
    await openFirmware(server => (server.fault = 'hang'));

    await pressButton('Cancel');

    expect(await findText('You cancelled it.')).toBeOnTheScreen();
  });

  it('offers a downloaded image beside a newer release', async () => {
    const {updateServer} = await openFirmware();
    await pressButton('Download');
    await findText('On this phone');

    updateServer.publishRelease({version: '2.5.0'});
    await pressButton('Check for updates');

    expect(await findText('Version 2.4.1 is on this phone')).toBeOnTheScreen();
  });

  it('reports settings that the update changed', async () => {
    await openFirmware((_server, light) => {
      light.settings.ambient = {onLux: 20, offLux: 25};
      light.faults.resetsSettingsOnUpdate = true;
    });

    await pressButton('Install');
    await findText('Updated to 2.4.1');

    expect(
      screen.getByText('On below 20 lux, off above 25 lux'),
    ).toBeOnTheScreen();
  });

  it('is not cancelled by a double tap on Install', async () => {
    await openFirmware();

    await pressButton('Install');
    fireEvent.press(getButton('Cancel update'));

    expect(await findText('Updated to 2.4.1')).toBeOnTheScreen();
  });

  it('asks before leaving during an update', async () => {
    await openFirmware();
    await pressButton('Install');

    await pressButton('Back');

    expect(screen.getByText('Leave during the update?')).toBeOnTheScreen();
  });

  it('asks before disconnecting during an update', async () => {
    await openFirmware();
    await pressButton('Install');
    await pressButton('Back');
    await pressButton('Leave');

    await pressButton('Disconnect');

    expect(screen.getByText('Stop the transfer?')).toBeOnTheScreen();
  });

  it('offers Restart on a new connection after the link was lost for good', async () => {
    const {app} = await openFirmware();
    await pressButton('Install');
    await findText('Installing');
    await applyEvent(() => app.radio.setAdapterState('bluetoothOff'));
    await findText('Bluetooth is off');

    await applyEvent(() => app.radio.setAdapterState('ready'));
    await connectToLight();
    await pressButton('View');
    await pressButton('Restart');

    expect(await findText('Updated to 2.4.1')).toBeOnTheScreen();
  });

  it('marks a saved light that has an update', async () => {
    await renderConnectedApp();

    await openDrawerPage('Saved Lights');

    expect(screen.getByText('Update')).toBeOnTheScreen();
  });
});

describe('Firmware for all models', () => {
  it('downloads every release without a connected light', async () => {
    const app = await renderApp('bluetooth-off');
    await openDrawerPage('Firmware');

    await pressButton('Download all');
    await findText('6 of 6 on this phone');

    expect(app.phone.files.size).toBe(6);
  });

  it('says when no update server is set up', async () => {
    const app = new TestApp();
    app.serviceOverrides = {updateServer: null};
    await renderApp(await app.start());

    await openDrawerPage('Firmware');

    expect(await findText(/updates are not set up/)).toBeOnTheScreen();
  });
});
