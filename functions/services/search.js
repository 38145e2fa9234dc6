import { assertTripInArea } from '../domain/area/index.js';
import { MINUTE_MS, SEARCH } from '../domain/limits.js';
import { matchesSearch } from '../domain/matching.js';
import { projectSearchResult } from '../domain/projections.js';
import { Refusal } from '../domain/refusals.js';
import { getDepartureRefusal } from '../domain/schedules.js';
import { buildSearchFilters } from '../domain/searchIndex.js';
import { isVerified } from '../domain/statuses.js';
import { iterateRecords } from './records.js';

// Slightly above maxResults, so that one page usually suffices after the in-memory filters.
const PAGE_SIZE = 64;

function buildSearchQuery(db, search, user, now) {
  const { keyField, searchKey, ranges } = buildSearchFilters(search, {
    isCoarse: !isVerified(user),
  });
  const windowMs = search.windowMinutes * MINUTE_MS;
  let query = db
    .collection('rides')
    .where(keyField, 'array-contains', searchKey)
    .where('status', '==', 'open')
    .where('vehicleType', '==', search.vehicleType)
    .where('departAt', '>=', new Date(Math.max(now, search.departAt - windowMs)))
    .where('departAt', '<=', new Date(search.departAt + windowMs))
    .orderBy('departAt');
  for (const { field, min, max } of ranges) {
    query = query.where(field, '>=', min).where(field, '<=', max).orderBy(field);
  }
  return query;
}

export async function searchRides({ db, clock }, { user, input: search }) {
  assertTripInArea(search);
  const now = await clock.now();
  const departureRefusal = getDepartureRefusal(
    search.departAt,
    now,
    search.windowMinutes * MINUTE_MS,
  );
  if (departureRefusal) throw new Refusal(departureRefusal, { field: 'departAt' });

  const query = buildSearchQuery(db, search, user, now);
  const rides = [];
  for await (const ride of iterateRecords(query, { pageSize: PAGE_SIZE })) {
    if (!matchesSearch(ride, search, user, now)) continue;
    if (rides.length === SEARCH.maxResults) return { rides, hasMore: true };
    rides.push(projectSearchResult(ride, search, user));
  }
  return { rides, hasMore: false };
}
