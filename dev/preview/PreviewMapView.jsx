import { MapLibreMap, Marker, setWorkerUrl } from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?worker&url';
import 'maplibre-gl/dist/maplibre-gl.css';
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
} from 'react';
import { createPortal } from 'react-dom';
import { StyleSheet, View } from 'react-native';

setWorkerUrl(workerUrl);

/** The Accept header makes Vite answer 404, not index.html, for a tile of open water. */
const transformRequest = url => ({
  url: url.replace(
    'asset://',
    window.location.origin + import.meta.env.BASE_URL,
  ),
  headers: { Accept: 'application/x-protobuf' },
});

const PreviewMarker = ({ map, lngLat: [lng, lat], anchor, children }) => {
  const [marker] = useState(
    () => new Marker({ element: document.createElement('div'), anchor }),
  );
  useEffect(() => {
    marker.setLngLat([lng, lat]).addTo(map);
    return () => marker.remove();
  }, [marker, map, lng, lat]);
  return createPortal(children, marker.getElement());
};

/** The interface of src/platform/MapView.jsx, drawn by maplibre-gl from the same style and tiles. */
export const PreviewMapView = ({
  ref,
  label,
  mapStyle,
  initialCamera,
  minZoom,
  maxZoom,
  markers,
  onViewportChange,
  onPress,
}) => {
  const containerRef = useRef(null);
  const [map, setMap] = useState(null);
  const [isBusy, setIsBusy] = useState(true);
  useImperativeHandle(ref, () => map, [map]);

  const handleMoveEnd = useEffectEvent(({ target }) =>
    onViewportChange({
      zoom: target.getZoom(),
      bounds: target.getBounds().toArray().flat(),
    }),
  );
  const handleClick = useEffectEvent(({ target, originalEvent }) => {
    if (originalEvent.target === target.getCanvas()) {
      onPress();
    }
  });
  const createMap = useEffectEvent(
    () =>
      new MapLibreMap({
        ...initialCamera,
        container: containerRef.current,
        locale: { 'Map.Title': label },
        minZoom,
        maxZoom,
        transformRequest,
        attributionControl: false,
        dragRotate: false,
        touchPitch: false,
      }),
  );

  useEffect(() => {
    const newMap = createMap();
    newMap.touchZoomRotate.disableRotation();
    newMap.on('moveend', event => handleMoveEnd(event));
    newMap.on('click', event => handleClick(event));
    newMap.on('movestart', () => setIsBusy(true));
    newMap.on('idle', () => setIsBusy(false));
    setMap(newMap);
    return () => newMap.remove();
  }, []);

  useEffect(() => {
    map?.setStyle(mapStyle);
  }, [map, mapStyle]);

  return (
    <View
      ref={containerRef}
      testID="map-view"
      aria-busy={isBusy}
      style={styles.map}
    >
      {map &&
        markers.map(({ key, lngLat, anchor, element }) => (
          <PreviewMarker key={key} map={map} lngLat={lngLat} anchor={anchor}>
            {element}
          </PreviewMarker>
        ))}
    </View>
  );
};

const styles = StyleSheet.create({ map: { flex: 1 } });
