import {test} from './fixtures';

async function addSegments(app) {
  await app.pressButton('Add segment');
  await app.pressButton('Add segment');
  await app.pressButton('Add segment');
  await app.pressButton(/^3 · /);
  await app.selectOption('Dawn');
  await app.getField('Offset').fill('-120');
  await app.getField('Brightness').fill('80');
  await app.pressButton('Done');
}

const SETTING_SCREENS = {
  profile: {
    open: app => app.pressButton(/^Profile/),
    edit: app => app.selectOption(/Dim after 3 hours/),
  },
  schedule: {
    open: async app => {
      await app.pressButton(/^Profile/);
      await app.waitForText('Time-based');
      if (await app.getButton('Edit schedule').isVisible()) {
        await app.pressButton('Edit schedule');
      } else {
        await app.selectOption('Time-based');
      }
    },
    edit: addSegments,
  },
  motion: {
    open: app => app.pressButton(/^Motion/),
    edit: app => app.pressButton('Increase Idle brightness'),
  },
  thresholds: {
    open: app => app.pressButton(/^Ambient Thresholds/),
    edit: app => app.pressButton('Use current reading for On below'),
  },
};

test.beforeEach(async ({app, names}) => {
  await app.open();
  await app.connect();
  await app.rename(names.nickname, names.site);
});

for (const [screenName, {open, edit}] of Object.entries(SETTING_SCREENS)) {
  test(`${screenName} from edit to refusal`, async ({app, captureState}) => {
    await open(app);
    await captureState(`${screenName}-unchanged`);
    await edit(app);
    await captureState(`${screenName}-edited`);
    while (await app.getButton('Back').isVisible()) {
      await app.pressButton('Back');
    }
    await open(app);
    await captureState(`${screenName}-draft-restored`);
    await app.updateLights({faults: {ignoresWrites: true}});
    await app.pressButton('Apply');
    await app.waitForText('Light did not accept settings');
    await captureState(`${screenName}-not-accepted`);
    await app.updateLights({faults: {nextWrite: 'hang'}});
    await app.pressButton('Apply');
    await captureState(`${screenName}-applying`);
  });
}

test('segment form and invalid schedule', async ({app, captureState}) => {
  await SETTING_SCREENS.schedule.open(app);
  await addSegments(app);
  await app.pressButton(/^2 · /);
  await app.selectOption('Clock');
  await captureState('schedule-segment-form');
  await app.getField('Clock time').fill('2500');
  await captureState('schedule-segment-invalid');
  await app.getField('Clock time').fill('2100');
  await app.pressButton('Done');
  await captureState('schedule-invalid');
  await app.pressButton('Back');
  await captureState('profile-invalid');
});

test('motion off and invalid', async ({app, page, captureState}) => {
  await SETTING_SCREENS.motion.open(app);
  await app.getField('Idle brightness').fill('140');
  await captureState('motion-invalid');
  await app.pressButton('Discard');
  await app.pressButton(/^Hold time/);
  await captureState('motion-picker');
  await page.getByRole('switch').click();
  await app.pressButton('Apply');
  await app.waitForText('Settings applied');
  await captureState('motion-off');
});

test('thresholds invalid and without a reading', async ({
  app,
  captureState,
}) => {
  await SETTING_SCREENS.thresholds.open(app);
  await app.getField('On below').fill('20');
  await app.getField('Off above').fill('22');
  await captureState('thresholds-invalid');
  await app.pressButton('Restore factory');
  await captureState('thresholds-restore-factory');
  await app.pressButton('Restore');
  await app.updateLights({faults: {isTelemetrySilent: true}});
  await app.waitForText('No live reading');
  await captureState('thresholds-no-reading');
});
