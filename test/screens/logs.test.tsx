import {screen} from '@testing-library/react-native';

import {startApp} from '../helpers/TestApp';
import {
  applyEvent,
  enterText,
  findText,
  openDrawerPage,
  pressButton,
  pressControl,
  pressMenuItem,
  renderApp,
  renderConnectedApp,
} from '../helpers/renderApp';

async function startAppWithLogs(logCount: number) {
  const app = await startApp();
  await app.saveLogs(logCount);
  return app;
}

async function openLogs(logCount: number) {
  const app = await renderApp(await startAppWithLogs(logCount));
  await openDrawerPage('Logs');
  return app;
}

describe('Logs', () => {
  it('shows the progress in bytes and can be cancelled', async () => {
    const app = await renderConnectedApp();
    await pressButton(/^Logs, /);
    await pressButton('Download log');
    await findText(/^[\d,]+ of [\d,]+ bytes$/);

    await pressButton('Cancel');

    expect(await findText('Download log')).toBeOnTheScreen();
    expect(app.phone.files.size).toBe(0);
  });

  it('asks before a download at the cap', async () => {
    const app = await renderConnectedApp(await startAppWithLogs(20));
    await pressButton(/^Logs, /);

    await pressButton('Download log');

    expect(
      screen.getByText('That log was never sent to support'),
    ).toBeOnTheScreen();
    expect(app.light.state.receivedCommands).not.toContain('openLog');
  });

  it('refuses an invalid reply-to address', async () => {
    await openLogs(1);
    await pressButton('Send to support');

    await enterText('Your e-mail', 'installer@example');
    await pressButton('Send');

    expect(screen.getByText(/^Enter one address/)).toBeOnTheScreen();
  });

  it('sends all unsent logs with the trimmed address', async () => {
    const app = await openLogs(2);
    await pressButton('Send all (2)');

    await enterText('Your e-mail', ' installer@example.com ');
    await pressButton('Send');
    await findText('2 logs sent to support');

    expect(app.phone.services.logMailer.sentMails).toMatchObject(
      Array(2).fill({replyTo: 'installer@example.com'}),
    );
  });

  it('keeps a note that was being typed when the link was lost', async () => {
    const app = await renderConnectedApp(await startAppWithLogs(1));
    await pressButton(/^Logs, /);
    await pressButton('Add a note');
    await enterText('Note', 'Dark at 3 am');

    await applyEvent(() => app.radio.setAdapterState('bluetoothOff'));
    await findText('Bluetooth is off');

    expect(Object.values(app.state.logs)[0].note).toBe('Dark at 3 am');
  });

  it('shares the stored bytes', async () => {
    const app = await openLogs(1);

    await pressMenuItem('Share');

    expect(app.phone.sharedFiles).toMatchObject([
      {content: [...app.phone.files.values()][0]},
    ]);
  });

  it('deletes the logs of a deleted light on request', async () => {
    const app = await renderConnectedApp(await startAppWithLogs(2));
    await openDrawerPage('Saved Lights');
    await pressMenuItem('Delete');

    await pressControl('checkbox', 'Also delete its 2 logs');
    await pressButton('Delete');

    expect(app.state.logs).toEqual({});
  });
});
