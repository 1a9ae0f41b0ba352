import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { FilterChip, PickerChip, SearchField } from '../../components/common';
import { categoryAppearances, spacing, tones } from '../../theme';
import { formatDistance } from '../../utils/numbers';
import { RADIUS_OPTIONS_KM } from './useMerchantFilters';

const MAX_SEARCH_LENGTH = 100;

export const MerchantFilters = ({ inputs, onChange }) => {
  const { t } = useTranslation('merchants');
  return (
    <View style={styles.filters}>
      <View style={styles.searchRow}>
        <SearchField
          placeholder={t('filters.search')}
          value={inputs.searchText}
          maxLength={MAX_SEARCH_LENGTH}
          onChangeText={searchText => onChange({ searchText })}
          style={styles.search}
        />
        <PickerChip
          label={t('filters.radius')}
          icon="map-marker-radius"
          options={RADIUS_OPTIONS_KM.map(value => ({
            value,
            label: formatDistance(value),
          }))}
          value={inputs.radiusKm}
          onChange={radiusKm => onChange({ radiusKm })}
          isTall
        />
      </View>
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={t('filters.category')}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.categories}
      >
        <FilterChip
          label={t('filters.allCategories')}
          isSelected={!inputs.category}
          onPress={() => onChange({ category: undefined })}
        />
        {Object.entries(categoryAppearances).map(
          ([category, { icon, tone }]) => (
            <FilterChip
              key={category}
              label={t(`common:category.${category}`)}
              icon={icon}
              iconColor={tones[tone].foreground}
              isSelected={inputs.category === category}
              onPress={() => onChange({ category })}
            />
          ),
        )}
      </ScrollView>
    </View>
  );
};

const styles = StyleSheet.create({
  filters: { gap: spacing.xxs, paddingTop: spacing.xxxs },
  searchRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  search: { flex: 1 },
  categories: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
