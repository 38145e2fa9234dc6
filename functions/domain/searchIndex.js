import { coarsenEnds } from './coarsening.js';
import { SEARCH } from './limits.js';

// At least 4.1 km across the service area, so a 2 km radius spans at most two cells per axis.
// Stored rides hold keys of this grid: changing it requires rewriting the keys of open rides.
const CELL_DEGREES = 0.04;

// 111 is below the true 111.19 km per degree, so every range is a superset of the radius.
const RADIUS_LAT_DEGREES = SEARCH.radiusKm / 111;
const getRadiusLngDegrees = (lat) => RADIUS_LAT_DEGREES / Math.cos((lat * Math.PI) / 180);

const getCellKey = (lat, lng) =>
  `${Math.floor(lat / CELL_DEGREES)}_${Math.floor(lng / CELL_DEGREES)}`;

function listCellsInRadius({ lat, lng }) {
  const radiusLng = getRadiusLngDegrees(lat);
  const cornerKeys = [lat - RADIUS_LAT_DEGREES, lat + RADIUS_LAT_DEGREES].flatMap((cornerLat) => [
    getCellKey(cornerLat, lng - radiusLng),
    getCellKey(cornerLat, lng + radiusLng),
  ]);
  return [...new Set(cornerKeys)];
}

// Ranges on these four axes enclose the radius in an octagon, which exceeds the circle's area by
// 5%. Latitude and longitude alone give a square, which exceeds it by 27% at each end.
function listAxes(endName, { lat, lng }) {
  const radiusLng = getRadiusLngDegrees(lat);
  const radiusDiagonal = Math.hypot(RADIUS_LAT_DEGREES, radiusLng);
  return [
    { field: `${endName}Lat`, value: lat, radius: RADIUS_LAT_DEGREES },
    { field: `${endName}Lng`, value: lng, radius: radiusLng },
    { field: `${endName}Sum`, value: lat + lng, radius: radiusDiagonal },
    { field: `${endName}Diff`, value: lat - lng, radius: radiusDiagonal },
  ];
}

// A ride is indexed twice: unverified members match against its coarsened ends.
const EXACT_FIELDS = { keys: 'searchKeys', from: 'from', to: 'to' };
const COARSE_FIELDS = { keys: 'coarseSearchKeys', from: 'coarseFrom', to: 'coarseTo' };

const listTripAxes = ({ from, to }, names) => [
  ...listAxes(names.from, from),
  ...listAxes(names.to, to),
];

function buildIndexFields(ends, names) {
  const toCells = listCellsInRadius(ends.to);
  return {
    ...Object.fromEntries(listTripAxes(ends, names).map(({ field, value }) => [field, value])),
    [names.keys]: listCellsInRadius(ends.from).flatMap((fromCell) =>
      toCells.map((toCell) => `${fromCell}>${toCell}`),
    ),
  };
}

/** Returns the fields that a ride document stores so that one query finds it. */
export const buildSearchFields = (ends) => ({
  ...buildIndexFields(ends, EXACT_FIELDS),
  ...buildIndexFields(coarsenEnds(ends), COARSE_FIELDS),
});

/** Returns the key that `keyField` contains, and the field ranges, of every matching ride. */
export function buildSearchFilters({ from, to }, { isCoarse = false } = {}) {
  const names = isCoarse ? COARSE_FIELDS : EXACT_FIELDS;
  return {
    keyField: names.keys,
    searchKey: `${getCellKey(from.lat, from.lng)}>${getCellKey(to.lat, to.lng)}`,
    ranges: listTripAxes({ from, to }, names).map(({ field, value, radius }) => ({
      field,
      min: value - radius,
      max: value + radius,
    })),
  };
}
