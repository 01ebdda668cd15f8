import { valibotResolver } from '@hookform/resolvers/valibot';
import * as v from 'valibot';
import { DRAFT_SCHEMAS } from '../../src/domain/admin/draftSchemas';
import type { Item, ItemKind } from '../../src/domain/admin/item';

/** Replaces valibot's default messages, which are written for programmers. */
function formatIssue({ type, requirement, input }: v.BaseIssue<unknown>): string {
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
  // A new item's permanent id is made from its English title.
  const title = v.looseObject({ en: v.pipe(v.string(), v.trim(), v.nonEmpty(`Write an English ${titleField}`)) });
  const schema = v.pipe(v.unknown(), v.looseObject({ [titleField]: title }), DRAFT_SCHEMAS[kind]);
  return valibotResolver(schema as v.GenericSchema<Item>, { message: formatIssue });
}
