import {Picker} from '@react-native-picker/picker';
import {fireEvent, screen} from '@testing-library/react-native';

import {
  applyEvent,
  connectToLight,
  enterText,
  findText,
  getButton,
  getField,
  passTime,
  pressButton,
  renderConnectedApp,
  restartApp,
} from '../helpers/renderApp';

const SUCCESS_TOAST = 'Settings applied and verified';

async function openThresholds(scenario?: string) {
  const app = await renderConnectedApp(scenario);
  await pressButton(/^Ambient Thresholds/);
  return app;
}

describe('drafts', () => {
  it('disables Apply while nothing is edited', async () => {
    await openThresholds();

    expect(getButton('Apply')).toBeDisabled();
  });

  it('restores an invalid draft with its error after a restart', async () => {
    const app = await openThresholds();
    await enterText('On below', '250');

    await restartApp(app);
    await connectToLight();
    await pressButton(/^Ambient Thresholds/);

    expect(
      screen.getByText('Draft restored, not yet applied'),
    ).toBeOnTheScreen();
    expect(getField('On below')).toHaveDisplayValue('250');
    expect(screen.getByText('Enter a value from 1 to 200')).toBeOnTheScreen();
  });

  it('shows the values of the light after Discard', async () => {
    const app = await openThresholds();
    await enterText('On below', '15');

    await pressButton('Discard');

    expect(getField('On below')).toHaveDisplayValue('10');
    expect(app.state.drafts).toEqual({});
  });

  it('keeps the edit and disables Apply during a reconnect', async () => {
    const app = await openThresholds();
    await enterText('On below', ' 15 ');

    await applyEvent(() => app.light.dropLink());

    expect(screen.getByText('Reconnecting to the light')).toBeOnTheScreen();
    expect(getButton('Apply')).toBeDisabled();
    await pressButton('Apply');
    await findText(SUCCESS_TOAST);
    expect(app.light.state.settings.ambient.onLux).toBe(15);
  });

  it('shows the actual values and keeps the edit after a mismatch', async () => {
    await openThresholds('write-ignored');
    await enterText('On below', '15');

    await pressButton('Apply');
    await findText('Light did not accept settings');

    expect(
      screen.getByText('The light has: On below 10 lux, off above 30 lux'),
    ).toBeOnTheScreen();
    expect(getField('On below')).toHaveDisplayValue('15');
  });

  it.each([
    '<html>',
    '{"ok":true,"ambient":{"onLux":1',
    '{"ok":true,"ambient":{"onLux":15,"offLux":9000}}',
  ])('keeps the draft after the read-back %s', async reply => {
    const app = await openThresholds();
    app.light.state.faults.replyOverrides = {ambient: reply};
    await enterText('On below', '15');

    await pressButton('Apply');

    expect(
      await findText(/an answer that Duskline cannot read/),
    ).toBeOnTheScreen();
    expect(app.state.drafts[app.light.id].ambient.ambientOnLux).toBe('15');
  });

  it('offers Retry after a write timeout', async () => {
    await openThresholds('write-hangs');
    await enterText('On below', '15');
    await pressButton('Apply');
    await findText(/did not answer in time/);

    await pressButton('Retry');

    expect(await findText(SUCCESS_TOAST)).toBeOnTheScreen();
  });
});

describe('Ambient Thresholds', () => {
  const USE_READING = 'Use current reading for On below';

  it('copies the live reading', async () => {
    await openThresholds();

    await pressButton(USE_READING);

    expect(getField('On below')).toHaveDisplayValue('14');
  });

  it('refuses a reading outside the range', async () => {
    await openThresholds('daylight');

    expect(getButton(USE_READING)).toBeDisabled();
    expect(
      screen.getByText('18400 lux is outside 1 to 200 lux.'),
    ).toBeOnTheScreen();
  });

  it('refuses a reading older than 6 s', async () => {
    const app = await openThresholds();

    app.light.state.faults.isTelemetrySilent = true;
    await passTime(6100);

    expect(getButton(USE_READING)).toBeDisabled();
  });

  it('lets a screen reader adjust a slider', async () => {
    await openThresholds();

    fireEvent(
      screen.getByRole('adjustable', {name: 'On below slider'}),
      'accessibilityAction',
      {
        nativeEvent: {actionName: 'increment'},
      },
    );
    await passTime(0);

    expect(getField('On below')).toHaveDisplayValue('11');
  });

  it('restores the factory values that the light reports', async () => {
    const app = await renderConnectedApp();
    app.light.state.faults.replyOverrides = {
      factory: '{"ok":true,"factory":{"onLux":7,"offLux":21}}',
    };
    await pressButton(/^Ambient Thresholds/);

    await pressButton('Restore factory');
    await findText(/on below 7 lux and off above 21 lux/);
    await pressButton('Restore');
    await findText(SUCCESS_TOAST);

    expect(app.light.state.settings.ambient).toEqual({onLux: 7, offLux: 21});
    expect(getField('Off above')).toHaveDisplayValue('21');
  });
});

describe('Motion', () => {
  it('applies a hold time from the picker', async () => {
    const app = await renderConnectedApp();
    await pressButton(/^Motion/);
    await pressButton('Hold time, 60 s');

    fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', '125');
    await passTime(0);
    await pressButton('Apply');
    await findText(SUCCESS_TOAST);

    expect(app.light.state.settings.motion.holdSec).toBe(125);
  });

  it('repairs an unreadable setting with fresh values', async () => {
    const app = await renderConnectedApp('bad-reply');
    await pressButton('Motion, Error, Could not read');
    app.light.state.faults = {};

    await pressButton('Apply');
    await findText(SUCCESS_TOAST);
    await pressButton('Back');

    expect(getButton(/^Motion, On/)).toBeOnTheScreen();
  });
});
