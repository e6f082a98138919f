import {AppError} from '@api/errors';
import {isJobRunning} from '@api/firmware/updateJob';

import {createRandomBytes} from '../../dev/randomBytes';
import {TestApp} from '../helpers/TestApp';
import {TEMPLATE_WIRE_SETTINGS} from '../helpers/builders';
import {areBytesEqual} from '../helpers/linkedLight';
import {advanceTime} from '../helpers/virtualTime';

const LOG_CONTENT = createRandomBytes(6000);

/** Longer than every chain of the app's timeouts. */
const SETTLING_DURATION_MS = 150_000;

/** Runs the real app, and tracks what it must still hold. */
export class AppModel {
  app = new TestApp('site-40');
  release = this.app.phone.services.updateServer.publishRelease({
    sizeBytes: 6000,
  });
  expectedLightIds = new Set();
  expectedLogIds = new Set();
  expectedDrafts = new Map();
  /** The kinds of success seen, which show that a run exercises the app. */
  outcomes = new Set();
  private violations = [];
  private pendingTasks = new Set();
  private readBacks = [];

  async start() {
    const {radio} = this.app;
    radio.lights.length = 2;
    for (const light of radio.lights) {
      light.state.createLog = () => LOG_CONTENT;
      this.observeConnections(light);
    }
    await this.app.start();
    this.observeStore();
    await this.app.connect();
  }

  async restartApp() {
    // Changes that the app reported as unsaved are the only ones it may lose.
    const {hasUnsavedChanges} = this.app.state;
    const storedKeys = [...this.app.phone.storedValues.keys()];
    this.pendingTasks.clear();
    await this.app.restart();
    this.observeStore();
    if (hasUnsavedChanges) {
      const keepStoredIds = (ids, collectionName) =>
        new Set(
          [...ids].filter(id =>
            storedKeys.includes(`duskline/${collectionName}/${id}`),
          ),
        );
      this.expectedLightIds = keepStoredIds(
        this.expectedLightIds,
        'savedLights',
      );
      this.expectedLogIds = keepStoredIds(this.expectedLogIds, 'logs');
      this.expectedDrafts.clear();
    }
  }

  /** A task must settle, and may reject only with an AppError. */
  trackTask(task) {
    this.pendingTasks.add(task);
    task
      .catch(error => error instanceof AppError || this.violations.push(error))
      .finally(() => this.pendingTasks.delete(task));
  }

  trackWrite(write, light, presetId) {
    const startIndex = this.readBacks.length;
    this.trackTask(
      write.then(({errorCode}) => {
        if (!errorCode) {
          this.outcomes.add('settingsApplied');
          expect(this.readBacks.slice(startIndex)).toContainEqual({
            lightId: light.id,
            presetId,
          });
        }
      }),
    );
  }

  checkInvariants() {
    const {state, phone, radio} = this.app;
    expect(this.violations).toEqual([]);
    expect(Object.keys(state.savedLights)).toEqual(
      expect.arrayContaining([...this.expectedLightIds]),
    );
    expect(Object.keys(state.logs)).toEqual(
      expect.arrayContaining([...this.expectedLogIds]),
    );
    expect(state.unreadableRecords).toEqual([]);
    for (const [lightId, presetId] of this.expectedDrafts) {
      expect(state.drafts[lightId].preset).toEqual({presetId});
    }
    for (const {path, sendState} of Object.values(state.logs)) {
      this.outcomes.add(`log:${sendState}`);
      expect(areBytesEqual(phone.files.get(path), LOG_CONTENT)).toBe(true);
    }
    for (const light of radio.lights) {
      const job = state.updateJobs[light.id];
      if (job?.state === 'done') {
        this.outcomes.add('updateDone');
        expect(light.state.version).toBe(job.version);
      }
      expect(job?.error).not.toBe('unknown');
    }
    this.expectedLightIds = new Set(Object.keys(state.savedLights));
    this.expectedLogIds = new Set(Object.keys(state.logs));
  }

  async checkNothingIsStuck() {
    await advanceTime(SETTLING_DURATION_MS);
    const {state} = this.app;
    expect(this.pendingTasks.size).toBe(0);
    expect(state).toMatchObject({activeTransfer: null, setupActivity: null});
    expect(Object.values(state.updateJobs).filter(isJobRunning)).toEqual([]);
    expect(
      Object.values(state.logs).filter(log => log.sendState === 'sending'),
    ).toEqual([]);
  }

  async checkDisconnectReleasesEverything() {
    this.app.state.pauseSetupRun();
    this.app.state.disconnectLight();
    await advanceTime(10);
    expect(this.app.radio).toMatchObject({
      connectionCount: 0,
      isScanning: false,
    });
    expect(this.app.phone.keepAwakeLockCount).toBe(0);
    expect(jest.getTimerCount()).toBe(0);
  }

  private observeConnections(light) {
    const acceptConnection = light.acceptConnection.bind(light);
    light.acceptConnection = profile => {
      if (this.app.radio.connectionCount > 0) {
        this.violations.push(`Second connection: lightId=${light.id}`);
      }
      const connection = acceptConnection(profile);
      const {read} = connection;
      connection.read = async uuid => {
        const reply = await read(uuid);
        const {profile} = JSON.parse(new TextDecoder().decode(reply));
        this.readBacks.push({lightId: light.id, presetId: profile?.presetId});
        return reply;
      };
      return connection;
    };
  }

  private observeStore() {
    this.app.runtime.store.subscribe(({setupRuns}, previousState) => {
      const row = setupRuns.current?.rows[0];
      if (
        row?.status === 'verified' &&
        row !== previousState.setupRuns.current?.rows[0]
      ) {
        const {settings} = this.app.radio.lights.find(
          ({id}) => id === row.id,
        ).state;
        this.outcomes.add('lightSetUp');
        this.trackTask(
          Promise.resolve().then(() =>
            expect(settings).toEqual(TEMPLATE_WIRE_SETTINGS),
          ),
        );
      }
    });
  }
}
