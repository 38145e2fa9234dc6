// Carries the version of the stored format.
export const STORAGE_PREFIX = 'veldam/v1/';
