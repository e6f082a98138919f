import {LIGHT_ID, startApp} from '../../../test/helpers/TestApp';
import {buildLight, encodeText} from '../../../test/helpers/builders';
import {advanceTime} from '../../../test/helpers/virtualTime';

function listPaths(app) {
  return Object.values(app.state.logs).map(({path}) => path);
}

function saveAnotherLog(app) {
  return app.state.saveLog(buildLight(), encodeText('new'));
}

describe('saveLog', () => {
  it('replaces the oldest log at the cap', async () => {
    const app = await startApp();
    const [oldestLog] = await app.saveLogs(20);

    await app.saveLogs(1);

    expect(app.state.logs[oldestLog.id]).toBeUndefined();
    expect([...app.phone.files.keys()]).toEqual(listPaths(app));
    expect(listPaths(app)).toHaveLength(20);
  });

  it.each(['fileWrite', 'valueWrite'])(
    'keeps all 20 logs and no new file if %s fails',
    async fault => {
      const app = await startApp();
      await app.saveLogs(20);
      const expectedPaths = listPaths(app);
      app.phone.faults[fault] = true;

      await expect(saveAnotherLog(app)).rejects.toMatchObject({
        code: 'storageWriteFailed',
      });

      expect(listPaths(app)).toEqual(expectedPaths);
      expect([...app.phone.files.keys()]).toEqual(expectedPaths);
    },
  );

  it.each([0, 1, 2, 3, 4, 5])(
    'loses no log when killed after %i storage calls',
    async callCount => {
      const app = await startApp();
      await app.saveLogs(20);
      app.process.killAfterCalls(callCount);
      saveAnotherLog(app);
      await advanceTime(0);
      expect(app.process.isKilled()).toBe(true);

      await app.restart();

      expect(listPaths(app).length).toBeGreaterThanOrEqual(20);
      expect([...app.phone.files.keys()]).toEqual(listPaths(app));
    },
  );

  it('keeps the file of an unreadable record', async () => {
    const app = await startApp();
    const [log] = await app.saveLogs(1);
    app.phone.storedValues.set(`duskline/logs/${log.id}`, '{"vers');

    await app.restart();

    expect(app.phone.files.has(log.path)).toBe(true);
  });
});

describe('deleting logs', () => {
  it('restores a deleted log on Undo', async () => {
    const app = await startApp();
    const [log] = await app.saveLogs(1);
    app.state.deleteLog(log.id);
    await advanceTime(1000);

    app.state.snackbar.action.onPress();
    app.state.hideSnackbar(app.state.snackbar.id);
    await advanceTime(0);

    expect(app.state.logs[log.id]).toEqual(log);
    expect(app.phone.files.has(log.path)).toBe(true);
  });

  it('restores successive deletions with one Undo, despite other messages', async () => {
    const app = await startApp();
    (await app.saveLogs(2)).forEach(({id}) => app.state.deleteLog(id));
    app.state.showSuccess({textKey: 'logs.saved'});

    app.state.snackbar.action.onPress();

    expect(listPaths(app)).toHaveLength(2);
  });

  it('ends Undo when a download takes the last slot', async () => {
    const app = await startApp();
    const [log] = await app.saveLogs(20);
    await app.connect();
    app.state.deleteLog(log.id);

    app.state.downloadLightLog(LIGHT_ID);

    expect(app.state.snackbar).toBeNull();
  });

  it('deletes the file when Undo is no longer offered', async () => {
    const app = await startApp();
    const [log] = await app.saveLogs(1);
    app.state.deleteLog(log.id);

    app.state.hideSnackbar(app.state.snackbar.id);
    await advanceTime(0);

    expect(app.phone.files.size).toBe(0);
  });

  it('deletes only the logs of the given light', async () => {
    const app = await startApp();
    await app.saveLogs(2);
    await app.state.saveLog(buildLight({model: 'M1'}), encodeText('other'));

    app.state.deleteLogsOfLight(LIGHT_ID);

    expect(Object.values(app.state.logs)).toMatchObject([
      {lightId: 'M1-24100417'},
    ]);
  });
});
