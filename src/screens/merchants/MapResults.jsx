import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, RetryNotice, PromptCard } from '../../components/common';
import { useMapMerchants } from '../../hooks/useMerchants';
import { createThemedStyles } from '../../theme';
import { MerchantMap } from './map/MerchantMap';
import { SelectedMerchantCard } from './SelectedMerchantCard';

const FilterToggle = ({ filters, isExpanded, onPress }) => {
  const { t } = useTranslation('merchants');
  const styles = useStyles();
  const count = [filters.query, filters.category].filter(Boolean).length;
  const collapsedLabel =
    count > 0 ? t('filters.showActive', { count }) : t('filters.show');
  return (
    <Button
      label={isExpanded ? t('filters.hide') : collapsedLabel}
      icon={isExpanded ? 'chevron-up' : 'tune-variant'}
      variant="outline"
      isCompact
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.toggle}
    />
  );
};

/** Draws the list's merchants at once, and loads every match only when the list has more pages. */
export const MapResults = ({
  result,
  filters,
  coordinates,
  emptyResult,
  areFiltersExpanded,
  onToggleFilters,
  onOpenMerchant,
}) => {
  const { t } = useTranslation('merchants');
  const styles = useStyles();
  const isListPartial = result.merchants.length < result.totalCount;
  const mapQuery = useMapMerchants(filters, { enabled: isListPartial });
  const merchants = (isListPartial && mapQuery.data) || result.merchants;
  const origin =
    result.origin.type === 'postal_code' ? result.origin : coordinates;

  return (
    <View style={styles.container}>
      <MerchantMap
        merchants={merchants}
        origin={origin ?? null}
        radiusKm={filters.radiusKm}
        renderSelectedCard={merchant => (
          <SelectedMerchantCard merchant={merchant} onOpen={onOpenMerchant} />
        )}
      />
      <View style={styles.overlay}>
        <FilterToggle
          filters={filters}
          isExpanded={areFiltersExpanded}
          onPress={onToggleFilters}
        />
        {merchants.length === 0 && (
          <PromptCard
            icon="store-search"
            title={emptyResult.title}
            message={emptyResult.message}
            action={emptyResult.action}
            style={styles.emptyCard}
          />
        )}
        {isListPartial && mapQuery.isLoadingError && (
          <RetryNotice
            message={t('results.partialMap', { count: merchants.length })}
            onRetry={mapQuery.refetch}
          />
        )}
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  container: { flex: 1, borderTopWidth: 1, borderTopColor: colors.border },
  overlay: {
    position: 'absolute',
    top: 0,
    width: '100%',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    pointerEvents: 'box-none',
  },
  toggle: { alignSelf: 'flex-end' },
  emptyCard: { borderWidth: 1, borderColor: colors.border },
}));
