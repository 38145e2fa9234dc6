// Smaller differences are indistinguishable from network latency.
const MIN_OFFSET_MS = 5000;

/** The phone's clock, corrected by the server time that each callable returns. */
export function createClock() {
  let offsetMs = 0;
  return {
    now: () => Date.now() + offsetMs,
    syncWithServer(serverNow) {
      const measuredOffsetMs = serverNow - Date.now();
      offsetMs = Math.abs(measuredOffsetMs) < MIN_OFFSET_MS ? 0 : measuredOffsetMs;
    },
  };
}
