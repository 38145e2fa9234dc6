import { bboxClip } from '@turf/bbox-clip';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';

const COARSE_CELL_DEGREES = 1;
const FINE_CELL_DEGREES = 1 / 16;

// Keeps the edges that clipping adds away from every point of the cell.
const PADDING_RATIO = 0.01;

/**
 * Memoizes, per grid cell, the states that `getSourceStates(lat, lng)` returns, clipped to the
 * cell.
 */
function createClipCache(cellDegrees, getSourceStates) {
  const columnCount = 360 / cellDegrees + 1;
  const statesByCell = new Map();

  function clipToCell(states, row, column) {
    const bbox = [
      column - PADDING_RATIO,
      row - PADDING_RATIO,
      column + 1 + PADDING_RATIO,
      row + 1 + PADDING_RATIO,
    ].map((edge) => edge * cellDegrees);
    return states.flatMap(({ code, geometry }) => {
      const polygons = bboxClip(geometry, bbox).geometry.coordinates;
      const coordinates = polygons.filter((rings) => rings.length > 0);
      return coordinates.length > 0
        ? { code, geometry: { type: 'MultiPolygon', coordinates } }
        : [];
    });
  }

  return function getClippedStates(lat, lng) {
    const row = Math.floor(lat / cellDegrees);
    const column = Math.floor(lng / cellDegrees);
    const cellIndex = row * columnCount + column;
    let states = statesByCell.get(cellIndex);
    if (!states) {
      const sourceStates = getSourceStates(lat, lng);
      // Not caching cells far from the outline bounds the cache's size.
      if (sourceStates.length === 0) return sourceStates;
      states = clipToCell(sourceStates, row, column);
      statesByCell.set(cellIndex, states);
    }
    return states;
  };
}

/**
 * Returns `findState(lat, lng)`: the `code` of the state whose MultiPolygon `geometry` contains
 * the point, boundary included, or null. Each lookup tests only the vertices of one small cell.
 */
export function createStateLocator(states) {
  const getCoarseStates = createClipCache(COARSE_CELL_DEGREES, () => states);
  const getFineStates = createClipCache(FINE_CELL_DEGREES, getCoarseStates);

  return function findState(lat, lng) {
    for (const { code, geometry } of getFineStates(lat, lng)) {
      if (booleanPointInPolygon([lng, lat], geometry)) return code;
    }
    return null;
  };
}
