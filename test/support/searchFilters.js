/** Evaluates in memory the filters that Firestore applies to a ride's search fields. */
export const passesSearchFilters = (ride, { searchKey, ranges }) =>
  ranges.every(({ field, min, max }) => ride[field] >= min && ride[field] <= max) &&
  ride.searchKeys.includes(searchKey);
