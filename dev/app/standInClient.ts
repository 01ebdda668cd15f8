import axios, { type AxiosRequestConfig } from 'axios';
import * as v from 'valibot';
import type { KeyValueStorage } from '../../src/services/storage';
import { DEFAULT_SANDBOX, SANDBOX_KEY, SwitchesSchema } from '../sandbox';

const TIMEOUT_MS = 8_000;

/** The stand-ins' line to their server, within this device's sandbox. Calls reject when it cannot be reached. */
export function createStandInClient(baseURL: string, storage: Pick<KeyValueStorage, 'getItem'>) {
  const connection = storage
    .getItem(SANDBOX_KEY)
    .then((sandbox) => axios.create({ baseURL, timeout: TIMEOUT_MS, params: { sandbox: sandbox ?? DEFAULT_SANDBOX } }));

  async function call<Schema extends v.GenericSchema>(request: AxiosRequestConfig, answer: Schema) {
    const http = await connection;
    return v.parse(answer, (await http.request<unknown>(request)).data);
  }

  return {
    call,
    addressOf: async (url: string) => (await connection).getUri({ url }),
    /** What the control page has switched on. */
    switches: (signal?: AbortSignal) => call({ url: '/control/switches', signal }, SwitchesSchema),
  };
}

export type StandInClient = ReturnType<typeof createStandInClient>;
