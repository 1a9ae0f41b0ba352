import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { loadNextPage } from '../../api/pagination';
import {
  Footnote,
  MultiplierBadge,
  NextPageFooter,
  Notice,
  RecyclingList,
  useScreenInsets,
} from '../../components/common';
import { EVENT_RADIUS_KM } from '../../hooks/useEvents';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { spacing } from '../../theme';
import { formatDistance } from '../../utils/numbers';
import { EventListRow } from './EventListRow';
import { buildEventRows } from './eventRows';

export const EventList = ({ eventsQuery, isFollowedOnly, onOpenEvent }) => {
  const { t } = useTranslation('merchants');
  const insets = useScreenInsets();
  const { isRefreshing, onRefresh } = usePullToRefresh(eventsQuery);
  const hasOrigin = eventsQuery.data.some(event => event.distanceKm !== null);

  return (
    <RecyclingList
      data={buildEventRows(eventsQuery.data)}
      keyExtractor={row => row.event.id}
      renderItem={({ item }) => (
        <EventListRow {...item} onPress={() => onOpenEvent(item.event)} />
      )}
      ListHeaderComponent={
        <Notice
          tone="multiplierMuted"
          leading={<MultiplierBadge />}
          message={t('events.explanation')}
        />
      }
      ListFooterComponent={
        <View style={[styles.footer, { marginBottom: insets.bottom }]}>
          <NextPageFooter query={eventsQuery} />
          {hasOrigin && !isFollowedOnly && (
            <Footnote icon="map-marker-radius-outline">
              {t('events.radiusNote', {
                radius: formatDistance(EVENT_RADIUS_KM),
              })}
            </Footnote>
          )}
        </View>
      }
      onEndReached={() => loadNextPage(eventsQuery)}
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xxs },
  footer: { gap: spacing.lg, paddingVertical: spacing.lg },
});
