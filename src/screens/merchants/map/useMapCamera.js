import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useReducedMotion } from '../../../theme';
import { getOverviewCamera } from './camera';

const CAMERA_DURATION_MS = 500;

/** Frames the search result at first, and again whenever its origin, radius or merchants change. */
export const useMapCamera = ({ merchants, origin, radiusKm, size }) => {
  const shouldReduceMotion = useReducedMotion();
  const mapRef = useRef(null);
  const getCamera = () =>
    getOverviewCamera({ merchants, origin, radiusKm, size });
  const [initialCamera] = useState(getCamera);
  const [viewport, setViewport] = useState({ zoom: initialCamera.zoom });

  const moveCamera = camera =>
    mapRef.current?.easeTo({
      ...camera,
      duration: shouldReduceMotion ? 0 : CAMERA_DURATION_MS,
    });
  const showOverview = () => moveCamera(getCamera());

  // A refetch or a follow replaces `merchants`, and must not undo the supporter's panning.
  const searchKey = [
    origin?.lat.toFixed(2),
    origin?.lng.toFixed(2),
    radiusKm,
    merchants.map(merchant => merchant.id).sort(),
  ].join();
  const handleSearchChange = useEffectEvent(showOverview);
  useEffect(() => {
    handleSearchChange();
  }, [searchKey]);

  return {
    mapRef,
    initialCamera,
    viewport,
    setViewport,
    moveCamera,
    showOverview,
  };
};
