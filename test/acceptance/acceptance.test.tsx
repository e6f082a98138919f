import {screen, within} from '@testing-library/react-native';

import {startApp} from '../helpers/TestApp';
import {
  enterText,
  findText,
  getButton,
  openDrawerPage,
  passTime,
  pressButton,
  pressControl,
  pressMenuItem,
  renderApp,
  renderConnectedApp,
} from '../helpers/renderApp';

const SUCCESS_TOAST = 'Settings applied and verified';
const GAP_ERROR = 'Off level must be at least 5 lux above On level';

describe('acceptance checks', () => {
  it('1. starts with an empty Scan and empty Saved Lights', async () => {
    await renderApp('empty');
    expect(await findText('No supported lights in range')).toBeOnTheScreen();

    await openDrawerPage('Saved Lights');

    expect(screen.getByText('No saved lights yet')).toBeOnTheScreen();
  });

  it('2. shows the permission notice and does not scan', async () => {
    const app = await renderApp('permission-denied');
    expect(await findText('Duskline needs your permission')).toBeOnTheScreen();

    await pressButton('Open settings');
    await passTime(5000);

    expect(app.phone.openedSettingsPages).toEqual(['app']);
    expect(app.radio.scanStartTimes).toEqual([]);
  });

  it('3. applies preset 7', async () => {
    const app = await renderConnectedApp();
    await pressButton('Profile · Preset 1');

    await pressControl('radio', 'Preset 7');
    await pressButton('Apply');

    expect(await findText(SUCCESS_TOAST)).toBeOnTheScreen();
    await pressButton('Back');
    expect(screen.getByText('Profile · Preset 7')).toBeOnTheScreen();
    expect(app.light.state.settings.profile.presetId).toBe(7);
  });

  it('4. reports an overlap on the second segment', async () => {
    await renderConnectedApp();
    await pressButton('Profile · Preset 1');
    await pressControl('radio', 'Time-based');

    await pressButton('Add segment');
    await pressButton('Add segment');
    await pressButton(/^2 · /);
    await enterText('Offset', '180');
    await pressButton('Done');

    expect(getButton('Apply')).toBeDisabled();
    expect(within(getButton(/^1 · /)).queryByRole('alert')).toBeNull();
    expect(
      within(getButton(/^2 · /)).getByText('Overlaps segment 1 by 1 h'),
    ).toBeOnTheScreen();
  });

  it('5. switches motion off and keeps the hold time', async () => {
    const app = await renderConnectedApp();
    await pressButton(/^Motion, On/);

    await pressControl('switch', 'Motion sensing');
    await pressButton('Apply');
    await findText(SUCCESS_TOAST);

    expect(getButton('Hold time, 60 s')).toBeDisabled();
    await pressButton('Back');
    expect(getButton(/^Motion, Off/)).toBeOnTheScreen();
    expect(app.light.state.settings.motion).toEqual({
      on: false,
      holdSec: 60,
      idlePct: 20,
    });
  });

  it('6. requires a gap of 5 lux between the thresholds', async () => {
    const app = await renderConnectedApp();
    await pressButton(/^Ambient Thresholds/);

    await enterText('On below', '20');
    await enterText('Off above', '22');
    expect(screen.getByText(GAP_ERROR)).toBeOnTheScreen();
    expect(getButton('Apply')).toBeDisabled();

    await enterText('Off above', '25');
    expect(screen.queryByText(GAP_ERROR)).toBeNull();
    await pressButton('Apply');
    await findText(SUCCESS_TOAST);
    expect(app.light.state.settings.ambient).toEqual({onLux: 20, offLux: 25});
  });

  it('7. discards a log with a bad CRC and offers Retry', async () => {
    const app = await renderConnectedApp('bad-crc');
    await pressButton(/^Logs, /);

    await pressButton('Download log');
    await findText(/The log was damaged on the way/);

    expect(getButton('Retry')).toBeOnTheScreen();
    expect(app.phone.files.size).toBe(0);
  });

  it('8. fails to send offline and resends online', async () => {
    const app = await startApp();
    const {logMailer} = app.phone.services;
    await app.saveLogs(1);
    logMailer.outcome = 'offline';
    await renderApp(app);
    await openDrawerPage('Logs');

    await pressButton('Send to support');
    await enterText('Your e-mail', 'installer@example.com');
    await pressButton('Send');
    await findText('No connection, try later');
    expect(screen.getByText('Failed')).toBeOnTheScreen();

    logMailer.outcome = 'succeed';
    await pressButton('Resend');
    expect(await findText('Sent')).toBeOnTheScreen();
  });

  it('9. refuses an update at 11.5 V', async () => {
    const app = await renderConnectedApp('low-battery');
    await pressButton(/^Firmware, Update/);

    await pressButton('Install');

    expect(await findText('Battery too low for update')).toBeOnTheScreen();
    expect(app.light.state.receivedChunkCount).toBe(0);
  });

  it('10. offers Restart after an interrupted update', async () => {
    const app = await renderConnectedApp('transfer-drop');
    await pressButton(/^Firmware, Update/);

    await pressButton('Install');
    await findText('Update to 2.4.1 failed');
    await passTime(5000);

    expect(screen.getByText(/The light runs 2\.3\.0/)).toBeOnTheScreen();
    expect(getButton('Restart')).toBeEnabled();
    expect(app.light.state.version).toBe('2.3.0');
  });

  it('11. renames and then deletes a saved light', async () => {
    await renderConnectedApp();
    await pressButton('Disconnect');
    await openDrawerPage('Saved Lights');

    await pressMenuItem('Rename');
    await enterText('Nickname', 'North gate');
    await pressButton('Save');
    expect(await findText('North gate')).toBeOnTheScreen();

    await pressMenuItem('Delete');
    await pressButton('Delete');
    expect(screen.getByText('No saved lights yet')).toBeOnTheScreen();
  });
});
