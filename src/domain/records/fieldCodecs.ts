type Values = Record<string, unknown>;

/** Converts between a record's content and the fields that merge independently. A missing field has no value. */
export interface FieldCodec {
  toFields(content: Values): Values;
  fromFields(fields: Values): Values;
}

/** Each property is a field. */
export const IDENTITY_CODEC: FieldCodec = { toFields: (content) => content, fromFields: (fields) => fields };

/** Each property is a field, and null in one of `nullableNames` stands for no value. */
export function createNullableCodec(nullableNames: readonly string[]): FieldCodec {
  const isEmpty = (name: string, value: unknown) => value === null && nullableNames.includes(name);
  return {
    toFields: (content) => Object.fromEntries(Object.entries(content).filter(([name, value]) => !isEmpty(name, value))),
    fromFields: (fields) => ({ ...Object.fromEntries(nullableNames.map((name) => [name, null])), ...fields }),
  };
}

/** For content whose `value` lists some of `members`. Each member is a field, which has a value while it is listed. */
export function createSetCodec(members: readonly string[]): FieldCodec {
  return {
    toFields: ({ value }) => Object.fromEntries((value as string[]).map((member) => [member, true])),
    fromFields: (fields) => ({ value: members.filter((member) => member in fields) }),
  };
}
