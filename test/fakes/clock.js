/** A running clock whose offset is shared between processes through Firestore. */
export function createSharedClock(db) {
  const reference = db.doc('fakeSettings/clock');
  return {
    now: async () => Date.now() + ((await reference.get()).get('offsetMs') ?? 0),
    setTime: (epochMs) => reference.set({ offsetMs: epochMs - Date.now() }),
  };
}

/** A clock that moves only when told to. */
export function createManualClock(initialTime) {
  let time = initialTime;
  return {
    now: () => time,
    setTime(epochMs) {
      time = epochMs;
    },
    advanceTime(durationMs) {
      time += durationMs;
    },
  };
}
