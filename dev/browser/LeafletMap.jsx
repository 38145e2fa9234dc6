import 'leaflet/dist/leaflet.css';
import { divIcon } from 'leaflet';
import { memo, useEffect, useState } from 'react';
import {
  CircleMarker,
  MapContainer,
  Marker,
  Polygon,
  Polyline,
  ScaleControl,
  useMapEvents,
} from 'react-leaflet';
import { SERVED_CITIES } from '../../functions/domain/area/places.js';
import { usePalette } from '../../src/theme';
import { PLACES } from '../seed/places';

const MIN_LOCALITY_ZOOM = 11;
const CITIES = [
  ...SERVED_CITIES.map((city) => ({ ...city, label: city.name })),
  PLACES.bengaluru,
  PLACES.chennai,
  PLACES.yanam,
];

const createLabels = (places) =>
  places.map((place) => {
    const html = `<span style="white-space:nowrap;font:11px system-ui">•&ensp;&thinsp; ${place.label}</span>`;
    const icon = divIcon({ className: '', html, iconAnchor: [2, 9] });
    return (
      <Marker key={place.label} position={place} icon={icon} interactive={false} keyboard={false} />
    );
  });

const CITY_LABELS = createLabels(CITIES);
const LOCALITY_LABELS = createLabels(Object.values(PLACES));

function TownLabels() {
  const [zoom, setZoom] = useState(0);
  useMapEvents({ zoomend: ({ target }) => setZoom(target.getZoom()) });
  return zoom >= MIN_LOCALITY_ZOOM ? LOCALITY_LABELS : CITY_LABELS;
}

function CameraController({ camera, onCenterChange, onPress }) {
  const map = useMapEvents({
    move: ({ target }) => onCenterChange?.({ ...target.getCenter() }),
    click: ({ latlng }) => onPress?.({ ...latlng }),
  });

  useEffect(() => {
    const { lat, lng, latSpan, lngSpan } = camera;
    const bounds = [
      [lat - latSpan / 2, lng - lngSpan / 2],
      [lat + latSpan / 2, lng + lngSpan / 2],
    ];
    map.setView([lat, lng], latSpan ? map.getBoundsZoom(bounds) : map.getZoom(), { reset: true });
  }, [map, camera]);

  useEffect(() => {
    const container = map.getContainer();
    // Browser tests pan to exact coordinates through this property.
    container.leafletMap = map;
    const observer = new ResizeObserver(() => container.clientHeight > 0 && map.invalidateSize());
    observer.observe(container);
    return () => observer.disconnect();
  }, [map]);

  return null;
}

const AreaOverlay = memo(function AreaOverlay({ area, palette }) {
  return (
    <>
      <Polygon
        className="area-mask"
        positions={area.masks}
        interactive={false}
        pathOptions={{ stroke: false, fillColor: palette.mapMask, fillOpacity: 1 }}
      />
      <Polyline
        positions={area.borders}
        interactive={false}
        pathOptions={{ color: palette.gold, weight: 2 }}
      />
    </>
  );
});

/** Takes the props of src/services/GoogleMap.jsx. It loads no tiles. */
export function LeafletMap({
  area,
  pins,
  route,
  verticalInset = 0,
  isInteractive,
  ...cameraProps
}) {
  const palette = usePalette();
  return (
    <div style={{ position: 'absolute', inset: 0, zIndex: 0, color: palette.text }}>
      <MapContainer
        center={cameraProps.camera}
        zoom={5}
        minZoom={5}
        maxZoom={18}
        zoomSnap={0}
        zoomControl={false}
        attributionControl={false}
        trackResize={false}
        keyboard={isInteractive}
        style={{ height: '100%', background: 'none' }}
      >
        <AreaOverlay area={area} palette={palette} />
        <TownLabels />
        <CameraController {...cameraProps} />
        {route && <Polyline positions={route} pathOptions={{ color: palette.accent, weight: 5 }} />}
        {pins.map(({ id, lat, lng, color }) => (
          <CircleMarker
            key={id}
            className={`pin-${id}`}
            center={[lat, lng]}
            radius={8}
            pathOptions={{ color: 'white', weight: 2, fillColor: color, fillOpacity: 1 }}
          />
        ))}
        {verticalInset === 0 && <ScaleControl imperial={false} />}
      </MapContainer>
    </div>
  );
}
