import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  ErrorState,
  ScrollArea,
  SkeletonList,
} from '../../components/common';
import { useIsCompactHeight } from '../../theme';
import { MapResults } from './MapResults';
import { MerchantList } from './MerchantList';

export const MerchantResults = ({
  viewMode,
  listQuery,
  filters,
  emptyResult,
  ...mapProps
}) => {
  const { t } = useTranslation('merchants');
  const navigation = useNavigation();
  // Under the filters, a short screen has room for the picture or the button.
  const hasIllustration = !useIsCompactHeight();
  const openMerchant = useCallback(
    merchant =>
      navigation.navigate('MerchantDetail', { merchantId: merchant.id }),
    [navigation],
  );

  if (!listQuery.data) {
    return (
      <ScrollArea>
        {listQuery.isLoadingError ? (
          <ErrorState
            hasIllustration={hasIllustration}
            title={t('results.loadFailed')}
            onRetry={listQuery.refetch}
          />
        ) : (
          <SkeletonList />
        )}
      </ScrollArea>
    );
  }
  if (viewMode === 'map') {
    return (
      <MapResults
        result={listQuery.data}
        filters={filters}
        emptyResult={emptyResult}
        onOpenMerchant={openMerchant}
        {...mapProps}
      />
    );
  }
  if (listQuery.data.totalCount === 0) {
    return (
      <ScrollArea>
        {listQuery.isPlaceholderData ? (
          <SkeletonList />
        ) : (
          <EmptyState hasIllustration={hasIllustration} {...emptyResult} />
        )}
      </ScrollArea>
    );
  }
  // The key scrolls the list to the top when the filters change.
  return (
    <MerchantList
      key={JSON.stringify(filters)}
      listQuery={listQuery}
      onOpenMerchant={openMerchant}
    />
  );
};
