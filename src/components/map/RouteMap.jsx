import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { decodePolyline } from '../../../functions/domain/routes.js';
import { RADIUS } from '../../theme';
import { fitCamera } from '../../utils/camera';
import { AreaMap, listEndPins } from './AreaMap';

/** A static preview of a route, for use inside a scrolling screen. */
export function RouteMap({ polyline, from, to }) {
  const route = useMemo(() => decodePolyline(polyline), [polyline]);
  const camera = useMemo(() => fitCamera(route), [route]);
  return (
    <AreaMap
      camera={camera}
      route={route}
      pins={listEndPins({ from, to })}
      isInteractive={false}
      style={styles.preview}
    />
  );
}

const styles = StyleSheet.create({
  preview: { height: 170, borderRadius: RADIUS.card, pointerEvents: 'none' },
});
