import * as v from 'valibot';
import { expect, test } from 'vitest';
import { createEdition } from '../../src/domain/catalogue/edition';
import { KnownEditionSchema } from '../../src/domain/catalogue/knownEdition';
import { createAuthoredCatalogue } from '../support/builders';

const EDITION = createEdition(createAuthoredCatalogue(), 'en');

test.each([
  ['phase', 'exercises', { phase: 'pointe' }],
  ['caution', 'exercises', { cautions: ['knees', 'neck'] }],
  ['caution of a variant', 'exercises', { easierVariant: { ...EDITION.exercises[0], cautions: ['neck'] } }],
  ['interest', 'programmes', { interest: 'pointe' }],
])('an unknown %s skips only its own item', (_, list, changes) => {
  const [item, ...otherItems] = EDITION[list];
  const edition = v.parse(KnownEditionSchema, { ...EDITION, [list]: [{ ...item, ...changes }, ...otherItems] });
  expect(edition).toEqual({ ...EDITION, [list]: otherItems });
});
