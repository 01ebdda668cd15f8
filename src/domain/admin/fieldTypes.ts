import type { ItemKind } from './item';
import type { Names } from './valueNames';

export const MEDIA_TYPES = ['video', 'picture', 'voice', 'music'] as const;
export type MediaType = (typeof MEDIA_TYPES)[number];

interface BaseField {
  /** The name that editors see. Empty if the enclosing or nested field already names it. */
  label: string;
}

/** A text in each language. */
export interface TextField extends BaseField {
  type: 'text';
  maxLength: number;
}

/** A `value` is atomic, a `set` has distinct members, and a `sequence` is ordered and may repeat members. */
export interface DataField extends BaseField {
  type: 'value' | 'set' | 'sequence';
  names?: Names;
  /** The kind of item whose ids the field holds. */
  target?: ItemKind;
  mediaType?: MediaType;
  format?(value: unknown): string;
}

/** A nested object, or null. */
export interface GroupField extends BaseField {
  type: 'group';
  fields: Fields;
}

/** An array of objects, each identified by its `key`. */
export interface ListField extends BaseField {
  type: 'list';
  elementLabel: string;
  fields: Fields;
  /** The field that identifies an element without a key. */
  contentField: string;
  /** The numeric field that orders the elements, unless editors order them. */
  sortField?: string;
}

export type Field = TextField | DataField | GroupField | ListField;
export type Fields<Name extends string = string> = { [Key in Name]: Field };
