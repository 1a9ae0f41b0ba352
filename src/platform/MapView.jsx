import { Camera, Map, Marker } from '@maplibre/maplibre-react-native';
import { StyleSheet } from 'react-native';

/**
 * `ref` exposes `easeTo({ center, zoom, duration })`, and is null until the map has a size.
 * A marker is `{ key, lngLat, anchor, element, onPress }`. A tap can reach the marker, a pressable
 * in its element, or both, so `onPress` must be idempotent.
 */
export const MapView = ({
  ref,
  label,
  mapStyle,
  initialCamera,
  minZoom,
  maxZoom,
  markers,
  onViewportChange,
  onPress,
}) => (
  <Map
    accessibilityLabel={label}
    mapStyle={mapStyle}
    // A SurfaceView ignores the opacity and transforms of screen transitions.
    androidView="texture"
    attribution={false}
    compass={false}
    logo={false}
    touchPitch={false}
    touchRotate={false}
    onPress={onPress}
    onRegionDidChange={({ nativeEvent: { zoom, bounds } }) =>
      onViewportChange({ zoom, bounds })
    }
  >
    <Camera
      ref={ref}
      initialViewState={initialCamera}
      minZoom={minZoom}
      maxZoom={maxZoom}
    />
    {markers.map(marker => (
      <Marker
        key={marker.key}
        id={marker.key}
        lngLat={marker.lngLat}
        anchor={marker.anchor}
        style={marker.onPress ? styles.pressableMarker : styles.staticMarker}
        onPress={event => {
          // The event would otherwise bubble to the map's onPress.
          event.stopPropagation();
          marker.onPress?.();
        }}
      >
        {marker.element}
      </Marker>
    ))}
  </Map>
);

const styles = StyleSheet.create({
  staticMarker: { zIndex: 1 },
  pressableMarker: { zIndex: 2 },
});
