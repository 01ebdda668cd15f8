import { createTapEmitter } from '../../dev/app/push/tapEmitter';

/** A PushService in memory. `permission` and `token` may be changed at any time. */
export function createFakePush({ permission = 'granted', token = null } = {}) {
  const scheduled = new Map();
  const push = {
    ...createTapEmitter(),
    permission,
    token,
    /** Earliest first. */
    getScheduled: () => [...scheduled.values()].sort((a, b) => a.at - b.at),

    getPermission: async () => push.permission,
    requestPermission: async () => push.permission,
    schedule: async (reminder) => void scheduled.set(reminder.id, reminder),
    cancel: async (id) => void scheduled.delete(id),
    listScheduled: async () => push.getScheduled(),
    registerToken: async () => push.token,
  };
  return push;
}
