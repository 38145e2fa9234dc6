import { formatDistance } from '../geo.js';
import { AREA } from '../limits.js';
import { REFUSAL_MESSAGES } from '../refusals.js';
import { isNearYanam } from './places.js';
import { locatePoint, nearestInside } from './index.js';

/**
 * Returns why a place cannot be used as `{ message, detail?, suggestion? }`, or null if it can.
 * `place.isRefused` is the server's verdict, which overrides the phone's possibly older outline.
 */
export function explainPlaceProblem(place) {
  const { status } = locatePoint(place);
  if (status === 'invalid') return { message: REFUSAL_MESSAGES.invalid_position };
  if (status === 'inside')
    return place.isRefused ? { message: REFUSAL_MESSAGES.out_of_area } : null;

  const { point, distanceKm } = nearestInside(place);
  const yanamNote = isNearYanam(place) ? ' Yanam belongs to Puducherry.' : '';
  return {
    message: REFUSAL_MESSAGES.out_of_area,
    detail: `About ${formatDistance(distanceKm)} outside.${yanamNote}`,
    suggestion: distanceKm <= AREA.maxSuggestionKm ? point : null,
  };
}
