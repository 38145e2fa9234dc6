import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useMemo, useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { isInsideArea } from '../../functions/domain/area/index.js';
import { searchChanged, selectSearch } from '../store/slices/search';
import { mapCenterChanged, selectMapCenter } from '../store/slices/session';
import { centerCamera, CITY_SPAN_DEGREES, fitCamera } from '../utils/camera';
import { useForegroundCount } from './useForegroundCount';
import { useLocator } from './useLocator';

/** Centres Home on the user and keeps a From of "Current location" at the phone's real position. */
export function useHomeCamera() {
  const dispatch = useDispatch();
  const { from, to } = useSelector(selectSearch);
  const mapCenter = useSelector(selectMapCenter);
  const isFocused = useIsFocused();
  const foregroundCount = useForegroundCount();
  const { locateUser, isLocating, problem } = useLocator();
  const moveCamera = ({ lat, lng }) => dispatch(mapCenterChanged({ lat, lng }));

  const applyPosition = useEffectEvent((point) => {
    if (point) moveCamera(point);
    if (from && !from.isCurrentLocation) return;
    dispatch(
      searchChanged({
        from: point && { ...point, label: 'Current location', isCurrentLocation: true },
      }),
    );
  });
  // Runs once per return to the foreground, when Home is next visible.
  const handledCount = useRef(null);
  const refreshPosition = useEffectEvent(async () => {
    if (!isFocused || isLocating || handledCount.current === foregroundCount) return;
    // A system prompt itself backgrounds the app, so only the first attempt may show one.
    const canPrompt = handledCount.current === null;
    handledCount.current = foregroundCount;
    applyPosition(await locateUser({ canPrompt }));
  });
  useEffect(() => {
    refreshPosition();
  }, [foregroundCount, isFocused]);

  const hasServedTrip = isInsideArea(from) && isInsideArea(to);
  const camera = useMemo(
    () => (hasServedTrip ? fitCamera([from, to]) : centerCamera(mapCenter, CITY_SPAN_DEGREES)),
    [hasServedTrip, from, to, mapCenter],
  );
  return {
    camera,
    moveCamera,
    isFromStale: isLocating && Boolean(from?.isCurrentLocation),
    locationProblem: hasServedTrip ? null : problem,
  };
}
