import * as v from 'valibot';
import { expect, test } from 'vitest';
import { InstantSchema } from '../../src/domain/values';

test.each(['2027-03-01T08:00:00.000Z', '2028-02-29T23:30:00-05:00'])('%s is an instant', (text) => {
  expect(v.is(InstantSchema, text)).toBe(true);
});

test.each(['2027-02-31T10:00:00+23', '2027-02-31T10:00:00Z', '2027-03-01T10:00:00+23'])('%s is no instant', (text) => {
  expect(v.is(InstantSchema, text)).toBe(false);
});
