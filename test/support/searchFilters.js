/** Evaluates in memory the filters that Firestore applies to a ride's search fields. */
export const passesSearchFilters = (ride, { keyField, searchKey, ranges }) =>
  ranges.every(({ field, min, max }) => ride[field] >= min && ride[field] <= max) &&
  ride[keyField].includes(searchKey);
