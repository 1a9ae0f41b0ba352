import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  EmptyState,
  ErrorState,
  NavigationHeader,
  OfflineBanner,
  Screen,
  ScrollArea,
  SegmentedControl,
  SkeletonList,
} from '../../components/common';
import { useEvents } from '../../hooks/useEvents';
import { useSavedData } from '../../hooks/useOffline';
import { spacing } from '../../theme';
import { EventList } from './EventList';

const EventsPlaceholder = ({
  eventsQuery,
  isFollowedOnly,
  onFindMerchants,
  onShowAll,
}) => {
  const { t } = useTranslation('merchants');
  if (eventsQuery.isPending) {
    return <SkeletonList />;
  }
  if (eventsQuery.isLoadingError) {
    return (
      <ErrorState
        title={t('events.loadFailed')}
        onRetry={eventsQuery.refetch}
      />
    );
  }
  return (
    <EmptyState
      title={t('events.emptyTitle')}
      message={t(isFollowedOnly ? 'events.emptyFollowed' : 'events.emptyAll')}
      action={{ label: t('events.findMerchants'), onPress: onFindMerchants }}
      secondaryAction={
        isFollowedOnly && { label: t('events.showAll'), onPress: onShowAll }
      }
    />
  );
};

export const EventsScreen = ({ navigation }) => {
  const { t } = useTranslation('merchants');
  const [isFollowedOnly, setIsFollowedOnly] = useState(false);
  const eventsQuery = useEvents({ isFollowedOnly });
  const { isShowingSavedData, savedAt } = useSavedData(eventsQuery);

  return (
    <Screen
      isScrollable={false}
      header={<NavigationHeader title={t('events.title')} />}
      banner={isShowingSavedData && <OfflineBanner updatedAt={savedAt} />}
    >
      <SegmentedControl
        label={t('events.scope')}
        options={[
          { value: false, label: t('events.all') },
          { value: true, label: t('events.followed') },
        ]}
        value={isFollowedOnly}
        onChange={setIsFollowedOnly}
        style={styles.scope}
      />
      {eventsQuery.data?.length > 0 ? (
        <EventList
          key={String(isFollowedOnly)}
          eventsQuery={eventsQuery}
          isFollowedOnly={isFollowedOnly}
          onOpenEvent={({ merchantId }) =>
            navigation.navigate('MerchantDetail', { merchantId })
          }
        />
      ) : (
        <ScrollArea>
          <EventsPlaceholder
            eventsQuery={eventsQuery}
            isFollowedOnly={isFollowedOnly}
            onFindMerchants={() =>
              navigation.popTo('Tabs', { screen: 'Merchants' })
            }
            onShowAll={() => setIsFollowedOnly(false)}
          />
        </ScrollArea>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  scope: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
});
