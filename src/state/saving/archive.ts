import type * as v from 'valibot';
import { DownloadIndexSchema } from '../../domain/downloads/downloadIndex';
import type { Services } from '../../services/Services';
import { deviceKey, learnerKey, parseStored } from '../../services/storage';
import type { RootState } from '../rootReducer';
import { SessionSchema } from '../slices/session';
import { SettingsSchema } from '../slices/settings';
import { cursorKey, storedValuesOf } from './layout';
import { readLearner } from './readLearner';

/** The state's home on the device. It remembers what it holds, so a save writes only the values that changed. */
export function createArchive({ storage, device }: Pick<Services, 'storage' | 'device'>) {
  const held = new Map<string, unknown>();
  /** Writes that must succeed before a damaged value may be replaced. */
  const safeguards = new Map<string, string>();

  async function keysOf(owner: string): Promise<string[]> {
    return (await storage.getAllKeys()).filter((key) => key.startsWith(learnerKey(owner)));
  }

  return {
    async loadDevice() {
      let damaged = false;
      async function load<Schema extends v.GenericSchema>(name: string, schema: Schema) {
        const text = await storage.getItem(deviceKey(name));
        const value = parseStored(schema, text);
        damaged ||= text !== null && value === undefined;
        held.set(deviceKey(name), value);
        return value;
      }
      const [session, settings, downloads] = await Promise.all([
        load('session', SessionSchema),
        load('settings', SettingsSchema),
        load('downloads', DownloadIndexSchema),
      ]);
      return { state: { session, settings, downloads }, damaged };
    },

    async loadLearner(owner: string) {
      const keys = await keysOf(owner);
      const { learner, values } = readLearner(owner, keys.length > 0 ? await storage.multiGet(keys) : []);
      for (const { key, text, value, damaged } of values) {
        held.set(key, damaged ? undefined : value);
        if (!damaged) continue;
        // From cursor 0 the server sends everything again, and with it whatever was lost here.
        learner.cursor = 0;
        safeguards.set(cursorKey(owner), '0');
        safeguards.set(learnerKey(owner, `damaged/${device.newId()}`), JSON.stringify({ key, text }));
      }
      return { learner, damaged: values.some(({ damaged }) => damaged) };
    },

    /** Stops at the first write that fails, since the later ones rely on it. */
    async save(state: RootState): Promise<void> {
      for (const [key, text] of safeguards) {
        await storage.setItem(key, text);
        safeguards.delete(key);
        held.delete(key);
      }
      const values = storedValuesOf(state);
      for (const key of held.keys()) if (!values.has(key)) held.delete(key);
      for (const [key, value] of values) {
        if (held.get(key) === value) continue;
        await storage.setItem(key, JSON.stringify(value));
        held.set(key, value);
      }
    },

    /** The cursor goes first, so that a copy left half erased is filled again by the server. */
    async erase(owner: string): Promise<void> {
      for (const key of new Set([cursorKey(owner), ...(await keysOf(owner))])) await storage.removeItem(key);
    },
  };
}

export type Archive = ReturnType<typeof createArchive>;
