import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  Badge,
  BottomSheet,
  CategoryIcon,
  EmptyState,
  ErrorState,
  ListItem,
  SearchField,
  SkeletonList,
  TextLink,
} from '../../components/common';
import { useMerchantSearch } from '../../hooks/useMerchants';
import { useSearchQuery } from '../../hooks/useSearchQuery';
import { spacing } from '../../theme';

const SearchResults = ({ searchText, onSelect }) => {
  const { t } = useTranslation('claims');
  const query = useMerchantSearch(searchText);

  if (query.isPending) {
    return (
      <View style={styles.skeleton}>
        <SkeletonList rowCount={4} />
      </View>
    );
  }
  if (query.isLoadingError) {
    return (
      <ErrorState
        title={t('merchantSearch.errorTitle')}
        onRetry={query.refetch}
      />
    );
  }
  if (query.data.length === 0) {
    const state = searchText ? 'noResults' : 'initial';
    return (
      <EmptyState
        title={t(`merchantSearch.${state}.title`)}
        message={t(`merchantSearch.${state}.message`)}
      />
    );
  }
  return query.data.map(merchant => (
    <ListItem
      key={merchant.id}
      leading={<CategoryIcon category={merchant.category} />}
      title={merchant.name}
      titleAccessory={
        merchant.status === 'paused' && (
          <Badge tone="neutral" label={t('merchantSearch.paused')} />
        )
      }
      subtitle={merchant.address}
      onPress={() => onSelect(merchant)}
    />
  ));
};

export const MerchantSearchSheet = ({ isVisible, onSelect, onClose }) => {
  const { t } = useTranslation('claims');
  const [searchText, setSearchText] = useState('');
  const debouncedText = useSearchQuery(searchText);
  return (
    <BottomSheet
      isVisible={isVisible}
      isFullHeight
      label={t('form.merchantPlaceholder')}
      onClose={onClose}
    >
      <View style={styles.header}>
        <SearchField
          value={searchText}
          onChangeText={setSearchText}
          placeholder={t('merchantSearch.placeholder')}
          maxLength={100}
          style={styles.searchField}
        />
        <TextLink label={t('common:cancel')} onPress={onClose} />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.results}
      >
        <SearchResults searchText={debouncedText} onSelect={onSelect} />
      </ScrollView>
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  searchField: { flex: 1 },
  results: { flexGrow: 1 },
  skeleton: { padding: spacing.lg },
});
