import * as v from 'valibot';

/**
 * A sandbox is one store account with its own switches. Devices share the default one, as a person's phone and tablet
 * share a store account, unless their storage names another under this key.
 */
export const SANDBOX_KEY = 'aplomb-dev/sandbox';
export const DEFAULT_SANDBOX = 'default';

export const SwitchesSchema = v.strictObject({
  purchaseOutcome: v.picklist(['purchased', 'pending', 'cancelled', 'failed']),
  brokenVideo: v.boolean(),
  brokenVoice: v.boolean(),
  diskFull: v.boolean(),
  notificationsDenied: v.boolean(),
});
export type Switches = v.InferOutput<typeof SwitchesSchema>;

export const NO_FAULTS: Switches = {
  purchaseOutcome: 'purchased',
  brokenVideo: false,
  brokenVoice: false,
  diskFull: false,
  notificationsDenied: false,
};
