import moment from 'moment';
import { expect, test } from 'vitest';
import { getWallClock } from '../../src/domain/days';

test.each(['GMT+1', 'GMT+05:30', 'Europe/Unknown'])(
  'the engine’s time zone replaces %s, which Intl rejects',
  (timeZone) => {
    const now = moment('2027-03-01T23:30:00Z');
    expect(getWallClock(now.valueOf(), timeZone)).toEqual({
      date: now.format('YYYY-MM-DD'),
      time: now.format('HH:mm'),
    });
  },
);
