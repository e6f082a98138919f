import {zodResolver} from '@hookform/resolvers/zod';
import {useEffect, useMemo} from 'react';
import {type DefaultValues, type UseFormReturn, useForm} from 'react-hook-form';
import type {z} from 'zod';

import type {DraftValues} from '@domain/drafts';
import type {LightValues} from '@store/lightQueries';

import {useAppStore} from './useAppStore';
import {type SettingsWrite, useApplySettings} from './useApplySettings';
import {type DraftState, useDraft} from './useDraft';
import {useSettingGroup} from './useLight';

type FormGroup = 'motion' | 'ambient';

export interface SettingFormDefinition<G extends FormGroup> {
  group: G;
  /** Converts the values as typed to a valid setting. */
  schema: z.ZodType<LightValues[G], DraftValues[G]>;
  createFormValues: (setting: LightValues[G]) => DraftValues[G];
  /** Offered when the light's own setting cannot be read. */
  fallbackValues: DraftValues[G];
}

interface SettingForm<G extends FormGroup> {
  form: UseFormReturn<DraftValues[G], unknown, LightValues[G]>;
  values: DraftValues[G];
  draft: DraftState;
  write: SettingsWrite;
  /** Null while the values are invalid or unchanged. */
  applyValues: (() => void) | null;
}

/** A form over one setting group that stores each edit as a draft. */
export function useSettingForm<G extends FormGroup>(
  lightId: string,
  {group, schema, createFormValues, fallbackValues}: SettingFormDefinition<G>,
): SettingForm<G> {
  const saveDraft = useAppStore(state => state.saveDraft);
  const write = useApplySettings(lightId);
  const setting = useSettingGroup(lightId, group);
  const lightValues = useMemo(
    () => setting && createFormValues(setting),
    [setting, createFormValues],
  );
  const baseValues = lightValues ?? fallbackValues;
  const draft = useDraft(lightId, group, lightValues);
  const hasDraft = draft.values !== undefined;
  const values = draft.values ?? baseValues;
  const form = useForm<DraftValues[G], unknown, LightValues[G]>({
    resolver: zodResolver(schema),
    defaultValues: values as DefaultValues<DraftValues[G]>,
    mode: 'onChange',
  });
  const {reset, subscribe, trigger} = form;

  useEffect(() => {
    if (!hasDraft) {
      reset(baseValues);
    }
    return subscribe({
      formState: {values: true},
      callback: state => saveDraft(lightId, group, state.values),
    });
  }, [lightId, group, hasDraft, baseValues, reset, subscribe, saveDraft]);

  // Covers a restored draft, and rules that span two fields.
  useEffect(() => {
    void trigger();
  }, [values, trigger]);

  const validSetting = schema.safeParse(values).data;
  const canApply = validSetting && (hasDraft || !lightValues);
  return {
    form,
    values,
    draft,
    write,
    applyValues: canApply
      ? () => write.start({target: {[group]: validSetting}, draftKind: group})
      : null,
  };
}
