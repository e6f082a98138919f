import {createIntegerTextSchema} from '@domain/range';
import {PERCENT_RANGE} from '@domain/segment';
import {motionSchema} from '@domain/settings';
import type {SettingFormDefinition} from '@lib/hooks/useSettingForm';

export const MOTION_FORM: SettingFormDefinition<'motion'> = {
  group: 'motion',
  schema: motionSchema.extend({
    motionIdlePct: createIntegerTextSchema(PERCENT_RANGE),
  }),
  createFormValues: motion => ({
    ...motion,
    motionIdlePct: String(motion.motionIdlePct),
  }),
  fallbackValues: {motionEnabled: true, motionHoldSec: 60, motionIdlePct: '20'},
};
