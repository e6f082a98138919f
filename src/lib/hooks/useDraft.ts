import isEqual from 'fast-deep-equal';
import {useEffect, useState} from 'react';

import type {DraftKind, DraftValues} from '@domain/drafts';
import {selectDraft} from '@store/selectors';

import {useAppStore} from './useAppStore';

export interface DraftState<Values = unknown> {
  /** Undefined while there is no edit that differs from the light's values. */
  values: Values | undefined;
  /** True while a draft that existed when the screen opened is pending. */
  isRestored: boolean;
  discard: () => void;
}

/** `lightValues` is undefined if the light's setting could not be read. */
export function useDraft<Kind extends DraftKind>(
  lightId: string,
  kind: Kind,
  lightValues: DraftValues[Kind] | undefined,
): DraftState<DraftValues[Kind]> {
  const storedValues = useAppStore(state => selectDraft(state, lightId, kind));
  const discardDraft = useAppStore(state => state.discardDraft);
  const isRedundant =
    storedValues !== undefined && isEqual(storedValues, lightValues);
  const values = isRedundant ? undefined : storedValues;
  const [isRestored, setIsRestored] = useState(values !== undefined);

  if (isRestored && !values) {
    setIsRestored(false);
  }

  useEffect(() => {
    if (isRedundant) {
      discardDraft(lightId, kind);
    }
  }, [isRedundant, discardDraft, lightId, kind]);

  return {values, isRestored, discard: () => discardDraft(lightId, kind)};
}
