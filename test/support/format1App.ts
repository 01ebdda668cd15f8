/** The kinds and fields that version 1.0.0 knows. It drops all others from a response. */
const FIELDS_BY_KIND = {
  logs: 'source programmeId dayIndex enrollmentId startedAt localDate durationSec exerciseIds exercisesDone completed advanced finished',
  enrollments: 'programmeId startedAt closed',
  activeGoals: 'programmeId since',
  reminders: 'enrollmentId localTime enabled pushToken',
  preferences: 'value',
  measurements: 'leftMm rightMm sideMm',
  favouriteExercises: '',
  favouriteSpecials: '',
  hiddenExercises: '',
  savedClasses: 'name exerciseIds',
};

function pickKnownFields(kind, record) {
  const names = ['id', 'updatedAt', 'deletedAt', ...FIELDS_BY_KIND[kind].split(' ')];
  return Object.fromEntries(Object.entries(record).filter(([name]) => names.includes(name)));
}

/** A model of version 1.0.0, signed in on `phone`: its requests, and the values that it stores. */
export function createFormat1App(phone) {
  const uid = (phone.signedInUid = phone.googleAccount);
  const entries = new Map();
  let cursor = 0;

  function saveValues() {
    const values = { 'device/session': { account: { uid, email: null, displayName: null }, guestClaimedBy: null } };
    for (const [key, { kind, ...entry }] of entries) {
      const partition = entry.record.localDate?.slice(0, 7) ?? 'all';
      (values[`learners/${uid}/${kind}/${partition}`] ??= {})[key] = entry;
    }
    values[`learners/${uid}/cursor`] = cursor;
    for (const [key, value] of Object.entries(values))
      phone.storage.values.set(`aplomb/1/${key}`, JSON.stringify(value));
  }

  const setEntry = (kind, record, status) =>
    entries.set(`${kind}.${record.id}`, { kind, record: pickKnownFields(kind, record), status });
  const getRecord = (kind, id) => entries.get(`${kind}.${id}`)?.record;

  function writeRecord(kind, draft) {
    const updatedAt = Math.max(phone.clock.now(), (getRecord(kind, draft.id)?.updatedAt ?? 0) + 1);
    setEntry(kind, kind === 'logs' ? draft : { ...draft, updatedAt }, 'pending');
    saveValues();
  }

  async function sync() {
    for (let more = true; more;) {
      const request = { cursor };
      for (const { kind, record, status } of entries.values())
        if (status === 'pending') (request[kind] ??= []).push(record);
      const { value: response } = await phone.server.sync(uid, request);
      for (const kind of Object.keys(FIELDS_BY_KIND)) {
        for (const record of response[kind] ?? []) setEntry(kind, record, 'synced');
      }
      ({ cursor, more } = response);
    }
    saveValues();
  }

  saveValues();
  return { getRecord, writeRecord, sync };
}
