/** Awaits concurrent calls and counts them by refusal reason, or as `ok`. */
export async function countOutcomes(promises) {
  const counts = {};
  for (const { status, reason: error } of await Promise.allSettled(promises)) {
    const outcome = status === 'fulfilled' ? 'ok' : (error.details?.reason ?? error.message);
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}
