// A datetime is epoch milliseconds in memory, a Timestamp in Firestore and an ISO string on the
// wire. Every datetime field is named `at` or ends in `At`, so each boundary converts by key.
const DATETIME_KEY = /^at$|At$/;

const isPlainObject = (value) => value?.constructor?.name === 'Object';

/** Returns a deep copy of `value` with `convert` applied to every non-null datetime field. */
function mapDatetimeFields(value, convert) {
  if (Array.isArray(value)) return value.map((item) => mapDatetimeFields(item, convert));
  if (!isPlainObject(value)) return value;
  return Object.fromEntries(
    Object.entries(value).map(([key, field]) => [
      key,
      field && DATETIME_KEY.test(key) ? convert(field) : mapDatetimeFields(field, convert),
    ]),
  );
}

export const serializeDatetimes = (value) =>
  mapDatetimeFields(value, (epochMs) => new Date(epochMs).toISOString());

export const parseDatetimes = (value) => mapDatetimeFields(value, Date.parse);

/** Converts a document snapshot of either Firestore SDK to a record, or null if it is missing. */
export function decodeSnapshot(snapshot) {
  const data = snapshot.data();
  if (!data) return null;
  return { ...mapDatetimeFields(data, (timestamp) => timestamp.toMillis()), id: snapshot.id };
}

export const encodeRecord = (record) => mapDatetimeFields(record, (epochMs) => new Date(epochMs));
