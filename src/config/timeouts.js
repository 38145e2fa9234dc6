export const REQUEST_TIMEOUT_MS = 15_000;
export const POSITION_TIMEOUT_MS = 10_000;
export const IMAGE_TIMEOUT_MS = 90_000;
