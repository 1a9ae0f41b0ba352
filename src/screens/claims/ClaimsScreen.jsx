import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { HeartSearchIllustration } from '../../assets/illustrations';
import {
  Button,
  EmptyState,
  ErrorState,
  NavigationHeader,
  Notice,
  OfflineBanner,
  Screen,
  SkeletonList,
} from '../../components/common';
import { useClaims } from '../../hooks/useClaims';
import { useSavedData } from '../../hooks/useOffline';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { spacing } from '../../theme';
import { ClaimCard } from './ClaimCard';

export const ClaimsScreen = ({ navigation }) => {
  const { t } = useTranslation('claims');
  const query = useClaims();
  const { isShowingSavedData, savedAt } = useSavedData(query);
  const refreshProps = usePullToRefresh(query);

  return (
    <Screen
      header={<NavigationHeader title={t('list.title')} />}
      banner={isShowingSavedData && <OfflineBanner updatedAt={savedAt} />}
      contentStyle={styles.content}
      {...refreshProps}
    >
      {query.isPending && <SkeletonList rowCount={3} />}
      {query.isLoadingError && (
        <ErrorState title={t('list.errorTitle')} onRetry={query.refetch} />
      )}
      {query.data?.length === 0 && (
        <EmptyState
          illustration={<HeartSearchIllustration />}
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
          action={{
            label: t('list.emptyAction'),
            onPress: () => navigation.popTo('MissingDonation'),
          }}
        />
      )}
      {query.data?.map(claim => (
        <ClaimCard
          key={claim.id}
          claim={claim}
          onOpenMerchant={() =>
            navigation.navigate('MerchantDetail', {
              merchantId: claim.merchantId,
            })
          }
        />
      ))}
      {query.isFetchNextPageError && (
        <Notice tone="danger" message={query.error.message} />
      )}
      {query.hasNextPage && (
        <Button
          variant="secondary"
          label={t('list.loadMore')}
          isLoading={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({ content: { gap: spacing.md } });
