import type {DraftKind, DraftValues} from '@domain/drafts';
import {type Light, formatLightName} from '@domain/light';

import type {AppState} from './types';

export function selectLightName(state: AppState, lightId: string): string {
  const light = state.savedLights[lightId];
  return light ? formatLightName(light) : lightId;
}

/** False while the link to the light is down, also during a reconnect. */
export function selectIsLinkUp(state: AppState, lightId: string): boolean {
  const {connection} = state;
  return connection?.lightId === lightId && connection.status === 'connected';
}

export function selectDraft<Kind extends DraftKind>(
  state: AppState,
  lightId: string,
  kind: Kind,
): DraftValues[Kind] | undefined {
  const drafts: Partial<DraftValues> = state.drafts[lightId] ?? {};
  return drafts[kind];
}

export function selectConnectedLight(state: AppState): Light | undefined {
  const {connection, savedLights} = state;
  return connection ? savedLights[connection.lightId] : undefined;
}

export function selectHasOpenSetupRun({setupRuns}: AppState): boolean {
  return setupRuns.current !== undefined && !setupRuns.current.isFinished;
}
