import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import type { Request } from 'express';
import * as v from 'valibot';
import { IdSchema } from '../../src/domain/values';
import { DEFAULT_SANDBOX, NO_FAULTS, type Switches } from '../sandbox';
import { createStoreAccount } from './storeAccount';
import { SubscriptionSchema, type Subscription } from './subscription';

const SavedSchema = v.pipe(v.string(), v.parseJson(), v.array(v.tuple([v.string(), SubscriptionSchema])));
const QuerySchema = v.object({ sandbox: v.optional(IdSchema, DEFAULT_SANDBOX) });

interface Sandbox {
  switches: Switches;
  storeAccount: ReturnType<typeof createStoreAccount>;
}

/** Subscriptions are saved in `file`. Switches last only for the run, so no fault is left on by accident. */
export function openSandboxes(file: string) {
  const sandboxes = new Map<string, Sandbox>();

  function listSubscriptions() {
    return [...sandboxes].flatMap(([name, { storeAccount }]) => {
      const subscription = storeAccount.getSubscription();
      return subscription ? [[name, subscription] as const] : [];
    });
  }

  function saveSubscriptions(): void {
    writeFileSync(`${file}.part`, JSON.stringify(listSubscriptions()));
    renameSync(`${file}.part`, file);
  }

  function addSandbox(name: string, initialSubscription?: Subscription): Sandbox {
    const storeAccount = createStoreAccount({ initialSubscription, now: Date.now, onChange: saveSubscriptions });
    const sandbox = { switches: { ...NO_FAULTS }, storeAccount };
    sandboxes.set(name, sandbox);
    return sandbox;
  }

  const saved = existsSync(file) ? v.parse(SavedSchema, readFileSync(file, 'utf8')) : [];
  for (const [name, subscription] of saved) addSandbox(name, subscription);

  return {
    findSubscription: (receipt: string) =>
      listSubscriptions().find(([, subscription]) => subscription.receipt === receipt)?.[1] ?? null,

    /** Returns the sandbox that `request` names in its query. */
    getSandbox(request: Request): Sandbox {
      const { sandbox: name } = v.parse(QuerySchema, request.query);
      return sandboxes.get(name) ?? addSandbox(name);
    },
  };
}

export type Sandboxes = ReturnType<typeof openSandboxes>;
