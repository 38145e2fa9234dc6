// Emulator workers share no memory, so the fakes keep their state in Firestore.
const getOutbox = (db) => db.collection('fakeOutbox');

async function recordMessage(db, message) {
  await getOutbox(db).add({ ...message, time: Date.now() });
}

export const createFakeSmsSender = (db) => ({
  send: (phone, text) => recordMessage(db, { channel: 'sms', recipient: phone, text }),
});

export const createFakeNotifier = (db) => ({
  send: (userId, { title, body }) =>
    recordMessage(db, { channel: 'push', recipient: userId, text: `${title}: ${body}` }),
});

/** Returns the latest messages, newest first. */
export async function listOutbox(db) {
  const { docs } = await getOutbox(db).orderBy('time', 'desc').limit(50).get();
  return docs.map((snapshot) => snapshot.data());
}

export async function listTextsSentTo(db, recipient) {
  return (await listOutbox(db))
    .filter((message) => message.recipient === recipient)
    .map(({ text }) => text);
}
