import {z} from 'zod';

export const MODEL_CODES = ['M1', 'M2', 'M3', 'M4', 'M5', 'M6'] as const;

export const modelCodeSchema = z.enum(MODEL_CODES);

export type ModelCode = z.infer<typeof modelCodeSchema>;

interface LightModel {
  name: string;
  /** Lowest battery voltage at which a firmware update may start. */
  minUpdateBattV: number;
}

export const LIGHT_MODELS: Record<ModelCode, LightModel> = {
  M1: {name: 'Bollard', minUpdateBattV: 11.8},
  M2: {name: 'Path', minUpdateBattV: 11.8},
  M3: {name: 'Street', minUpdateBattV: 11.8},
  M4: {name: 'Wall', minUpdateBattV: 11.8},
  M5: {name: 'Area', minUpdateBattV: 11.8},
  M6: {name: 'Flood', minUpdateBattV: 11.8},
};

/** Returns a label such as "M3 Street". */
export function formatModelName(model: ModelCode): string {
  return `${model} ${LIGHT_MODELS[model].name}`;
}

export function isBatteryLow(model: ModelCode, battV: number): boolean {
  return battV < LIGHT_MODELS[model].minUpdateBattV;
}
