import { valibotResolver } from '@hookform/resolvers/valibot';
import * as v from 'valibot';
import { DRAFT_SCHEMAS } from '../../src/domain/admin/draftSchemas';
import { getTitleText, type Item, type ItemKind } from '../../src/domain/admin/item';

/** Replaces valibot's default messages, which are written for programmers. */
export function formatIssue({ type, requirement, input }: v.BaseIssue<unknown>): string {
  const limit = Number(requirement);
  switch (type) {
    case 'number':
      return 'Enter a number';
    case 'min_value':
      return `Use ${limit} or more`;
    case 'max_value':
      return `Use ${limit} or less`;
    case 'max_length':
      return typeof input === 'string' ? `Use at most ${limit} characters` : `List at most ${limit}`;
    default:
      return 'This cannot be saved as it is';
  }
}

export function createFormResolver(kind: ItemKind) {
  const titleField = kind === 'terms' ? 'name' : 'title';
  const schema = v.pipe(
    DRAFT_SCHEMAS[kind] as v.GenericSchema<Item>,
    // A new item's permanent id is made from its title.
    v.forward(
      v.check((item) => getTitleText(item).en !== '', `Write an English ${titleField}`),
      [titleField, 'en'] as never,
    ),
  );
  return valibotResolver(schema, { message: formatIssue });
}
