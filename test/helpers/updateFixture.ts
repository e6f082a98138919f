import {LIGHT_ID, startConnectedApp} from './TestApp';
import {runToCompletion} from './virtualTime';

/** A connected light with `faults`, and a published release for it. */
export async function prepareUpdate(faults = {}, releaseOverrides = {}) {
  const app = await startConnectedApp();
  const {updateServer} = app.phone.services;
  const release = updateServer.publishRelease(releaseOverrides);
  app.light.state.faults = {...faults};
  const getJob = () => app.state.updateJobs[LIGHT_ID];
  const startInstall = () => app.state.installFirmware(LIGHT_ID, release);

  return {
    app,
    release,
    image: updateServer.images.get(release.url),
    getJob,
    startInstall,
    runInstall: () => runToCompletion(startInstall()).then(getJob),
  };
}
