import {z} from 'zod';

import {modelCodeSchema} from './models';
import {lightSettingsSchema} from './settings';

export const MAX_TEMPLATE_NAME_LENGTH = 40;

export const templateSchema = z.object({
  id: z.string(),
  name: z.string().trim().min(1).max(MAX_TEMPLATE_NAME_LENGTH),
  /** The model of the light that the settings were read from. */
  model: modelCodeSchema,
  settings: lightSettingsSchema,
});

export type Template = z.infer<typeof templateSchema>;
