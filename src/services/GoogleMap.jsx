import { memo, useEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker, Polygon, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';
import { usePalette } from '../theme';
import { buildGoogleMapStyle } from '../theme/libraryThemes';

const CAMERA_ANIMATION_MS = 250;

const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });
const toPoint = ({ latitude, longitude }) => ({ lat: latitude, lng: longitude });
const toRegion = (camera) => ({
  ...toCoordinate(camera),
  latitudeDelta: camera.latSpan,
  longitudeDelta: camera.lngSpan,
});

// Memoized because the outline has thousands of vertices.
const AreaOverlay = memo(function AreaOverlay({ area, palette }) {
  return (
    <>
      {area.masks.map(([outerRing, ...holes], index) => (
        <Polygon
          key={index}
          coordinates={outerRing.map(toCoordinate)}
          holes={holes.map((ring) => ring.map(toCoordinate))}
          fillColor={palette.mapMask}
          strokeWidth={0}
        />
      ))}
      {area.borders.map((ring, index) => (
        <Polyline
          key={index}
          coordinates={ring.map(toCoordinate)}
          strokeColor={palette.gold}
          strokeWidth={2}
        />
      ))}
    </>
  );
});

/**
 * The map seam. The view moves whenever `camera` is a new object; without spans, it keeps its zoom.
 * `pins` are `{ id, lat, lng, title, color }`; `route` is a list of points. `verticalInset` is the
 * height, at the top and at the bottom, that other views cover.
 */
export function GoogleMap({
  camera,
  area,
  pins,
  route,
  verticalInset = 0,
  isInteractive,
  onCenterChange,
  onPress,
}) {
  const palette = usePalette();
  const mapRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const mapStyle = useMemo(() => buildGoogleMapStyle(palette), [palette]);
  const reportPress = ({ nativeEvent }) => onPress?.(toPoint(nativeEvent.coordinate));
  const reportCenter = (region) => isReady && onCenterChange?.(toPoint(region));

  useEffect(() => {
    if (!isReady) return;
    if (camera.latSpan) mapRef.current.animateToRegion(toRegion(camera), CAMERA_ANIMATION_MS);
    else
      mapRef.current.animateCamera(
        { center: toCoordinate(camera) },
        { duration: CAMERA_ANIMATION_MS },
      );
  }, [camera, isReady]);

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      provider={PROVIDER_GOOGLE}
      customMapStyle={mapStyle}
      initialRegion={toRegion(camera)}
      // Keeps Google's logo visible. Android accepts padding only after the map is ready.
      mapPadding={
        isReady ? { top: verticalInset, bottom: verticalInset, left: 0, right: 0 } : undefined
      }
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onRegionChange={reportCenter}
      onRegionChangeComplete={reportCenter}
      onPress={reportPress}
      onPoiClick={reportPress}
    >
      <AreaOverlay area={area} palette={palette} />
      {route && (
        <Polyline
          coordinates={route.map(toCoordinate)}
          strokeColor={palette.accent}
          strokeWidth={5}
        />
      )}
      {pins.map((pin) => (
        <Marker
          key={pin.id}
          coordinate={toCoordinate(pin)}
          title={pin.title}
          pinColor={pin.color}
        />
      ))}
    </MapView>
  );
}
