import CheapRuler from 'cheap-ruler';
import { toPoint, toPosition } from '../geo.js';
import { decodePolyline } from '../routes.js';
import outline from './outline.encoded.json' with { type: 'json' };

let borderPolygons;
let borderLines;

/**
 * Returns the union of the two states as polygons: an outer ring, then holes, of `{ lat, lng }`.
 */
export function getBorderPolygons() {
  borderPolygons ??= outline.border.map((rings) => rings.map(decodePolyline));
  return borderPolygons;
}

/**
 * Returns the nearest point of the outer border. The line between the two states is not part of it.
 */
export function findNearestBorderPoint(point) {
  borderLines ??= getBorderPolygons()
    .flat()
    .map((ring) => ring.map(toPosition));
  const ruler = new CheapRuler(point.lat);
  const position = toPosition(point);
  const [nearest] = borderLines
    .map((line) => ruler.pointOnLine(line, position).point)
    .sort((first, second) => ruler.distance(position, first) - ruler.distance(position, second));
  return toPoint(nearest);
}
