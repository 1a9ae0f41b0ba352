import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePlatform } from '../../../context/PlatformContext';
import { createThemedStyles, useTheme } from '../../../theme';
import {
  getClusterCamera,
  getSelectionCamera,
  MAX_ZOOM,
  MIN_ZOOM,
} from './camera';
import {
  createClusterIndex,
  listClusterMerchants,
  listMapItems,
} from './clusters';
import { MapOverlay } from './MapOverlay';
import { createMapStyle } from './mapStyle';
import { ClusterMarker, OriginMarker, RateMarker } from './Markers';
import { SelectionPager } from './SelectionPager';
import { useMapCamera } from './useMapCamera';

const NO_SELECTION = { key: null, merchantIds: [] };

const InteractiveMap = ({
  merchants,
  origin,
  radiusKm,
  size,
  renderSelectedCard,
}) => {
  const { t } = useTranslation('map');
  const { MapView } = usePlatform();
  const theme = useTheme();
  const mapStyle = useMemo(() => createMapStyle(theme), [theme]);
  const clusterIndex = useMemo(
    () => createClusterIndex(merchants),
    [merchants],
  );
  const {
    mapRef,
    initialCamera,
    viewport,
    setViewport,
    moveCamera,
    showOverview,
  } = useMapCamera({ merchants, origin, radiusKm, size });
  const [selection, setSelection] = useState(NO_SELECTION);
  const selectedMerchants = merchants.filter(merchant =>
    selection.merchantIds.includes(merchant.id),
  );

  const selectMerchants = ({ key, lngLat }, members) => {
    setSelection({ key, merchantIds: members.map(member => member.id) });
    moveCamera(getSelectionCamera({ lngLat, zoom: viewport.zoom, size }));
  };

  const openCluster = item => {
    const members = listClusterMerchants(clusterIndex, item.cluster.id);
    const expansionZoom = clusterIndex.getClusterExpansionZoom(item.cluster.id);
    if (expansionZoom > MAX_ZOOM) {
      selectMerchants(item, members);
      return;
    }
    setSelection(NO_SELECTION);
    moveCamera(getClusterCamera({ members, expansionZoom, size }));
  };

  const createMarker = item => {
    const { key, lngLat, merchant, cluster } = item;
    const isSelected = key === selection.key;
    const onPress = () =>
      cluster ? openCluster(item) : selectMerchants(item, [merchant]);
    return {
      key,
      lngLat,
      onPress,
      anchor: cluster ? 'center' : 'bottom',
      element: cluster ? (
        <ClusterMarker
          cluster={cluster}
          isSelected={isSelected}
          onPress={onPress}
        />
      ) : (
        <RateMarker
          merchant={merchant}
          isSelected={isSelected}
          onPress={onPress}
        />
      ),
    };
  };

  const markers = listMapItems(clusterIndex, viewport).map(createMarker);
  if (origin) {
    markers.unshift({
      key: 'origin',
      lngLat: [origin.lng, origin.lat],
      anchor: 'center',
      element: <OriginMarker />,
    });
  }

  return (
    <>
      <MapView
        ref={mapRef}
        label={t('label')}
        mapStyle={mapStyle}
        initialCamera={initialCamera}
        minZoom={MIN_ZOOM}
        maxZoom={MAX_ZOOM}
        markers={markers}
        onViewportChange={setViewport}
        onPress={() => setSelection(NO_SELECTION)}
      />
      <MapOverlay onRecenter={showOverview}>
        {selectedMerchants.length > 0 && (
          <SelectionPager
            key={selection.key}
            merchants={selectedMerchants}
            renderCard={renderSelectedCard}
          />
        )}
      </MapOverlay>
    </>
  );
};

/** `origin` is `{ lat, lng }` or null. The initial camera depends on the measured size. */
export const MerchantMap = props => {
  const styles = useStyles();
  const [size, setSize] = useState(null);
  const hasLocation = Boolean(props.origin) || props.merchants.length > 0;
  return (
    <View
      testID="merchant-map"
      style={styles.container}
      onLayout={event => setSize(event.nativeEvent.layout)}
    >
      {size && hasLocation && <InteractiveMap {...props} size={size} />}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, overflow: 'hidden', backgroundColor: colors.mapLand },
}));
