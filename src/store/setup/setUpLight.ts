import {getErrorCode} from '@api/errors';
import type {LightSession} from '@api/light/lightSession';
import {formatPatternName} from '@domain/namePattern';
import {findChangedGroups, splitSettings} from '@domain/settings';

import {getLightValue} from '../lightQueries';
import type {ApplyResult} from '../slices/settingsSlice';
import type {SliceContext} from '../types';
import {type SetupRun, reserveNameIndex} from './setupRun';

async function applyTemplate(
  {set, get}: SliceContext,
  session: LightSession,
  run: SetupRun,
): Promise<ApplyResult> {
  const {lightId} = session;
  set({setupActivity: {lightId, step: 'connecting'}});
  const {info} = await session.open();
  get().recordConnection(info);
  // Labelled before any write, so that a failed light is in the site report.
  set(state => {
    const light = state.savedLights[lightId];
    if (light) {
      light.site ||= run.site;
    }
  });

  set({setupActivity: {lightId, step: 'reading'}});
  const target = splitSettings(run.template.settings);
  const changedGroups = findChangedGroups(
    await get().readSettings(lightId),
    target,
  );

  set({setupActivity: {lightId, step: 'writing'}});
  return get().writeSettings(session, target, changedGroups);
}

/** Applies the run's template and records the outcome in the light's row. */
export async function setUpLight(
  context: SliceContext,
  session: LightSession,
  run: SetupRun,
  pauseSignal: AbortSignal,
): Promise<void> {
  const {set, get, queryClient, services} = context;
  const {lightId} = session;
  const {writtenGroups, errorCode} = await applyTemplate(
    context,
    session,
    run,
  ).catch((error): ApplyResult => ({
    writtenGroups: [],
    errorCode: getErrorCode(error),
  }));

  set(state => {
    const storedRun = state.setupRuns.current;
    const row = storedRun?.rows.find(({id}) => id === lightId);
    const light = state.savedLights[lightId];
    if (!storedRun || !row) {
      return;
    }
    row.writtenGroups = [...new Set([...row.writtenGroups, ...writtenGroups])];
    // A light that a pause interrupted stays queued.
    if (pauseSignal.aborted) {
      return;
    }
    row.status = errorCode ? 'failed' : 'verified';
    row.errorCode = errorCode;
    if (!errorCode) {
      row.verifiedAt = new Date().toISOString();
      row.lacksClock =
        getLightValue(queryClient, lightId, 'clockDriftSec') === null;
      reserveNameIndex(storedRun, row, get().savedLights);
      if (light && row.nameIndex !== null) {
        light.nickname = formatPatternName(run.namePattern, row.nameIndex);
      }
    }
  });
  if (!pauseSignal.aborted) {
    services.haptics.playFeedback(errorCode ? 'error' : 'success');
  }
}
