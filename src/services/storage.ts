import * as v from 'valibot';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** Every key starts with the format of its value, so a later format can be written beside this one and then replace it. */
const FORMAT_PREFIX = 'aplomb/1';

/** A value that belongs to the device, whoever is signed in. */
export function deviceKey(name: string): string {
  return `${FORMAT_PREFIX}/device/${name}`;
}

/** A value that belongs to one account, or to the guest. */
export function learnerKey(owner: string, name = ''): string {
  return `${FORMAT_PREFIX}/learners/${owner}/${name}`;
}

/** The value in the stored text, or undefined if it is missing or damaged. */
export function parseStored<Schema extends v.GenericSchema>(
  schema: Schema,
  text: string | null,
): v.InferOutput<Schema> | undefined {
  const parsed = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text);
  return parsed.success ? parsed.output : undefined;
}
