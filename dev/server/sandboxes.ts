import { existsSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import type { Request } from 'express';
import * as v from 'valibot';
import { IdSchema } from '../../src/domain/values';
import { DEFAULT_SANDBOX, NO_FAULTS, type Switches } from '../sandbox';
import { subscriptionAt, SubscriptionSchema, type Subscription } from './subscription';

const SavedSchema = v.pipe(v.string(), v.parseJson(), v.array(v.tuple([v.string(), SubscriptionSchema])));
const QuerySchema = v.object({ sandbox: v.optional(IdSchema, DEFAULT_SANDBOX) });

/** Subscriptions are kept in `file`. Switches last only for the run, so no fault is left on by accident. */
export function openSandboxes(file: string) {
  const subscriptions = new Map(existsSync(file) ? v.parse(SavedSchema, readFileSync(file, 'utf8')) : []);
  const switches = new Map<string, Switches>();

  function save() {
    writeFileSync(`${file}.part`, JSON.stringify([...subscriptions]));
    renameSync(`${file}.part`, file);
  }

  const present = (held: Subscription | undefined) => (held ? subscriptionAt(held, Date.now()) : null);

  return {
    subscriptionWith: (receipt: string) =>
      present([...subscriptions.values()].find((held) => held.receipt === receipt)),

    /** The sandbox that the request names in its query. */
    of(request: Request) {
      const { sandbox: name } = v.parse(QuerySchema, request.query);
      return {
        switches: () => switches.get(name) ?? NO_FAULTS,
        subscription: () => present(subscriptions.get(name)),
        flip(changes: Partial<Switches>) {
          switches.set(name, { ...NO_FAULTS, ...switches.get(name), ...changes });
        },
        setSubscription(subscription: Subscription | null) {
          if (subscription) subscriptions.set(name, subscription);
          else subscriptions.delete(name);
          save();
        },
      };
    },
  };
}

export type Sandboxes = ReturnType<typeof openSandboxes>;
