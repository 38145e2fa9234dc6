import { useMemo, useState } from 'react';
import { useSelector } from 'react-redux';
import { explainPlaceProblem } from '../../../functions/domain/area/explanations.js';
import { isInsideArea } from '../../../functions/domain/area/index.js';
import { isValidPoint } from '../../../functions/domain/geo.js';
import { selectMapCenter } from '../../store/slices/session';
import { centerCamera, CITY_SPAN_DEGREES, STREET_SPAN_DEGREES } from '../../utils/camera';
import { Button, Column, FieldError, PickerButton, Text } from '../ui';
import { PinPicker } from './PinPicker';

const ENDS = {
  from: { label: 'From', title: 'Where from?', icon: 'circle-slice-8', iconTone: 'success' },
  to: { label: 'To', title: 'Where to?', icon: 'map-marker', iconTone: 'danger' },
};

/**
 * One end of a trip. With no place yet, the picker opens around `otherPlace` or Home's map centre.
 */
export function PlaceField({ end, value: place, otherPlace, labelHint, error, onChange }) {
  const { title, ...buttonProps } = ENDS[end];
  const [pickerCamera, setPickerCamera] = useState(null);
  const mapCenter = useSelector(selectMapCenter);
  const defaultCenter = isInsideArea(otherPlace) ? otherPlace : mapCenter;
  const problem = useMemo(() => place && explainPlaceProblem(place), [place]);
  const errorMessage = problem?.message ?? error;

  const openPicker = (point) =>
    setPickerCamera(
      isValidPoint(point)
        ? centerCamera(point, STREET_SPAN_DEGREES)
        : centerCamera(defaultCenter, CITY_SPAN_DEGREES),
    );

  function confirmPlace(pickedPlace) {
    setPickerCamera(null);
    onChange(pickedPlace);
  }

  return (
    <Column gap="xs" testID={`place-${end}`}>
      <PickerButton
        {...buttonProps}
        value={place?.label}
        placeholder="Choose on the map"
        hasError={Boolean(errorMessage)}
        onPress={() => openPicker(place)}
      />
      <FieldError message={errorMessage} />
      {problem?.detail && (
        <Text variant="small" tone="secondary">
          {problem.detail}
        </Text>
      )}
      {problem?.suggestion && (
        <Button
          label="Move pin to the nearest served spot"
          icon="map-marker-right"
          variant="outline"
          isCompact
          onPress={() => openPicker(problem.suggestion)}
        />
      )}
      {pickerCamera && (
        <PinPicker
          title={title}
          initialCamera={pickerCamera}
          initialLabel={place && !place.isCurrentLocation ? place.label : ''}
          labelHint={labelHint}
          onConfirm={confirmPlace}
          onDismiss={() => setPickerCamera(null)}
        />
      )}
    </Column>
  );
}
