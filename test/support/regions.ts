export const US_REGION = { code: 'US', firstWeekday: 0, uses24HourClock: false, lengthUnit: 'in' };
