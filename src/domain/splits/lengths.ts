import type { Preferences } from '../records/preferences';

export type LengthUnit = Preferences['lengthUnit'];

export const MM_PER_UNIT = { mm: 1, cm: 10, in: 25.4 };
/** Centimetres are shown to the millimetre, and inches precisely enough for quarters. */
const DISPLAY_DECIMALS: Record<LengthUnit, number> = { cm: 1, in: 2 };
const AXIS_STEPS: Record<LengthUnit, number> = { cm: 5, in: 2 };

/** Converts `lengthMm` to `unit`, rounded for display. */
export function convertLength(lengthMm: number, unit: LengthUnit): number {
  return Number((lengthMm / MM_PER_UNIT[unit]).toFixed(DISPLAY_DECIMALS[unit]));
}

/** Rounds `lengthMm` to the value that is displayed in `unit`. The result is in millimetres. */
export function roundLength(lengthMm: number, unit: LengthUnit): number {
  return convertLength(lengthMm, unit) * MM_PER_UNIT[unit];
}

/** The smallest positive round length in `unit` that is at least `lengthMm`. The result is in millimetres. */
export function getAxisMaxMm(lengthMm: number, unit: LengthUnit): number {
  const stepMm = AXIS_STEPS[unit] * MM_PER_UNIT[unit];
  return Math.max(1, Math.ceil(lengthMm / stepMm)) * stepMm;
}
