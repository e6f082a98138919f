import {fireEvent, screen} from '@testing-library/react-native';
import {FlatList} from 'react-native';

import {startApp} from '../helpers/TestApp';
import {TEMPLATE_WIRE_SETTINGS, buildTemplate} from '../helpers/builders';
import {
  connectToLight,
  enterText,
  findText,
  openDrawerPage,
  passTime,
  pressButton,
  pressControl,
  pressMenuItem,
  renderApp,
  renderConnectedApp,
} from '../helpers/renderApp';

async function startAppWithTemplate(scenario?: string) {
  const app = await startApp(scenario);
  app.state.addTemplate(buildTemplate());
  return app;
}

/** Jest has no layout, so a list mounts only its first rows until it gets one. */
function layOutList() {
  const list = screen
    .UNSAFE_getAllByType(FlatList)
    .at(-1)
    .findByType('RCTScrollView');
  fireEvent(list, 'layout', {
    nativeEvent: {layout: {width: 390, height: 4000}},
  });
  fireEvent(list, 'contentSizeChange', 390, 4000);
}

describe('Set up many lights', () => {
  it('sets up 40 lights in at most 50 taps and leaves a neighbour untouched', async () => {
    const app = await startAppWithTemplate('site-40');
    const poles = app.radio.lights.slice(0, 40);
    const neighbour = app.radio.lights[40];
    poles.forEach(light => light.setInRange(false));
    await renderApp(app);
    const press = jest.spyOn(fireEvent, 'press');
    const changeText = jest.spyOn(fireEvent, 'changeText');

    await openDrawerPage('Templates');
    await pressButton('Set up many lights');
    await enterText('Site', 'Riverside Park');
    await enterText('Name of the first light', 'Pole 1');
    await pressButton('Start');
    layOutList();
    for (const pole of poles) {
      pole.setInRange(true);
      await passTime(500);
      await passTime(100);
      fireEvent.press(
        screen.getByLabelText(
          `Set up M3 Street …${pole.state.serial.slice(-4)}`,
        ),
      );
      await passTime(2500);
      pole.setInRange(false);
    }
    await pressButton('Finish');

    expect(screen.getByText('40 lights verified')).toBeOnTheScreen();
    expect(press.mock.calls.length + changeText.mock.calls.length).toBe(47);
    expect(poles.map(({state}) => state.settings)).toEqual(
      Array(40).fill(TEMPLATE_WIRE_SETTINGS),
    );
    expect(neighbour.state.receivedCommands).toEqual([]);
  });

  it('starts other models unticked on a return visit', async () => {
    const app = await startAppWithTemplate();
    for (const {id} of app.radio.lights.slice(0, 2)) {
      await app.connect(id);
      app.state.renameLight(id, {nickname: '', site: 'Harbour'});
    }
    await renderApp(app);
    await openDrawerPage('Templates');
    await pressButton('Set up many lights');

    await pressControl('radio', 'Return visit');
    await pressControl('radio', 'Harbour');
    await pressButton('Choose lights');

    expect(
      screen.getByRole('checkbox', {name: 'M3 Street …0417'}),
    ).toBeChecked();
    expect(
      screen.getByRole('checkbox', {name: 'M4 Wall …5522'}),
    ).not.toBeChecked();
  });
});

describe('Templates', () => {
  it('copies settings to another light after a preview', async () => {
    const app = await renderConnectedApp();
    await pressButton(/^Templates, /);
    await pressButton('Save as template');
    await enterText('Template name', 'Park paths');
    await pressButton('Save');
    await pressButton('Back');
    await pressButton('Disconnect');
    await connectToLight('5522');
    await pressButton(/^Templates, /);

    await pressButton('Park paths');
    expect(
      screen.getByText('On below 12 lux, off above 35 lux'),
    ).toBeOnTheScreen();
    await pressButton('Apply');
    await findText('On 10 · Off 30 lux');

    expect(app.radio.lights[1].state.settings).toEqual(
      app.light.state.settings,
    );
  });

  it('refuses the name of another template', async () => {
    const app = await startAppWithTemplate();
    app.state.addTemplate({...buildTemplate(), name: 'Harbour'});
    await renderApp(app);
    await openDrawerPage('Templates');

    await pressMenuItem('Rename');
    await enterText('Template name', ' harbour ');
    await pressButton('Save');

    expect(screen.getByText(/no other template has/)).toBeOnTheScreen();
  });
});

describe('History', () => {
  it('undoes the very first change', async () => {
    const app = await renderConnectedApp(await startAppWithTemplate());
    const originalSettings = app.light.state.settings;
    await pressButton(/^Templates, /);
    await pressButton('Park paths');
    await pressButton('Apply');

    await pressButton(/^History, /);
    await pressButton('Preset 1, Dusk to dawn');
    await pressButton('Apply');
    await findText('Profile · Preset 1');

    expect(app.light.state.settings).toEqual(originalSettings);
  });
});

describe('Site report', () => {
  it('shares a PDF of the site', async () => {
    const app = await renderConnectedApp();
    await openDrawerPage('Saved Lights');
    await pressButton(/^Site report for/);

    await pressButton('Share PDF');

    expect(app.phone.sharedDocuments).toEqual([
      {
        fileName: expect.stringMatching(/^site-report-.*\.pdf$/),
        html: expect.stringContaining('24100417'),
      },
    ]);
  });
});
