import * as v from 'valibot';

/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  getItem(key: string): Promise<string | null>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** The same in every format, because migrations convert values in place. */
const KEY_PREFIX = 'aplomb/1';

export const LEARNERS_KEY_PREFIX = `${KEY_PREFIX}/learners/`;

/** For a value that belongs to the device, whoever is signed in. */
export function getDeviceKey(name: string): string {
  return `${KEY_PREFIX}/device/${name}`;
}

/** For a value that belongs to one account, or to the guest. */
export function getLearnerKey(owner: string, name: string): string {
  return `${LEARNERS_KEY_PREFIX}${owner}/${name}`;
}

/** Returns undefined if `text` is missing, is not JSON or does not match `schema`. */
export function parseStored<Value>(schema: v.GenericSchema<unknown, Value>, text: unknown): Value | undefined {
  const result = v.safeParse(v.pipe(v.string(), v.parseJson(), schema), text);
  return result.success ? result.output : undefined;
}
