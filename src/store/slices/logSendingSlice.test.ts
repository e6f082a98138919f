import {TestApp, startApp} from '../../../test/helpers/TestApp';
import {advanceTime, runToCompletion} from '../../../test/helpers/virtualTime';

const REPLY_TO = 'installer@example.com';

function sendAllLogs(app) {
  return app.state.sendLogs(Object.keys(app.state.logs), REPLY_TO);
}

describe('sendLogs', () => {
  it.each([
    [
      'succeed',
      {sendState: 'sent', sentAt: expect.any(String), errorCode: null},
    ],
    ['offline', {sendState: 'failed', errorCode: 'networkUnreachable'}],
    ['timeout', {sendState: 'failed', errorCode: 'networkUnreachable'}],
    ['refuse', {sendState: 'failed', error: 'Too many logs at once.'}],
  ])('records the mailer outcome %s', async (outcome, expectedFields) => {
    const app = await startApp();
    const [{id}] = await app.saveLogs(1);
    app.phone.services.logMailer.outcome = outcome;

    await runToCompletion(sendAllLogs(app));

    expect(app.state.logs[id]).toMatchObject(expectedFields);
  });

  it('sends a log once when it is requested twice', async () => {
    const app = await startApp();
    await app.saveLogs(2);

    await runToCompletion(Promise.all([sendAllLogs(app), sendAllLogs(app)]));

    expect(app.phone.services.logMailer.sentMails).toHaveLength(2);
  });

  it('fails the remaining logs after two timeouts', async () => {
    const app = await startApp();
    await app.saveLogs(20);
    app.phone.services.logMailer.outcome = 'timeout';

    sendAllLogs(app);
    await advanceTime(40_000);

    expect(Object.values(app.state.logs)).toMatchObject(
      Array(20).fill({sendState: 'failed'}),
    );
  });

  it('marks a log left in sending as failed at start-up', async () => {
    const app = await startApp();
    const [{id}] = await app.saveLogs(1);
    sendAllLogs(app);
    await advanceTime(10);

    await app.restart();

    expect(app.state.logs[id]).toMatchObject({
      sendState: 'failed',
      errorCode: 'sendInterrupted',
    });
  });

  it('fails with relayNotConfigured without a mailer', async () => {
    const app = new TestApp();
    app.serviceOverrides = {logMailer: null};
    await app.start();
    const [{id}] = await app.saveLogs(1);

    await sendAllLogs(app);

    expect(app.state.logs[id].errorCode).toBe('relayNotConfigured');
  });
});
