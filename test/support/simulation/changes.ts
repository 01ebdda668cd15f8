// A change is something that a learner saved and nobody undoes. Its `marker` is text in the JSON of its record.

export const containsChange = (value, { marker }) =>
  JSON.stringify(value ?? null, (key, field) => (key === 'fieldUpdatedAt' ? undefined : field)).includes(marker);

const isStored = ({ phone }, change) =>
  [...phone.storage.values].some(([key, text]) => /\/learners\/.+\/.+\//.test(key) && text.includes(change.marker));

/** Call just before `device` makes the change. A guest's change has no `uid` until an account claims it. */
export function trackChange(world, device, marker) {
  world.changes.push({ marker, device, app: device.app, uid: device.getUid(), isDurable: false, wasRolledBack: false });
}

/** A change is durable, and an account's claim on it counts, from the moment that it would survive a kill. */
export function updateChanges(world) {
  for (const change of world.changes) {
    const session = JSON.parse(change.device.phone.storage.values.get('aplomb/1/device/session') ?? '{}');
    change.uid ??= session.guestClaimedBy;
    change.isDurable ||= change.device.app === change.app && isStored(change.device, change);
  }
}

export function restoreBackup(world) {
  const isOnServer = (change) => containsChange(world.server.accounts[change.uid], change);
  const syncedChanges = world.changes.filter(isOnServer);
  world.restoreBackup();
  for (const change of syncedChanges) change.wasRolledBack ||= !isOnServer(change);
}
