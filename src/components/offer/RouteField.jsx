import { useState } from 'react';
import { formatDistance } from '../../../functions/domain/geo.js';
import { ROUTE } from '../../../functions/domain/limits.js';
import { getOfferRoute } from '../../../functions/domain/offers.js';
import { REFUSAL_MESSAGES } from '../../../functions/domain/refusals.js';
import {
  encodePolyline,
  getRouteRefusal,
  measureRouteKm,
} from '../../../functions/domain/routes.js';
import { fitCamera } from '../../utils/camera';
import { RouteMap } from '../map/RouteMap';
import { PinPicker } from '../place/PinPicker';
import { Button, Field, Row } from '../ui';

/** The pins between `from` and `to`, in driving order. */
export function RouteField({ from, to, value: via, onChange }) {
  const [isAdding, setIsAdding] = useState(false);
  const route = getOfferRoute({ from, via, to });

  function addPin(point) {
    setIsAdding(false);
    onChange([...via, point]);
  }

  return (
    <Field
      label={`Route · ${formatDistance(measureRouteKm(route))}`}
      error={REFUSAL_MESSAGES[getRouteRefusal(route)]}
      gap="sm"
    >
      <RouteMap polyline={encodePolyline(route)} from={from} to={to} />
      <Row wraps>
        {via.map((point, index) => (
          <Button
            key={index}
            label={`Pin ${index + 1}`}
            aria-label={`Remove pin ${index + 1}`}
            icon="close"
            variant="outline"
            isCompact
            onPress={() => onChange(via.filter((other) => other !== point))}
          />
        ))}
        {via.length < ROUTE.maxViaPins && (
          <Button
            label="Add a pin on the way"
            icon="map-marker-plus"
            variant="outline"
            isCompact
            onPress={() => setIsAdding(true)}
          />
        )}
      </Row>
      {isAdding && (
        <PinPicker
          title="Pin on the way"
          initialCamera={fitCamera(route.slice(-2))}
          initialLabel={null}
          onConfirm={addPin}
          onDismiss={() => setIsAdding(false)}
        />
      )}
    </Field>
  );
}
