import CheapRuler from 'cheap-ruler';
import * as fc from 'fast-check';
import { getDistanceKm, toPoint, toPosition } from '../../functions/domain/geo.js';
import { buildSearchFields, buildSearchFilters } from '../../functions/domain/searchIndex.js';
import { passesSearchFilters } from '../support/searchFilters.js';

const pointPairs = fc
  .record({
    lat: fc.integer({ min: 12_500_000, max: 20_000_000 }),
    lng: fc.integer({ min: 76_500_000, max: 85_000_000 }),
    metres: fc.integer({ min: 1900, max: 2010 }),
    bearing: fc.integer({ min: 0, max: 359 }),
  })
  .map(({ lat, lng, metres, bearing }) => {
    const ride = { lat: lat / 1e6, lng: lng / 1e6 };
    return {
      ride,
      search: toPoint(
        new CheapRuler(ride.lat).destination(toPosition(ride), metres / 1000, bearing),
      ),
    };
  })
  .filter(({ ride, search }) => getDistanceKm(ride, search) <= 2);

test('the query filters admit every ride at the edge of the radius', () => {
  const property = fc.property(pointPairs, pointPairs, (from, to) => {
    const ride = buildSearchFields({ from: from.ride, to: to.ride });
    expect(
      passesSearchFilters(ride, buildSearchFilters({ from: from.search, to: to.search })),
    ).toBe(true);
  });
  fc.assert(property, { numRuns: 5000 });
});

test('a ride stores at most 16 search keys', () => {
  fc.assert(
    fc.property(pointPairs, pointPairs, (from, to) => {
      expect(
        buildSearchFields({ from: from.ride, to: to.ride }).searchKeys.length,
      ).toBeLessThanOrEqual(16);
    }),
  );
});
