import {z} from 'zod';

import {createIntegerTextSchema} from '@domain/range';
import {OFF_LUX_RANGE, ON_LUX_RANGE, hasThresholdGap} from '@domain/settings';
import type {SettingFormDefinition} from '@lib/hooks/useSettingForm';

export const THRESHOLDS_FORM: SettingFormDefinition<'ambient'> = {
  group: 'ambient',
  schema: z
    .object({
      ambientOnLux: createIntegerTextSchema(ON_LUX_RANGE),
      ambientOffLux: createIntegerTextSchema(OFF_LUX_RANGE),
    })
    .refine(hasThresholdGap, {path: ['ambientOffLux'], error: 'ruleViolated'}),
  createFormValues: ({ambientOnLux, ambientOffLux}) => ({
    ambientOnLux: String(ambientOnLux),
    ambientOffLux: String(ambientOffLux),
  }),
  fallbackValues: {ambientOnLux: '10', ambientOffLux: '30'},
};
