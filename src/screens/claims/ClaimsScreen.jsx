import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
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
  const { t } = useTranslation('donations');
  const query = useClaims();
  const { isShowingSavedData, savedAt } = useSavedData(query);

  return (
    <Screen
      header={<NavigationHeader title={t('claims.title')} />}
      banner={isShowingSavedData && <OfflineBanner updatedAt={savedAt} />}
      contentStyle={styles.content}
      {...usePullToRefresh(query)}
    >
      {query.isPending && <SkeletonList rowCount={3} />}
      {query.isLoadingError && (
        <ErrorState title={t('claims.errorTitle')} onRetry={query.refetch} />
      )}
      {query.data?.length === 0 && (
        <EmptyState
          title={t('claims.emptyTitle')}
          message={t('claims.emptyMessage')}
          action={{
            label: t('claims.emptyAction'),
            onPress: () => navigation.popTo('MissingDonation'),
          }}
        />
      )}
      {query.data?.map(claim => (
        <ClaimCard key={claim.id} claim={claim} />
      ))}
      {query.isFetchNextPageError && (
        <Notice tone="danger" message={query.error.message} />
      )}
      {query.hasNextPage && (
        <Button
          variant="secondary"
          label={t('claims.loadMore')}
          isLoading={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({ content: { gap: spacing.md } });
