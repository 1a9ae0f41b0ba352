import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  CategoryIcon,
  EmptyState,
  ErrorState,
  Footnote,
  ListGroup,
  ListItem,
  NavigationHeader,
  RetryNotice,
  OfflineBanner,
  Screen,
  Section,
  Skeleton,
  SkeletonBlock,
} from '../../components/common';
import { useCachedDonation, useDonation } from '../../hooks/useDonations';
import { useSavedData } from '../../hooks/useOffline';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { radii, spacing } from '../../theme';
import { DonationReceipt } from './DonationReceipt';
import { StatusTimeline } from './StatusTimeline';

const TIMELINE_HEIGHT = 200;

/** A list row replaces a detail that is missing, or that predates a refund or status change. */
const selectNewestSource = (detailQuery, cachedRow) => {
  const isRowNewer =
    cachedRow?.dataUpdatedAt > detailQuery.dataUpdatedAt &&
    ['status', 'refundedCents'].some(
      field => cachedRow.data[field] !== detailQuery.data?.[field],
    );
  return isRowNewer ? cachedRow : detailQuery;
};

const DetailPlaceholder = ({ query }) => {
  const { t } = useTranslation('donations');
  const navigation = useNavigation();

  if (query.error?.status === 404) {
    return (
      <EmptyState
        title={t('detail.notFoundTitle')}
        message={t('detail.notFoundMessage')}
        action={{
          label: t('detail.openDonations'),
          onPress: () => navigation.popTo('Tabs', { screen: 'Donations' }),
        }}
      />
    );
  }
  return query.isLoadingError ? (
    <ErrorState title={t('detail.errorTitle')} onRetry={query.refetch} />
  ) : (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock height={350} radius={radii.card} />
      <SkeletonBlock height={TIMELINE_HEIGHT} radius={radii.card} />
    </Skeleton>
  );
};

const TimelinePlaceholder = ({ query }) => {
  const { t } = useTranslation('donations');
  return query.isError ? (
    <RetryNotice
      tone="neutral"
      icon="cloud-off-outline"
      message={t('detail.timelineUnavailable')}
      onRetry={query.refetch}
    />
  ) : (
    <Skeleton>
      <SkeletonBlock height={TIMELINE_HEIGHT} radius={radii.card} />
    </Skeleton>
  );
};

export const DonationDetailScreen = ({ navigation, route }) => {
  const { t } = useTranslation('donations');
  const query = useDonation(route.params.donationId);
  const cachedRow = useCachedDonation(route.params.donationId);
  const source = selectNewestSource(query, cachedRow);
  const donation = source.data;
  const { isShowingSavedData, savedAt } = useSavedData(source);
  const refreshProps = usePullToRefresh(query);

  return (
    <Screen
      header={<NavigationHeader title={t('detail.title')} />}
      banner={isShowingSavedData && <OfflineBanner updatedAt={savedAt} />}
      {...refreshProps}
    >
      {donation ? (
        <>
          <DonationReceipt donation={donation} />
          <Section title={t('detail.status')}>
            {donation.statusHistory ? (
              <StatusTimeline donation={donation} />
            ) : (
              <TimelinePlaceholder query={query} />
            )}
          </Section>
          <ListGroup>
            <ListItem
              leading={<CategoryIcon category={donation.merchantCategory} />}
              title={donation.merchantName}
              subtitle={t('detail.openMerchant')}
              hasChevron
              onPress={() =>
                navigation.navigate('MerchantDetail', {
                  merchantId: donation.merchantId,
                })
              }
            />
          </ListGroup>
          <Footnote>{t('detail.taxNote')}</Footnote>
        </>
      ) : (
        <DetailPlaceholder query={query} />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({ skeleton: { gap: spacing.xl } });
