import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { HeartSearchIllustration } from '../../assets/illustrations';
import {
  CategoryIcon,
  EmptyState,
  ErrorState,
  Footnote,
  GradientView,
  ListGroup,
  ListItem,
  NavigationHeader,
  OfflineBanner,
  RetryNotice,
  Screen,
  Section,
  SkeletonBlock,
  SkeletonCard,
} from '../../components/common';
import { useCachedDonation, useDonation } from '../../hooks/useDonations';
import { useSavedData } from '../../hooks/useOffline';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { radii, spacing } from '../../theme';
import { DonationReceipt } from './DonationReceipt';
import { StatusTimeline } from './StatusTimeline';

/** A list row replaces a detail that is missing, or that predates a refund or status change. */
const selectNewestSource = (detailQuery, cachedRow) => {
  const isRowNewer =
    cachedRow?.dataUpdatedAt > detailQuery.dataUpdatedAt &&
    ['status', 'refundedCents'].some(
      field => cachedRow.data[field] !== detailQuery.data?.[field],
    );
  return isRowNewer ? cachedRow : detailQuery;
};

const DetailSkeleton = () => (
  <SkeletonCard
    lineCount={4}
    header={
      <GradientView gradient="chart" style={styles.skeletonHeader}>
        <SkeletonBlock isOnGradient width="55%" height={16} />
        <SkeletonBlock
          isOnGradient
          width={132}
          height={44}
          radius={radii.input}
        />
        <SkeletonBlock isOnGradient width="45%" height={16} />
      </GradientView>
    }
  />
);

const DetailPlaceholder = ({ query }) => {
  const { t } = useTranslation('donations');
  const navigation = useNavigation();

  if (query.error?.status === 404) {
    return (
      <EmptyState
        illustration={<HeartSearchIllustration />}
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
    <DetailSkeleton />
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
    <SkeletonCard lineCount={4} />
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

const styles = StyleSheet.create({
  skeletonHeader: { gap: spacing.xxl, padding: spacing.lg },
});
