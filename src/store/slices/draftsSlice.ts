import isEqual from 'fast-deep-equal';

import {DRAFT_KINDS, type DraftKind, type DraftValues} from '@domain/drafts';

import type {SliceContext} from '../types';

export interface DraftsSlice {
  saveDraft<Kind extends DraftKind>(
    lightId: string,
    kind: Kind,
    values: DraftValues[Kind],
  ): void;
  discardDraft(lightId: string, kind: DraftKind): void;
}

export function createDraftsSlice({set, get}: SliceContext): DraftsSlice {
  return {
    saveDraft: (lightId, kind, values) => {
      const previous = get().drafts[lightId];
      if (isEqual(previous?.[kind], values)) {
        return;
      }
      set(state => {
        state.drafts[lightId] = {
          ...previous,
          // A copy, because immer freezes it and the form mutates the original.
          [kind]: {...values},
          lightId,
          updatedAt: new Date().toISOString(),
        };
      });
    },
    discardDraft: (lightId, kind) =>
      set(state => {
        const drafts = state.drafts[lightId];
        if (!drafts) {
          return;
        }
        delete drafts[kind];
        if (!DRAFT_KINDS.some(otherKind => drafts[otherKind])) {
          delete state.drafts[lightId];
        }
      }),
  };
}
