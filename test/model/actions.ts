import fc from 'fast-check';

import {findLogToReplace} from '@domain/logFile';
import {createPresetProfile} from '@domain/settings';

import {buildLight, buildTemplate} from '../helpers/builders';
import {advanceTime} from '../helpers/virtualTime';

// Each action receives the model, one of the lights, and a variantNumber from 1 to 11.
// Work that an action starts keeps running during the following actions.

function getLog({app}, variantNumber) {
  const logs = Object.values(app.state.logs);
  return logs[variantNumber % logs.length];
}

/** Most actions address the connected light; one in eleven addresses any. */
function getTargetLight({app}, light, variantNumber) {
  const connectedLight = app.radio.lights.find(
    ({id}) => id === app.state.connection?.lightId,
  );
  return (variantNumber > 1 && connectedLight) || light;
}

const USER_ACTIONS = {
  connect: (model, light) =>
    model.trackTask(model.app.state.connectLight(light.id)),
  disconnect: ({app}) => app.state.disconnectLight(),
  applyPreset: (model, anyLight, presetId) => {
    const light = getTargetLight(model, anyLight, presetId);
    const write = model.app.state.applySettings(light.id, {
      profile: createPresetProfile(presetId),
    });
    model.trackWrite(write, light, presetId);
  },
  saveDraft: (model, light, presetId) => {
    model.app.state.saveDraft(light.id, 'preset', {presetId});
    model.expectedDrafts.set(light.id, presetId);
  },
  deleteLight: (model, light) => {
    model.app.state.deleteLight(light.id);
    model.expectedLightIds.delete(light.id);
    model.expectedDrafts.delete(light.id);
  },
  downloadLog: (model, light, variantNumber) => {
    model.expectedLogIds.delete(findLogToReplace(model.app.state.logs)?.id);
    model.trackTask(
      model.app.state.downloadLightLog(
        getTargetLight(model, light, variantNumber).id,
      ),
    );
  },
  deleteLog: (model, _light, variantNumber) => {
    const log = getLog(model, variantNumber);
    model.app.state.deleteLog(log?.id);
    model.expectedLogIds.delete(log?.id);
  },
  pressSnackbarAction: ({app}) => {
    const {snackbar, hideSnackbar} = app.state;
    snackbar?.action?.onPress();
    hideSnackbar(snackbar?.id);
  },
  sendLogs: model =>
    model.trackTask(
      model.app.state.sendLogs(
        Object.keys(model.app.state.logs),
        'installer@example.com',
      ),
    ),
  downloadImage: model =>
    model.trackTask(model.app.state.downloadImage(model.release)),
  installFirmware: (model, light, variantNumber) =>
    model.trackTask(
      model.app.state.installFirmware(
        getTargetLight(model, light, variantNumber).id,
        model.release,
      ),
    ),
  cancelTransfer: ({app}) => app.state.cancelTransfer(),
  startSetupRun: ({app}, {state}) =>
    app.state.startSetupRun({
      template: buildTemplate(),
      site: 'Park',
      namePattern: 'Pole 1',
      chosenLights: [buildLight({serial: state.serial})],
    }),
  resumeSetupRun: ({app}) => app.state.resumeSetupRun(),
  pauseSetupRun: ({app}) => app.state.pauseSetupRun(),
};

const LIGHT_FAULTS = [
  {},
  {},
  {ignoresWrites: true},
  {refusedKeys: ['profile']},
  {nextWrite: 'hang'},
  {nextWrite: 'dropAfterStoring'},
  {nextWrite: 'dropBeforeStoring'},
  {hasBadLogCrc: true, bootsOldImage: true},
  {logLossRate: 0.2, chunkLossRate: 0.2},
  {transferDropFraction: 0.5},
  {swallowsCommitReply: true},
];

const FAULT_ACTIONS = {
  dropLink: ({app}) => app.radio.lights.forEach(light => light.dropLink()),
  setRange: (_model, light, variantNumber) =>
    light.setInRange(variantNumber > 4),
  setBluetooth: ({app}, _light, variantNumber) =>
    app.radio.setAdapterState(variantNumber > 3 ? 'ready' : 'bluetoothOff'),
  setForeground: ({app}, _light, variantNumber) =>
    app.phone.setForeground(variantNumber > 3),
  setLightFault: ({app}, _light, variantNumber) =>
    app.radio.lights.forEach(({state}) => {
      state.faults = {...LIGHT_FAULTS[variantNumber - 1]};
    }),
  setNetwork: ({app}, _light, variantNumber) => {
    app.phone.services.logMailer.outcome = ['succeed', 'offline', 'timeout'][
      variantNumber % 3
    ];
    app.phone.services.updateServer.fault = [null, 'offline', 'hang'][
      variantNumber % 3
    ];
  },
  setStorageFault: ({app}, _light, variantNumber) =>
    Object.assign(app.phone.faults, {
      valueWrite: variantNumber <= 4,
      fileWrite: variantNumber >= 4 && variantNumber <= 6,
    }),
  restartApp: model => model.restartApp(),
};

const ACTIONS = {...USER_ACTIONS, ...FAULT_ACTIONS};
const FREQUENT_ACTION_NAMES = [
  'connect',
  'applyPreset',
  'downloadLog',
  'installFirmware',
];

export const stepArbitrary = fc.record({
  actionName: fc.constantFrom(
    ...Object.keys(ACTIONS),
    ...FREQUENT_ACTION_NAMES,
    ...FREQUENT_ACTION_NAMES,
  ),
  lightIndex: fc.nat(1),
  variantNumber: fc.integer({min: 1, max: 11}),
  delayMs: fc.oneof(
    fc.nat(300),
    fc.nat(3000),
    fc.constantFrom(0, 2500, 12_000),
  ),
});

export async function runStep(
  model,
  {actionName, lightIndex, variantNumber, delayMs},
) {
  await ACTIONS[actionName](
    model,
    model.app.radio.lights[lightIndex],
    variantNumber,
  );
  await advanceTime(delayMs);
}
