import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { loadNextPage } from '../../api/pagination';
import { HeartSearchIllustration } from '../../assets/illustrations';
import {
  EmptyState,
  ErrorState,
  ListGroupRow,
  NextPageFooter,
  SearchField,
  SkeletonList,
} from '../../components/common';
import { useCharitySearch } from '../../hooks/useCharities';
import { useSearchQuery } from '../../hooks/useSearchQuery';
import { spacing, useIsCompactHeight } from '../../theme';

const MAX_QUERY_LENGTH = 200;

const SearchPlaceholder = ({ searchQuery }) => {
  const { t } = useTranslation('charities');
  const isCompact = useIsCompactHeight();
  if (searchQuery.isError) {
    return (
      <ErrorState
        hasIllustration={!isCompact}
        title={t('search.loadFailed')}
        onRetry={searchQuery.refetch}
      />
    );
  }
  if (searchQuery.isPending) {
    return <SkeletonList rowCount={6} />;
  }
  return (
    <EmptyState
      illustration={<HeartSearchIllustration />}
      title={t('search.emptyTitle')}
      message={t('search.emptyMessage')}
    />
  );
};

/** A search field and its paged results. `renderCharity(charity)` draws one row. */
export const CharitySearchList = ({
  header,
  renderCharity,
  bottomInset = 0,
}) => {
  const { t } = useTranslation('charities');
  const [searchText, setSearchText] = useState('');
  const query = useSearchQuery(searchText);
  const searchQuery = useCharitySearch(query);
  const charities = searchQuery.data ?? [];

  return (
    <FlatList
      data={charities}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        { paddingBottom: bottomInset + spacing.lg },
      ]}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          <SearchField
            value={searchText}
            onChangeText={setSearchText}
            placeholder={t('search.placeholder')}
            compactPlaceholder={t('search.compactPlaceholder')}
            maxLength={MAX_QUERY_LENGTH}
          />
        </View>
      }
      renderItem={({ item, index }) => (
        <ListGroupRow
          isFirst={index === 0}
          isLast={index === charities.length - 1}
        >
          {renderCharity(item)}
        </ListGroupRow>
      )}
      ListEmptyComponent={<SearchPlaceholder searchQuery={searchQuery} />}
      ListFooterComponent={
        <NextPageFooter query={searchQuery} style={styles.footer} />
      }
      onEndReached={() => loadNextPage(searchQuery)}
      onEndReachedThreshold={0.5}
    />
  );
};

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
  footer: { marginTop: spacing.md },
  header: {
    gap: spacing.xl,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
});
