import { View } from 'react-native';
import { getBorderPolygons } from '../../../functions/domain/area/border.js';
import { useServices } from '../../hooks/useServices';
import { createThemedStyles, usePalette } from '../../theme';

// Narrower than 180°: Google Maps draws a wider edge the short way around the globe.
const MASK_BOUNDS = [
  { lat: -60, lng: 0 },
  { lat: -60, lng: 170 },
  { lat: 75, lng: 170 },
  { lat: 75, lng: 0 },
];

const TONE_BY_PIN_KIND = { from: 'success', to: 'dangerFill', vehicle: 'info' };

function buildAreaOverlay() {
  const polygons = getBorderPolygons();
  const outerRings = polygons.map(([outerRing]) => outerRing);
  const enclaves = polygons.flatMap((rings) => rings.slice(1));
  return {
    masks: [[MASK_BOUNDS, ...outerRings], ...enclaves.map((ring) => [ring])],
    borders: polygons.flat(),
  };
}

const AREA_OVERLAY = buildAreaOverlay();

/**
 * A map that outlines the service area and dims the rest. `pins` are `{ kind, lat, lng, label }`.
 */
export function AreaMap({ pins = [], isInteractive = true, style, children, ...mapProps }) {
  const { MapView } = useServices();
  const palette = usePalette();
  const styles = useStyles();
  const markers = pins.map(({ kind, lat, lng, label }, index) => ({
    id: `${kind}-${index}`,
    lat,
    lng,
    title: label,
    color: palette[TONE_BY_PIN_KIND[kind]],
  }));
  return (
    <View style={[styles.frame, style ?? styles.fill]}>
      <MapView area={AREA_OVERLAY} pins={markers} isInteractive={isInteractive} {...mapProps} />
      {children}
    </View>
  );
}

export const listEndPins = (ends) =>
  ['from', 'to'].filter((kind) => ends[kind]).map((kind) => ({ ...ends[kind], kind }));

const useStyles = createThemedStyles((palette) => ({
  frame: { overflow: 'hidden', backgroundColor: palette.mapGround },
  // Google Maps on Android throws if the camera moves while the map has no height.
  fill: { flex: 1, minHeight: 24 },
}));
