export const STREET_SPAN_DEGREES = 0.012;
export const CITY_SPAN_DEGREES = 0.18;

// Leaves room for markers, which extend above their coordinate.
const FIT_MARGIN_RATIO = 1.8;

export const centerCamera = ({ lat, lng }, spanDegrees) => ({
  lat,
  lng,
  latSpan: spanDegrees,
  lngSpan: spanDegrees,
});

function fitAxis(values) {
  const min = Math.min(...values);
  const max = Math.max(...values);
  return {
    center: (min + max) / 2,
    span: Math.max((max - min) * FIT_MARGIN_RATIO, STREET_SPAN_DEGREES),
  };
}

export function fitCamera(points) {
  const latAxis = fitAxis(points.map(({ lat }) => lat));
  const lngAxis = fitAxis(points.map(({ lng }) => lng));
  return { lat: latAxis.center, lng: lngAxis.center, latSpan: latAxis.span, lngSpan: lngAxis.span };
}
