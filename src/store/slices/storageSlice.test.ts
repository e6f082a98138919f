import storageV1 from '../../../test/fixtures/storage-v1.json';
import {
  LIGHT_ID,
  TestApp,
  startConnectedApp,
} from '../../../test/helpers/TestApp';
import {buildLight} from '../../../test/helpers/builders';
import {advanceTime} from '../../../test/helpers/virtualTime';

const LIGHT_KEY = `duskline/savedLights/${LIGHT_ID}`;
const LABELS = {nickname: 'North gate', site: 'Riverside Park'};

function createAppWithValues(valuesByKey) {
  const app = new TestApp();
  Object.entries(valuesByKey).forEach(([key, value]) =>
    app.phone.storedValues.set(key, value),
  );
  return app;
}

describe('storage', () => {
  it.each(Object.entries(storageV1))(
    'loads %s of format version 1 whole',
    async (key, envelope) => {
      const [, collectionName, id] = key.split('/');

      const app = await createAppWithValues({
        [key]: JSON.stringify(envelope),
      }).start();

      expect(app.state[collectionName][id]).toEqual(envelope.record);
    },
  );

  it('restores an invalid draft after a restart', async () => {
    const app = await startConnectedApp();
    const values = {ambientOnLux: ' 2x', ambientOffLux: '9999'};
    app.state.saveDraft(LIGHT_ID, 'ambient', values);
    await advanceTime(0);

    await app.restart();

    expect(app.state.drafts[LIGHT_ID].ambient).toEqual(values);
  });

  it('removes every record of a deleted light', async () => {
    const app = await startConnectedApp();
    app.state.saveDraft(LIGHT_ID, 'preset', {presetId: 7});

    app.state.deleteLight(LIGHT_ID);
    await advanceTime(0);

    expect([...app.phone.storedValues.keys()]).toEqual([]);
  });

  it('writes nothing for telemetry', async () => {
    const app = await startConnectedApp();
    const {valueWriteCount} = app.phone;

    await advanceTime(20_000);

    expect(app.phone.valueWriteCount).toBe(valueWriteCount);
  });

  it('loads the other records when one is damaged', async () => {
    const light = buildLight({model: 'M1'});
    const app = await createAppWithValues({
      [LIGHT_KEY]: '{"version":1,"rec',
      [`duskline/savedLights/${light.id}`]: JSON.stringify({
        version: 1,
        record: light,
      }),
    }).start();

    expect(app.state.savedLights).toEqual({[light.id]: light});
  });

  it.each(['{"version":1,"rec', '{"version":2,"record":{}}'])(
    'backs up %s before overwriting it',
    async value => {
      const app = await createAppWithValues({[LIGHT_KEY]: value}).start();

      await app.connect();

      expect([...app.phone.storedValues]).toContainEqual([
        expect.stringMatching(/^backup\//),
        value,
      ]);
    },
  );

  it('overwrites nothing after a failed load', async () => {
    const value = JSON.stringify({version: 1, record: buildLight(LABELS)});
    const app = createAppWithValues({[LIGHT_KEY]: value});
    app.phone.faults.valueRead = true;
    await app.start();

    await app.connect();

    expect(app.state.storageStatus).toBe('loadFailed');
    expect(app.phone.storedValues.get(LIGHT_KEY)).toBe(value);
  });

  it('stores the changes of a failed write on the next flush', async () => {
    const app = await startConnectedApp();
    app.phone.faults.valueWrite = true;
    app.state.renameLight(LIGHT_ID, LABELS);
    await advanceTime(0);
    expect(app.state.hasUnsavedChanges).toBe(true);

    app.phone.faults.valueWrite = false;
    await app.state.flushStorage();
    await app.restart();

    expect(app.state.savedLights[LIGHT_ID]).toMatchObject(LABELS);
  });
});
