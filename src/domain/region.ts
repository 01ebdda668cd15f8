import type { LengthUnit } from './splits/lengths';

/** The device's regional settings, which are independent of the app's language. */
export interface Region {
  /** ISO 3166-1 alpha-2, or null if the device reports none. */
  code: string | null;
  /** 0 is Sunday. */
  firstWeekday: number;
  uses24HourClock: boolean;
  /** The default until the learner chooses a unit. */
  lengthUnit: LengthUnit;
}

export const DEFAULT_REGION: Region = { code: null, firstWeekday: 1, uses24HourClock: true, lengthUnit: 'cm' };
