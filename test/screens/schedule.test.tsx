import {screen} from '@testing-library/react-native';

import {
  enterText,
  findText,
  getButton,
  pressButton,
  pressControl,
  renderConnectedApp,
} from '../helpers/renderApp';

async function openEditor(segmentCount: number, scenario?: string) {
  const app = await renderConnectedApp(scenario);
  await pressButton('Profile · Preset 1');
  await pressControl('radio', 'Time-based');
  for (let index = 0; index < segmentCount; index += 1) {
    await pressButton('Add segment');
  }
  return app;
}

describe('Schedule Editor', () => {
  it('applies the schedule and returns to Profile', async () => {
    const app = await openEditor(2);

    await pressButton('Apply');
    await findText('Settings applied and verified');

    expect(screen.getByRole('heading', {name: 'Profile'})).toBeOnTheScreen();
    expect(app.light.state.settings.profile.segments).toEqual([
      {start: 'dusk', offset: 0, dur: 240, pct: 100},
      {start: 'dusk', offset: 240, dur: 120, pct: 50},
    ]);
  });

  it('describes the gap of the selected season', async () => {
    await openEditor(1);

    await pressControl('radio', 'Winter');

    expect(screen.getByText('Off 20:30–07:30 in winter')).toBeOnTheScreen();
  });

  it('reorders with a button', async () => {
    await openEditor(2);
    await pressButton(/^2 · /);

    await pressButton('Move up');
    await pressButton('Done');

    expect(getButton('2 · At dusk')).toBeOnTheScreen();
  });

  it('accepts a clock time typed without a colon', async () => {
    await openEditor(1);
    await pressButton('1 · At dusk');

    await pressControl('radio', 'Clock');
    await enterText('Clock time', '2230');
    await pressButton('Done');

    expect(getButton('1 · At 22:30')).toBeOnTheScreen();
  });

  it('deletes a segment', async () => {
    await openEditor(2);
    await pressButton('1 · At dusk');

    await pressButton('Delete segment');

    expect(getButton('1 · 4 h after dusk')).toBeOnTheScreen();
    expect(screen.getByText('1 of 8 segments')).toBeOnTheScreen();
  });

  it('keeps an out-of-range value as an invalid draft', async () => {
    await openEditor(1);
    await pressButton('1 · At dusk');

    await enterText('Brightness', '150');
    await pressButton('Back');

    expect(getButton('1 · At dusk')).toHaveTextContent(/150%.*not allowed/);
    expect(getButton('Apply')).toBeDisabled();
  });

  it('shows a notice for a clock segment on a light without a clock', async () => {
    await openEditor(1, 'no-clock');
    await pressButton('1 · At dusk');
    await pressControl('radio', 'Clock');
    await pressButton('Done');

    await pressButton('Apply');

    expect(
      await findText('This light’s clock cannot be set from here'),
    ).toBeOnTheScreen();
  });
});
