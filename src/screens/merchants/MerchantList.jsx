import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import { loadNextPage } from '../../api/pagination';
import { NextPageFooter, RecyclingList } from '../../components/common';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { spacing } from '../../theme';
import { MerchantListItem } from './MerchantListItem';

export const MerchantList = ({ listQuery, onOpenMerchant }) => {
  const listRef = useRef(null);
  const { isRefreshing, onRefresh } = usePullToRefresh(listQuery);
  useScrollToTop(listRef);

  return (
    <RecyclingList
      ref={listRef}
      testID="merchant-list"
      data={listQuery.data.merchants}
      keyExtractor={merchant => merchant.id}
      renderItem={({ item }) => (
        <MerchantListItem merchant={item} onOpen={onOpenMerchant} />
      )}
      ListFooterComponent={<NextPageFooter query={listQuery} />}
      onEndReached={() => loadNextPage(listQuery)}
      refreshing={isRefreshing}
      onRefresh={onRefresh}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xxs,
    paddingBottom: spacing.sm,
  },
});
