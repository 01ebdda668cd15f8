/** The keys of `uid` in the storage of `phone`, without their common prefix. */
export function listLearnerKeys(phone, uid = 'learner') {
  const prefix = `aplomb/1/learners/${uid}/`;
  return [...phone.storage.values.keys()]
    .filter((key) => key.startsWith(prefix))
    .map((key) => key.slice(prefix.length));
}

export const readStoredText = (phone) => [...phone.storage.values.values()].join();
